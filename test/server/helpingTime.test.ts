import { helpingWeeksQuery, historyQuery } from "@porchlight/client/helpingTime";
import { DAY_MS, limits, MINUTE_MS } from "@porchlight/domain/limits";
import { loadStudent } from "@porchlight/functions/account/student";
import { withdraw } from "@porchlight/functions/account/withdraw";
import { ageChat } from "@porchlight/functions/chat/retention";
import { commit } from "@porchlight/functions/commit";
import { settleDue } from "@porchlight/functions/deadlines/settleDue";
import { QueryClient } from "@tanstack/react-query";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { giveHistory } from "../../dev/history";
import { ageBy, skipAhead } from "../../dev/timeTravel";
import { chatPair, storedChat } from "../support/chatPair";
import { services, standIns } from "../support/services";
import { newCampus, newStudent, startChat } from "../support/students";

async function recordOf({ uid }) {
  const user = services.db.doc(`users/${uid}`);
  const { helpingSeconds, chatsHelped } = (await user.get()).data();
  const { docs } = await user.collection("history").get();
  return {
    helpingSeconds,
    chatsHelped,
    history: Object.fromEntries(docs.map((doc) => [doc.id, doc.data()])),
  };
}

const endings = {
  seekerEnds: ({ seeker, chatId }) => seeker.call("endChat", { chatId }),
  helperEnds: ({ helper, chatId }) => helper.call("endChat", { chatId }),
  helperReports: ({ helper, chatId }) => helper.call("reportChat", { chatId, reason: "spam", details: "" }),
  seekerDeletes: ({ seeker }) => seeker.call("deleteAccount", {}),
  // What a suspension or a change of role does.
  helperIsWithdrawn: ({ helper }) =>
    commit(services, async (change) => withdraw(change, await loadStudent(change, helper.uid))),
  sweep: () => settleDue(services),
  retriedTask: ({ chatId }) => ageChat(services, chatId),
};

test(
  "totals equal the sum of the history, for any order and repetition of endings",
  { timeout: 240_000 },
  async () => {
    await standIns.pauseScheduler();
    onTestFinished(() => standIns.resumeScheduler());
    const campus = await newCampus();
    const helper = await newStudent(campus);
    const expected = {};
    const atOnce = fc.array(fc.constantFrom(...Object.keys(endings)), { minLength: 1, maxLength: 4 });

    await fc.assert(
      fc.asyncProperty(fc.nat(25 * MINUTE_MS), fc.array(atOnce, { maxLength: 3 }), async (ageMs, waves) => {
        const seeker = await newStudent(campus);
        const { id: chatId } = await startChat(seeker, helper);
        await ageBy(services, helper.uid, ageMs);
        const deletes = waves.flat().includes("seekerDeletes");
        for (const wave of waves) {
          const results = await Promise.allSettled(
            wave.map((name) => endings[name]({ seeker, helper, chatId })),
          );
          const failed = wave.filter((_, index) => results[index].status === "rejected");
          expect(failed.filter((name) => !(deletes && name.startsWith("seeker")))).toEqual([]);
        }
        if ((await storedChat(chatId)).endedAt === null) await skipAhead(services, helper.uid, limits.chatMs);

        const { startedAt, endedAt } = await storedChat(chatId);
        expect(endedAt - startedAt).toBeGreaterThanOrEqual(Math.min(ageMs, limits.chatMs));
        expect(endedAt - startedAt).toBeLessThanOrEqual(limits.chatMs);
        const seconds = Math.round((endedAt - startedAt) / 1000);
        expected[chatId] = { topicId: "homesick", endedAt, seconds };
        expect(await recordOf(helper)).toEqual({
          history: expected,
          chatsHelped: Object.keys(expected).length,
          helpingSeconds: Object.values(expected).reduce((sum, entry) => sum + entry.seconds, 0),
        });
        expect((await services.db.doc(`tallies/${chatId}`).get()).get("helpingSeconds")).toBe(seconds);
        expect((await recordOf(seeker)).history).toEqual({});
        await seeker.close();
      }),
      {
        seed: 7,
        numRuns: 25,
        endOnFailure: true,
        examples: [
          [15 * MINUTE_MS, [["seekerEnds", "helperEnds"], ["helperEnds"]]],
          [5 * MINUTE_MS, [["seekerDeletes"]]],
          [24 * MINUTE_MS, [["sweep", "retriedTask", "retriedTask", "seekerEnds"]]],
        ],
      },
    );
  },
);

test("a timer that comes hours late credits an extended chat with exactly its length", async () => {
  const { seeker, helper, chatId } = await chatPair();
  await seeker.call("extendChat", { chatId, answer: "ask", extensions: 0 });
  await helper.call("extendChat", { chatId, answer: "agree", extensions: 0 });
  await skipAhead(services, helper.uid, 300 * MINUTE_MS);
  expect(await recordOf(helper)).toMatchObject({ helpingSeconds: 30 * 60, chatsHelped: 1 });
  expect(await recordOf(seeker)).toEqual({ helpingSeconds: 0, chatsHelped: 0, history: {} });
});

test("pages of history miss and repeat nothing, and the weeks leave older chats out", async () => {
  const helper = await newStudent(await newCampus());
  // Chats that ended in the same millisecond straddle the first page's end.
  const chats = Array.from({ length: 2 * limits.historyPage }, (_, index) => ({
    topicId: "sleep",
    agoMs: index < 30 ? DAY_MS : 70 * DAY_MS,
    seconds: 90,
  }));
  await giveHistory(services, helper.uid, chats);
  const user = await helper.until((seen) => seen.user.chatsHelped > 0 && seen.user);
  const cache = new QueryClient();

  const { pages } = await cache.fetchInfiniteQuery({ ...historyQuery(helper.client, user), pages: 9 });
  expect(pages.map((page) => page.length)).toEqual([limits.historyPage, limits.historyPage]);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(chats.length);
  expect(pages[0][0].endedAt).toBeGreaterThan(pages[1].at(-1).endedAt);

  const weeks = await cache.fetchQuery(helpingWeeksQuery(helper.client, user));
  expect(weeks.filter((week) => week.chats > 0)).toMatchObject([{ chats: 30, seconds: 45 * 60 }]);
});
