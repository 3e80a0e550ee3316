import { randomUUID } from "node:crypto";
import { limits } from "@porchlight/domain/limits";
import { loadStudent } from "@porchlight/functions/account/student";
import { commit } from "@porchlight/functions/commit";
import { keepApart } from "@porchlight/functions/matching/blocks";
import { dropRequest } from "@porchlight/functions/matching/requests";
import { once, range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { ageBy, skipAhead } from "../../dev/timeTravel";
import { holderOf, store, storedActivity, storedRequest, suspend } from "../support/matching";
import { services, standIns } from "../support/services";
import { askForChat, newCampus, newHelper, newStudent, pushesTo, signInAs } from "../support/students";

const ask = (seeker, attemptId = randomUUID()) =>
  seeker.call("requestChat", { attemptId, topicId: "homesick" });
const requestsAt = async ({ id }) =>
  (await store.requests.where("campusId", "==", id).get()).docs.map((doc) => doc.data());

async function openOffer() {
  const campus = await newCampus();
  const [seeker, helper] = await Promise.all([newStudent(campus), newHelper(campus)]);
  const request = await askForChat(seeker);
  const accept = (device = helper) =>
    device.call("answerOffer", { requestId: request.id, accept: true }).then(
      () => "accepted",
      (error) => error.reason,
    );
  return { seeker, helper, request, accept };
}

test("a double tap and a second device make one request and one offer", async () => {
  const campus = await newCampus();
  const [seeker, ...helpers] = await Promise.all([newStudent(campus), newHelper(campus), newHelper(campus)]);
  const laptop = await signInAs(seeker.email);
  const tap = randomUUID();
  await Promise.all([ask(seeker, tap), ask(seeker, tap), ask(seeker), ask(laptop)]);
  expect(await requestsAt(campus)).toMatchObject([{ state: "offered" }]);
  expect((await Promise.all(helpers.map(pushesTo))).flat()).toHaveLength(1);
});

test("accepting twice and on two devices starts one chat", async () => {
  const { seeker, helper, accept } = await openOffer();
  const laptop = await signInAs(helper.email);
  expect(await Promise.all([accept(), accept(), accept(laptop)])).toEqual(Array(3).fill("accepted"));
  expect(await pushesTo(seeker)).toMatchObject([{ kind: "matched" }]);
  expect((await store.roster.doc(helper.uid).get()).get("chatTimes")).toHaveLength(1);
});

test("a late timer grants no time to accept", async () => {
  const { helper, accept } = await openOffer();
  await standIns.pauseScheduler();
  onTestFinished(() => standIns.resumeScheduler());
  await ageBy(services, helper.uid, limits.offerMs);
  expect(await accept()).toBe("offer_gone");
});

test.each([
  ["a cancel", "cancelled", ({ seeker, request }) => seeker.call("cancelRequest", { requestId: request.id })],
  [
    "a decline",
    "pending",
    ({ helper, request }) => helper.call("answerOffer", { requestId: request.id, accept: false }),
  ],
  ["the time-out", "pending", ({ helper }) => skipAhead(services, helper.uid, limits.offerMs)],
])("an accept against %s leaves both in the chat or neither", { repeats: 2 }, async (_, otherwise, rival) => {
  const offer = await openOffer();
  const [, answer] = await Promise.all([rival(offer), offer.accept()]);
  const won = answer === "accepted";
  expect(["accepted", "offer_gone"]).toContain(answer);
  expect(await storedRequest(offer.request)).toMatchObject({ state: won ? "matched" : otherwise });
  for (const peer of [offer.seeker, offer.helper])
    expect(await storedActivity(peer)).toMatchObject({
      offer: null,
      chat: won ? { id: offer.request.id } : null,
    });
});

test.each(["seeker", "helper"])(
  "an accept against the %s’s suspension leaves no chat",
  { repeats: 2 },
  async (side) => {
    const offer = await openOffer();
    const [answer] = await Promise.all([offer.accept(), suspend(offer[side])]);
    expect(["accepted", "offer_gone", "suspended"]).toContain(answer);
    for (const peer of [offer.seeker, offer.helper])
      expect(await storedActivity(peer)).toMatchObject({ offer: null, chat: null });
  },
);

/** Runs `step`, with `rival` getting in between its first reads and its write. */
function interrupted(step, rival) {
  const interruptOnce = once(rival);
  return commit(services, async (change) => {
    await step(change);
    await interruptOnce();
  });
}

test("a light that goes on just as its student comes free gets offers", async () => {
  const campus = await newCampus();
  const [student, seeker] = await Promise.all([newStudent(campus), newStudent(campus)]);
  await askForChat(student);
  const request = await askForChat(seeker);
  await interrupted(
    async (change) => dropRequest(change, (await loadStudent(change, student.uid)).activity),
    () => student.call("setAvailability", { available: true }),
  );
  expect(await holderOf(request)).toBe(student.uid);
});

test("an offer made just as the pair is kept apart does not stand", async () => {
  const { seeker, helper, request, accept } = await openOffer();
  await accept();
  await seeker.call("endChat", { chatId: request.id });
  const chat = (await store.chats.doc(request.id).get()).data();
  await interrupted(
    (change) => keepApart(change, chat),
    () => ask(seeker),
  );
  expect(await storedActivity(helper)).toMatchObject({ offer: null, lastOffer: { outcome: "cancelled" } });
});

test(
  "100 seekers at once give 30 helpers an offer each, and the rest are served as they come free",
  { timeout: 400_000 },
  async () => {
    const campus = await newCampus();
    const [seekers, helpers] = [[], []];
    for (const _ of range(10)) {
      seekers.push(...(await Promise.all(range(10).map(() => newStudent(campus)))));
      helpers.push(...(await Promise.all(range(3).map(() => newStudent(campus)))));
    }
    await Promise.all(
      helpers.map(async (helper) => {
        // With a token, no lease can run out on a slow machine.
        await helper.call("saveDevice", { device: { token: randomUUID(), platform: "ios" } });
        await helper.call("setAvailability", { available: true });
      }),
    );

    await Promise.all(seekers.map((seeker) => ask(seeker)));

    for (const [round, offerCount] of [30, 30, 30, 10].entries()) {
      const requests = await requestsAt(campus);
      const offered = requests.filter(({ state }) => state === "offered");
      const pending = requests.filter(({ state }) => state === "pending");
      expect(offered).toHaveLength(offerCount);
      expect(new Set(offered.map(({ offeredTo }) => offeredTo)).size).toBe(offerCount);
      // The first round is a scramble. After it, those who have waited longest go first.
      const createdAt = (request) => request.createdAt;
      if (round > 0)
        expect(Math.max(...offered.map(createdAt))).toBeLessThanOrEqual(Math.min(...pending.map(createdAt)));

      const holder = ({ offeredTo }) => helpers.find(({ uid }) => uid === offeredTo);
      await Promise.all(
        offered.map((each) => holder(each).call("answerOffer", { requestId: each.id, accept: true })),
      );
      await Promise.all(offered.map((each) => holder(each).call("endChat", { chatId: each.id })));
    }
    expect((await requestsAt(campus)).map(({ state }) => state)).toEqual(Array(100).fill("matched"));
    expect((await Promise.all(helpers.map(pushesTo))).flat()).toHaveLength(100);
  },
);
