import type { HelpedChat } from "@porchlight/client/helpingTime";
import dayjs from "dayjs";
import { dayInWords } from "./helpingWords";

export type HistoryRow = HelpedChat & {
  day: string;
  /** The heading above a month's first row. */
  opensMonth: string | null;
  closesMonth: boolean;
};

export function historyRows(chats: HelpedChat[], now: number): HistoryRow[] {
  const months = chats.map(({ endedAt }) => dayjs(endedAt).format("MMMM YYYY"));
  return chats.map((chat, index) => ({
    ...chat,
    day: dayInWords(chat.endedAt, now),
    opensMonth: (months[index] !== months[index - 1] && months[index]) || null,
    closesMonth: months[index] !== months[index + 1],
  }));
}
