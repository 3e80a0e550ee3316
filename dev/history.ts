import { randomUUID } from "node:crypto";
import { loadStudent } from "@porchlight/functions/account/student";
import { commit } from "@porchlight/functions/commit";
import { addToHistory } from "@porchlight/functions/profile/creditHelper";
import type { Services } from "@porchlight/functions/services";

type PastChat = { agoMs: number; topicId: string; seconds: number };

/** Credits a student with chats that never took place. */
export function giveHistory(services: Services, uid: string, chats: PastChat[]): Promise<void> {
  return commit(services, async (change) => {
    const { user } = await loadStudent(change, uid);
    for (const { agoMs, ...entry } of chats)
      addToHistory(change, user, randomUUID(), { ...entry, endedAt: change.now - agoMs });
  });
}
