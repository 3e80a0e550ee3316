import { randomUUID } from "node:crypto";
import { blankActivity } from "@porchlight/domain/activity";
import { calls } from "@porchlight/domain/calls";
import { limits } from "@porchlight/domain/limits";
import { Refusal } from "@porchlight/domain/refusal";
import { apiHandlers } from "@porchlight/functions/handlers";
import { blankRosterEntry } from "@porchlight/functions/matching/roster";
import fc from "fast-check";
import { expect, test } from "vitest";
import { skipAhead, skipToNextDeadline } from "../../dev/timeTravel";
import { ageRoster, store, suspend } from "../support/matching";
import { services, standIns } from "../support/services";
import { newCampus, newStudent } from "../support/students";

const profile = fc.record({
  gender: fc.constantFrom("woman", "woman", "man", "undisclosed"),
  languages: fc.subarray(["en", "es"], { minLength: 1 }),
  topics: fc.subarray(["homesick", "money"], { minLength: 1 }),
  prefSameGender: fc.constantFrom(false, false, true),
  prefSameLanguage: fc.constantFrom(false, false, true),
});

/** Who can cause each event, what they do, and how often it is drawn. */
const events = {
  ask: [
    6,
    () => true,
    (me) => me.call("requestChat", { attemptId: randomUUID(), topicId: me.topics.at(-1) }),
  ],
  cancel: [1, (me) => me.request, (me) => me.call("cancelRequest", { requestId: me.request.id })],
  accept: [6, (me) => me.offer, (me) => me.call("answerOffer", { requestId: me.offer.id, accept: true })],
  decline: [2, (me) => me.offer, (me) => me.call("answerOffer", { requestId: me.offer.id, accept: false })],
  timeOut: [2, (me) => me.offer ?? me.request, (me) => skipToNextDeadline(me.server, me.uid)],
  end: [5, (me) => me.chat, (me) => me.call("endChat", { chatId: me.chat.id })],
  block: [1, (me) => me.summary, (me) => me.call("blockPeer", { chatId: me.summary.id })],
  lightOn: [
    3,
    (me) => !me.helperAvailable || !me.appOpen,
    (me) => me.call("setAvailability", { available: true }),
  ],
  lightOff: [1, (me) => me.helperAvailable, (me) => me.call("setAvailability", { available: false })],
  closeApp: [1, (me) => !me.offer, (me) => ageRoster(me, limits.leaseMs, me.server)],
  signOut: [1, () => true, (me) => me.call("leaveDevice", { token: null })],
  suspend: [1, (me) => me.number < 2 && (me.offer ?? me.request ?? me.chat), (me) => suspend(me, me.server)],
};

const event = fc.record({
  name: fc.constantFrom(...Object.entries(events).flatMap(([name, [weight]]) => Array(weight).fill(name))),
  who: fc.nat(),
});

/** Most events come alone; some come together, and so race. */
const moment = fc.oneof(fc.tuple(event), fc.tuple(event), fc.array(event, { minLength: 2, maxLength: 4 }));

async function readWorld(campusId, uids) {
  const all = async (query) => (await query.get()).docs.map((doc) => doc.data());
  const each = (collection) => services.db.getAll(...uids.map((uid) => collection.doc(uid)));
  const [requests, chats, blocks, users, activities, roster] = await Promise.all([
    all(store.requests.where("campusId", "==", campusId)),
    all(store.chats.where("campusId", "==", campusId)),
    all(store.blocks.where("mailboxIds", "array-contains-any", uids)),
    ...[store.users, store.activity, store.roster].map(each),
  ]);
  const students = uids.map((uid, number) => {
    const own = chats.filter((chat) => [chat.seekerId, chat.helperId].includes(uid));
    return {
      uid,
      number,
      ...users[number].data(),
      ...activities[number].data(),
      appOpen: roster[number].get("leaseUntil") > Date.now(),
      // By their requests, since skipping ahead may carry an old chat past its deletion.
      chatCount: requests.filter(
        (each) => each.state === "matched" && [each.seekerId, each.offeredTo].includes(uid),
      ).length,
      apartFrom: blocks.flatMap(({ mailboxIds }) => (mailboxIds.includes(uid) ? mailboxIds : [])),
      holds: {
        requests: requests.filter(
          (each) => each.seekerId === uid && ["pending", "offered"].includes(each.state),
        ),
        offers: requests.filter((each) => each.offeredTo === uid && each.state === "offered"),
        chats: own.filter((chat) => chat.endedAt === null),
      },
    };
  });
  for (const request of requests) request.seeker = students[uids.indexOf(request.seekerId)];
  return { students, requests };
}

