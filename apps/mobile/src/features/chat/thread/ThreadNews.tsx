import type { Entry } from "@porchlight/client/chat/timeline";
import { type ReactNode, useState } from "react";
import { Announcer } from "../Announcer";
import { isUnsent } from "./rows";
import { whyUnsent } from "./UnsentNote";

function spoken(entry: Entry, username: string): string {
  if (entry.kind === "card") return "Crisis contacts were added to the chat.";
  return entry.mine ? whyUnsent(entry) : `${username}: ${entry.body}`;
}

/** Reads out what arrives while the chat is open: the peer's messages, cards, and own messages that were not sent. */
export function ThreadNews({ entries, username }: { entries: Entry[]; username: string }): ReactNode {
  const news = entries.filter((entry) => entry.kind === "card" || !entry.mine || isUnsent(entry));
  const [told, setTold] = useState(() => ({ ids: new Set(news.map(({ id }) => id)), text: "" }));
  const fresh = news.filter(({ id }) => !told.ids.has(id));
  if (fresh.length > 0)
    setTold({
      ids: new Set(news.map(({ id }) => id)),
      text: fresh.map((entry) => spoken(entry, username)).join(" "),
    });
  return <Announcer text={told.text} revision={told.ids.size} />;
}
