import { limits } from "@porchlight/domain/limits";
import fc from "fast-check";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { skipAhead } from "../../dev/timeTravel";
import { chatPair, flagLevelsOn, readableBy } from "../support/chatPair";
import { openMessenger } from "../support/messenger";
import { services } from "../support/services";
import { messagesOf, startChat, type Student } from "../support/students";

async function open(student: Student, disk?: Map<string, string>) {
  const app = openMessenger(student, disk);
  onTestFinished(app.stop);
  await expect.poll(() => app.store.getState().screen && app.store.getState().lines).toBeTruthy();
  return app;
}

/** Decides the fate of each call to the check from this process. */
function breakCalls(fate: () => "passes" | "lost" | "answer lost") {
  const realFetch = fetch;
  vi.stubGlobal("fetch", async (url, init) => {
    const outcome = String(url).endsWith("/sendMessage") ? fate() : "passes";
    const response = outcome !== "lost" && (await realFetch(url, init));
    if (outcome !== "passes") throw new TypeError("fetch failed");
    return response;
  });
}
afterEach(() => vi.unstubAllGlobals());

test("messages arrive once and in order, whichever calls and answers are lost", async () => {
  const { seeker, helper } = await chatPair();
  const [app] = await Promise.all([open(seeker), open(helper)]);
  const fates = fc.sample(fc.constantFrom("passes", "passes", "lost", "answer lost"), {
    seed: 4,
    numRuns: 20,
  });
  breakCalls(() => fates.shift() ?? "passes");

  const texts = Array.from({ length: 12 }, (_, n) => `message ${n}`);
  for (const [n, text] of texts.entries()) {
    app.send(text);
    if (n % 3 === 2) await expect.poll(() => app.store.getState().outgoing, { timeout: 40_000 }).toEqual([]);
  }
  expect(fates.length).toBeLessThan(16);
  expect(await readableBy(helper)).toEqual(texts);
  expect(app.timeline()).toMatchObject(texts.map((body) => ({ body, status: "delivered" })));
}, 120_000);

test("a sender who alone cannot reach the check is served by the trigger, with nothing unchecked", async () => {
  const { seeker, helper, chatId } = await chatPair();
  const app = await open(seeker);
  breakCalls(() => "lost");
  app.send("I feel hopeless");
  await expect.poll(() => messagesOf(helper)).toMatchObject([{ delivery: "delivered" }]);
  expect(app.store.getState().checkDown).toBe(true);
  expect(await flagLevelsOn(chatId)).toEqual(["concerning"]);
});

test("a killed app sends its outbox, then its End, and keeps nothing", async () => {
  const { seeker, helper, chatId } = await chatPair();
  const killed = await open(seeker);
  killed.setOnline(false);
  const texts = ["one", "two", "three"];
  for (const text of texts) killed.send(text);
  killed.type("half a thought");
  expect(await killed.queue("endChat", { chatId }, { leftAt: Date.now() })).toBe("queued");
  expect([...killed.disk.keys()].sort()).toEqual(["chatCalls", "chatOutbox"]);
  killed.stop();

  const app = await open(seeker, killed.disk);
  await helper.until(({ activity }) => activity.summary);
  expect(await readableBy(helper)).toEqual(texts);
  await expect.poll(() => app.disk.size).toBe(0);

  await skipAhead(services, seeker.uid, limits.transcriptMs);
  await expect.poll(app.timeline).toEqual([]);
});

test("a message over the rate limit fails with its reason, survives a restart, and can be sent again", async () => {
  const { seeker, helper, chatId } = await chatPair();
  const sender = services.db.doc(`chats/${chatId}/senders/${seeker.uid}`);
  await sender.update({ budgetAt: Date.now() + 120_000 });
  const first = await open(seeker);
  first.send("slow down");
  await expect.poll(first.timeline).toMatchObject([{ status: "failed", refusal: "message_rate" }]);
  first.stop();

  await sender.update({ budgetAt: 0 });
  const app = await open(seeker, first.disk);
  expect(await readableBy(helper)).toEqual([]);
  app.retry(String(app.timeline()[0]?.id));
  await expect.poll(app.timeline).toMatchObject([{ body: "slow down", status: "delivered" }]);
});

test("typing a message costs one mark, and the message ends it", async () => {
  const { seeker, helper, chat, chatId } = await chatPair();
  const [app, peer] = await Promise.all([open(seeker), open(helper)]);
  const markedAt = async () => (await services.db.doc(`chats/${chatId}/marks/${chat.seat}`).get()).updateTime;
  const keys = setInterval(() => app.type(`${app.draft()}a`), 50);
  onTestFinished(() => clearInterval(keys));
  await expect.poll(() => peer.store.getState().peerTyping).toBe(true);
  const first = await markedAt();
  await expect.poll(() => app.draft().length).toBeGreaterThan(40);
  clearInterval(keys);
  app.send(app.draft());
  await expect.poll(() => peer.store.getState().peerTyping).toBe(false);
  expect(await markedAt()).toEqual(first);
});

test("chat after chat leaves nothing behind", async () => {
  const { seeker, helper } = await chatPair();
  const app = await open(seeker);
  const subscriptions = new Set<number>();
  for (let round = 0; round < 3; round++) {
    const { id: chatId } = seeker.activity.chat ?? (await startChat(seeker, helper));
    await expect.poll(() => app.store.getState().openId).toBe(chatId);
    app.send("hello");
    void app.queue("endChat", { chatId }, { leftAt: Date.now() });
    void app.queue("dismissSummary", { chatId }, { dismissed: true });
    await seeker.until(({ activity }) => !activity.chat && !activity.summary);
    await expect.poll(app.store.getState).toEqual(app.store.getInitialState());
    subscriptions.add(app.listeners.size);
  }
  app.stop();
  expect([subscriptions.size, app.listeners.size, app.disk.size]).toEqual([1, 0, 0]);
});
