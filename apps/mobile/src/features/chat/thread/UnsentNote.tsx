import type { TextEntry } from "@porchlight/client/chat/timeline";
import { refusalText } from "@porchlight/domain/refusal";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { space } from "@/theme/tokens";
import { messenger } from "../messenger";

export function whyUnsent({ status, refusal }: Pick<TextEntry, "status" | "refusal">): string {
  if (!refusal) return "Not sent yet. We’ll keep trying.";
  return status === "withheld" ? refusalText[refusal] : `Not sent. ${refusalText[refusal]}`;
}

export function UnsentNote({ id, status, refusal }: Pick<TextEntry, "id" | "status" | "refusal">): ReactNode {
  return (
    <>
      <Text variant="caption" color="alarm" style={styles.reason}>
        {whyUnsent({ status, refusal })}
      </Text>
      {status === "failed" && (
        <Row gap="xs">
          {refusal && (
            <Button label="Remove" variant="plain" tone="muted" onPress={() => messenger().discard(id)} />
          )}
          <Button
            label="Retry"
            icon={ArrowClockwiseIcon}
            variant="plain"
            onPress={() => messenger().retry(id)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: "78%", paddingHorizontal: space.xs, paddingTop: space.xs, textAlign: "right" },
});
