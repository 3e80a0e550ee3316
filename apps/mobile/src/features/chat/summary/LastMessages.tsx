import type { Entry } from "@porchlight/client/chat/timeline";
import type { SummaryView } from "@porchlight/domain/activity";
import { limits, MINUTE_MS } from "@porchlight/domain/limits";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { EntryRow } from "../thread/EntryRow";
import { rowsOf } from "../thread/rows";

const AT_FIRST = 3;
const MORE = 20;

export function LastMessages({ summary, entries }: { summary: SummaryView; entries: Entry[] }): ReactNode {
  const [count, setCount] = useState(AT_FIRST);
  const texts = entries.filter((entry) => entry.kind === "text");
  if (texts.length === 0) return null;
  // Whatever missed the end is in view, so that nobody believes it was read.
  const firstMissed = texts.findIndex(({ status }) => status === "missed");
  const from = Math.max(0, Math.min(texts.length - count, firstMissed < 0 ? Infinity : firstMissed));
  return (
    <Section
      title="Last messages"
      hint={`You can read these for ${limits.transcriptMs / MINUTE_MS} minutes after the chat.`}
    >
      <Card role="group" aria-label="Messages" gap="none" padding="md">
        {from > 0 && (
          <Button label="Show earlier" variant="plain" onPress={() => setCount(texts.length - from + MORE)} />
        )}
        {rowsOf(texts.slice(from)).map((row) => (
          <EntryRow key={row.entry.id} chat={summary} row={row} />
        ))}
      </Card>
    </Section>
  );
}
