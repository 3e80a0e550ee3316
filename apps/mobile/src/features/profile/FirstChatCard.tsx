import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Lantern } from "@/components/Lantern";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";

/** Stands where the chart will be, until the first chat. */
export function FirstChatCard({ lit }: { lit: boolean }): ReactNode {
  return (
    <Card gap="lg">
      <Column gap="xs" align="center">
        <Lantern size={96} />
        <Text variant="heading" level={2} center>
          {lit ? "You’ve left a light on" : "Leave a light on for someone"}
        </Text>
        <Text color="muted" center>
          {lit
            ? "When someone asks about one of your topics, we’ll let you know. The time you give will add up here."
            : "You don’t need answers, just a little time to listen. If you ever feel like helping, your minutes will add up here."}
        </Text>
      </Column>
      {!lit && (
        <Button label="Find the switch on Home" variant="second" onPress={() => router.navigate("/")} />
      )}
    </Card>
  );
}
