import { DAY_MS, HOUR_MS } from "@porchlight/domain/limits";
import { giveHistory } from "../../history";
import { sampleAccounts } from "../../samples";
import type { SeedTools } from "../seed";

const chats: [daysAgo: number, topicId: string, seconds: number][] = [
  [47, "homesick", 1105],
  [36, "roommates", 1200],
  [34, "academic-stress", 842],
  [28, "sleep", 968],
  [22, "loneliness", 1800],
  [20, "homesick", 731],
  [14, "burnout", 1200],
  [8, "academic-stress", 1014],
  [7, "sleep", 655],
  [1, "loneliness", 1537],
  [0, "homesick", 1200],
];

export default async function seedHelpingHistory({ services, signIn }: SeedTools): Promise<void> {
  const { uid } = await signIn(sampleAccounts.helper);
  await giveHistory(
    services,
    uid,
    chats.map(([daysAgo, topicId, seconds]) => ({ agoMs: daysAgo * DAY_MS + HOUR_MS, topicId, seconds })),
  );
}