/** The specification's rules, written out again with none of the server's code. */
function mayHelp(helper, { seeker, topicId, declinedBy }) {
  const sameGender =
    !seeker.prefSameGender || seeker.gender === "undisclosed" || helper.gender === seeker.gender;
  const sameLanguage =
    !seeker.prefSameLanguage || helper.languages.some((each) => seeker.languages.includes(each));
  return (
    helper.helperAvailable &&
    helper.status === "active" &&
    helper.topics.includes(topicId) &&
    ![seeker.uid, ...declinedBy, ...seeker.apartFrom].includes(helper.uid) &&
    sameGender &&
    sameLanguage
  );
}

// The scheduler is paused, so a request may be past its time and not yet closed.
const isWaiting = ({ state, expiresAt }) => state === "pending" && Date.now() < expiresAt;
const ids = (list) => list.flatMap((each) => each?.id ?? []);
const freeFor = (request, { students }) =>
  students.filter(
    (each) => each.appOpen && Object.values(each.holds).flat().length === 0 && mayHelp(each, request),
  );

function checkWorld(world) {
  for (const student of world.students) {
    const { holds, request, offer, chat, status } = student;
    expect(Object.values(holds).flat().length, "things held at once").toBeLessThanOrEqual(
      status === "active" ? 1 : 0,
    );
    expect(ids(holds.requests)).toEqual(ids([request?.state === "waiting" ? request : null]));
    expect(ids(holds.offers)).toEqual(ids([offer]));
    expect(ids(holds.chats)).toEqual(ids([chat]));
    for (const offered of holds.offers)
      expect(mayHelp(student, offered), "the holder is eligible").toBe(true);
  }
  for (const request of world.requests.filter(isWaiting))
    expect(freeFor(request, world), "helpers left idle").toEqual([]);
}

/** Returns how many of the new offers passed over a busier helper. */
function checkRanking(before, world) {
  const chosen = world.students.filter(
    ({ offer, number }) => offer && offer.id !== before.students[number].offer?.id,
  );
  return chosen.filter((helper) => {
    const [request] = helper.holds.offers;
    const counts = freeFor(request, world).map(({ chatCount }) => chatCount);
    expect(helper.chatCount, "the fewest chats wins").toBeLessThanOrEqual(Math.min(...counts));
    const older = world.requests.filter((each) => isWaiting(each) && each.createdAt < request.createdAt);
    expect(
      older.filter((each) => mayHelp(helper, each)),
      "older requests passed over",
    ).toEqual([]);
    return counts.some((count) => count > helper.chatCount);
  }).length;
}

test("matching keeps its promises through random orders of events", { timeout: 600_000 }, async () => {
  await standIns.pauseScheduler();
  const { user: template } = await newStudent(await newCampus());
  const seen = { offers: 0, chats: 0, rankedChoices: 0 };

  async function play(profiles, moments) {
    const { id: campusId } = await newCampus();
    const uids = profiles.map(() => randomUUID());
    const offers = [];
    const send = async (uid, { kind, id }) => void (kind === "offer" && offers.push(`${id} to ${uid}`));
    const server = { ...services, push: { ...services.push, send } };
    const callAs = (uid) => (name, input) =>
      apiHandlers[name](server, { uid, email: "" }, calls[name].input.parse(input)).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
      });

    await Promise.all(
      uids.map(async (uid, number) => {
        await services.db
          .batch()
          .set(store.users.doc(uid), {
            ...template,
            ...profiles[number],
            campusId,
            authId: uid,
            mailboxId: uid,
          })
          .set(store.activity.doc(uid), blankActivity())
          .set(store.roster.doc(uid), blankRosterEntry())
          .commit();
        await callAs(uid)("setAvailability", { available: true });
      }),
    );

    let world = await readWorld(campusId, uids);
    for (const together of moments) {
      const before = world;
      const running = together.flatMap(({ name, who }) => {
        const [, can, act] = events[name];
        const able = before.students.filter(can);
        const me = able[who % able.length];
        return me ? [act({ ...me, server, call: callAs(me.uid) })] : [];
      });
      if (running.length === 0) continue;
      await Promise.all(running);
      world = await readWorld(campusId, uids);
      checkWorld(world);
      // In a race, with another event or with a deadline, a better helper may come free just after the offer.
      const overdue = before.requests.filter(({ dueAt }) => dueAt <= Date.now());
      if (running.length + overdue.length === 1) seen.rankedChoices += checkRanking(before, world);
    }

    for (const { uid, request } of world.students)
      if (request) await skipAhead(server, uid, limits.requestMs);
    world = await readWorld(campusId, uids);
    checkWorld(world);
    expect(
      world.students.flatMap(({ holds }) => holds.requests),
      "requests that never ended",
    ).toEqual([]);
    expect(offers, "each offer is made once").toEqual([...new Set(offers)]);
    seen.offers += offers.length;
    seen.chats += world.requests.filter(({ state }) => state === "matched").length;
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(profile, { minLength: 7, maxLength: 7 }),
      fc.array(moment, { minLength: 50, maxLength: 50 }),
      play,
    ),
    { seed: 5, numRuns: 8, unbiased: true, endOnFailure: true },
  );
  // A run with no chat, or no choice between helpers, would prove little.
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(0);
});
