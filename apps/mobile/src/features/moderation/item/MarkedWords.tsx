import type { ExcerptLine } from "@porchlight/domain/moderation";
import type { ReactNode } from "react";
import { Text } from "@/components/Text";
import { runsOf } from "./evidence";

/** A line with its matched terms underlined. It goes inside a Text. */
export function MarkedWords({ line }: { line: ExcerptLine }): ReactNode {
  return runsOf(line).map(({ text, marked }, at) =>
    marked ? (
      <Text key={at} strong style={{ textDecorationLine: "underline" }}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
