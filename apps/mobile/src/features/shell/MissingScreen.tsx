import { router } from "expo-router";
import { SignpostIcon } from "phosphor-react-native/src/icons/Signpost";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { StatusView } from "@/components/StatusView";

export function MissingScreen(): ReactNode {
  return (
    <Screen
      title="Page not found"
      footer={<Button label="Go to Home" onPress={() => router.dismissTo("/")} />}
    >
      <StatusView
        icon={SignpostIcon}
        title="There’s nothing at this address"
        message="The link may be old, or missing a piece."
      />
    </Screen>
  );
}
