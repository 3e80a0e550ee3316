import { randomUUID } from "node:crypto";
import { savePreferences } from "@porchlight/client/account";
import { DAY_MS, HOUR_MS, limits, SECOND_MS } from "@porchlight/domain/limits";
import { describe, expect, test } from "vitest";
import { skipAhead } from "../../dev/timeTravel";
import { ageRoster, holderOf, store, storedActivity, storedRequest } from "../support/matching";
import { services } from "../support/services";
import {
  askForChat,
  newCampus,
  newHelper,
  newModerator,
  newStudent,
  pushesTo,
  startChat,
} from "../support/students";

const ask = (seeker, input = {}) =>
  seeker.call("requestChat", { attemptId: randomUUID(), topicId: "homesick", ...input });
const answer = (helper, { id }, accept) => helper.call("answerOffer", { requestId: id, accept });
const cancel = (seeker, { id }) => seeker.call("cancelRequest", { requestId: id });

async function seekerAndHelper(seekerProfile?, helperProfile?) {
  const campus = await newCampus();
  const [seeker, helper] = await Promise.all([
    newStudent(campus, seekerProfile),
    newHelper(campus, helperProfile),
  ]);
  return { campus, seeker, helper };
}

describe("who is offered a request", () => {
  test("nobody who misses one rule, and at once someone who meets them all", async () => {
    const [campus, elsewhere] = await Promise.all([newCampus(), newCampus()]);
    const fit = { gender: "woman", languages: ["es", "en"] } as const;
    const [seeker, warned, lightOff] = await Promise.all([
      newHelper(campus, {
        gender: "woman",
        languages: ["fr", "es"],
        prefSameGender: true,
        prefSameLanguage: true,
      }),
      newHelper(campus, fit),
      newStudent(campus, fit),
      newHelper(elsewhere, fit),
      newHelper(campus, { ...fit, topics: ["money"] }),
      newHelper(campus, { ...fit, gender: "man" }),
      newHelper(campus, { ...fit, gender: "undisclosed" }),
      newHelper(campus, { ...fit, languages: ["en"] }),
    ]);
    await store.users.doc(warned.uid).update({ status: "warned" });

    const request = await askForChat(seeker);
    expect(await holderOf(request)).toBeNull();
    await lightOff.call("setAvailability", { available: true });
    expect(await holderOf(request)).toBe(lightOff.uid);
  });

  test("the helper with the fewest chats in the last 24 hours", async () => {
    const { campus, seeker, helper: busier } = await seekerAndHelper();
    const quieter = await newStudent(campus);
    const chatWith = async (helper) => {
      await seeker.call("endChat", { chatId: (await startChat(seeker, helper)).id });
      await helper.call("setAvailability", { available: false });
    };
    for (const helper of [busier, busier, quieter]) await chatWith(helper);
    for (const helper of [busier, quieter]) await helper.call("setAvailability", { available: true });

    const first = await askForChat(seeker);
    expect(await holderOf(first)).toBe(quieter.uid);
    await cancel(seeker, first);

    await ageRoster(busier, DAY_MS);
    await busier.call("renewLease", {});
    expect(await holderOf(await askForChat(seeker))).toBe(busier.uid);
  });

  test("any of the tied helpers, until the hour's requests are used up", async () => {
    const campus = await newCampus();
    const [seeker] = await Promise.all([
      newStudent(campus),
      ...Array.from({ length: 5 }, () => newHelper(campus)),
    ]);
    const holders = new Set();
    for (let count = 0; count < limits.requestsPerHour; count++) {
      const request = await askForChat(seeker);
      holders.add(await holderOf(request));
      await cancel(seeker, request);
    }
    expect(holders).not.toContain(null);
    expect(holders.size).toBeGreaterThan(2);

    expect((await ask(seeker)).refusal).toBe("request_rate");
    await ageRoster(seeker, HOUR_MS);
    expect((await ask(seeker)).refusal).toBeNull();
  });

  test("a helper who adds the topic while the request waits", async () => {
    const { seeker, helper } = await seekerAndHelper({}, { topics: ["money"] });
    const request = await askForChat(seeker);
    await savePreferences(helper.client, helper.uid, { topics: ["money", "homesick"] });
    await expect.poll(() => holderOf(request)).toBe(helper.uid);
  });

  test.each(["seeker", "helper"])(
    "the oldest request first, when a chat frees two and only its %s suits it",
    async (side) => {
      const campus = await newCampus();
      const [narrow, broad, older, newer] = await Promise.all([
        newStudent(campus),
        newStudent(campus, { topics: ["homesick", "money"] }),
        newStudent(campus),
        newStudent(campus),
      ]);
      await newer.call("endChat", { chatId: (await startChat(newer, narrow)).id });
      const chat = await (side === "seeker" ? startChat(broad, narrow) : startChat(narrow, broad));
      await broad.call("setAvailability", { available: true });
      const requests = [await askForChat(older, { topicId: "money" }), await askForChat(newer)];

      await narrow.call("endChat", { chatId: chat.id });
      expect(await Promise.all(requests.map(holderOf))).toEqual([broad.uid, narrow.uid]);
    },
  );

  test("never someone kept apart from the seeker, in either direction", async () => {
    const { seeker, helper } = await seekerAndHelper();
    const { id: chatId } = await startChat(seeker, helper);
    await seeker.call("endChat", { chatId });
    await seeker.call("blockPeer", { chatId });

    const again = await askForChat(seeker);
    expect(await holderOf(again)).toBeNull();
    await cancel(seeker, again);
    await seeker.call("setAvailability", { available: true });
    expect(await holderOf(await askForChat(helper))).toBeNull();
  });

  test("never staff, who cannot ask either", async () => {
    const moderator = await newModerator(await newCampus());
    const refused = { reason: "not_allowed" };
    await expect(moderator.call("setAvailability", { available: true })).rejects.toMatchObject(refused);
    await expect(ask(moderator)).rejects.toMatchObject(refused);
  });
});

describe("an offer", () => {
  test("shows the topic and masked note for 60 seconds, and its alerts hold neither", async () => {
    const { seeker, helper } = await seekerAndHelper();
    const { id, createdAt } = await askForChat(seeker, { note: "  Miss home.\nText me on 612-555-0142 " });
    const offer = await helper.until(({ activity }) => activity.offer);
    const { expiresAt } = offer;
    expect(offer).toEqual({
      id,
      topicId: "homesick",
      note: expect.stringMatching(/^Miss home\. Text me on \D+$/),
      expiresAt,
    });
    expect(expiresAt).toBeGreaterThanOrEqual(createdAt + 60 * SECOND_MS);
    expect(expiresAt).toBeLessThanOrEqual(Date.now() + 60 * SECOND_MS);
    expect(await pushesTo(helper)).toEqual([{ kind: "offer", id, expiresAt }]);

    await answer(helper, offer, true);
    const { endsAt } = await seeker.until(({ activity }) => activity.chat);
    expect(await pushesTo(seeker)).toEqual([{ kind: "matched", id, expiresAt: endsAt }]);
  });

  test("moves on after a decline, a time-out, a light going off or its holder asking, and never returns", async () => {
    const campus = await newCampus();
    const helpers = await Promise.all(Array.from({ length: 4 }, () => newHelper(campus)));
    const request = await askForChat(await newStudent(campus));
    const waysToPass = [
      (helper) => answer(helper, request, false),
      (helper) => skipAhead(services, helper.uid, limits.offerMs),
      (helper) => helper.call("setAvailability", { available: false }),
      async (helper) => cancel(helper, await askForChat(helper, { topicId: "money" })),
    ];
    for (const pass of waysToPass) {
      await expect.poll(() => holderOf(request)).not.toBeNull();
      const holder = await holderOf(request);
      await pass(helpers.find(({ uid }) => uid === holder));
    }

    for (const helper of helpers) {
      await helper.call("setAvailability", { available: true });
      expect(await pushesTo(helper)).toHaveLength(1);
    }
    expect(await storedRequest(request)).toMatchObject({ state: "pending" });
  });

  test("leaves the seeker no sign of a decline", async () => {
    const { seeker, helper } = await seekerAndHelper();
    const request = await askForChat(seeker);
    const before = await storedActivity(seeker);
    await answer(helper, request, false);
    expect(await storedActivity(seeker)).toEqual(before);
  });

  test("can be answered only by its holder, and cancelled only by its seeker", async () => {
    const { campus, seeker, helper } = await seekerAndHelper();
    const stranger = await newStudent(campus);
    const request = await askForChat(seeker);
    for (const other of [stranger, seeker]) {
      await expect(answer(other, request, true)).rejects.toMatchObject({ reason: "offer_gone" });
      await answer(other, request, false);
    }
    await Promise.all([cancel(stranger, request), cancel(helper, request)]);
    expect(await holderOf(request)).toBe(helper.uid);
  });

  test("switches the light off when it is the third missed in a row", async () => {
    const { seeker, helper } = await seekerAndHelper();
    const lightOn = async () => (await store.users.doc(helper.uid).get()).get("helperAvailable");
    for (const ending of ["miss", "miss", "decline", "miss", "cancel", "miss", "miss"]) {
      expect(await lightOn()).toBe(true);
      const request = await askForChat(seeker);
      if (ending === "miss") await skipAhead(services, helper.uid, limits.offerMs);
      if (ending === "decline") await answer(helper, request, false);
      await cancel(seeker, request);
    }
    expect(await lightOn()).toBe(false);
    expect(await helper.until(({ user }) => user.lightOffReason)).toBe("missed_offers");
  });
});

describe("a request", () => {
  test("expires at ten minutes, and can be made once without preferences", async () => {
    const { seeker, helper } = await seekerAndHelper({ languages: ["ko"], prefSameLanguage: true });
    const request = await askForChat(seeker, { note: `${"so far ".repeat(19)}a.com` });
    await skipAhead(services, seeker.uid, 9 * 60 * SECOND_MS);
    expect(await storedRequest(request)).toMatchObject({ state: "pending" });
    await skipAhead(services, seeker.uid, 60 * SECOND_MS);
    await seeker.until(({ activity }) => activity.request?.state === "expired");
    expect(await pushesTo(helper)).toEqual([]);

    // Masking has made the note longer than one that may be typed.
    expect(request.note.length).toBeGreaterThan(limits.noteLength);
    const retry = await askForChat(seeker, { note: request.note, skipPreferences: true });
    expect([request.usedPreferences, retry.usedPreferences]).toEqual([true, false]);
    expect(await holderOf(retry)).toBe(helper.uid);
    expect(seeker.user.prefSameLanguage).toBe(true);
  });

  test("is refused with the reason, and goes on with a crisis note", async () => {
    const { seeker, helper } = await seekerAndHelper();
    expect(await ask(seeker, { topicId: "no-such-topic" })).toMatchObject({ refusal: "unknown_topic" });
    expect(await ask(seeker, { note: "🙂".repeat(141) })).toMatchObject({ refusal: "note_too_long" });
    expect(await ask(seeker, { note: "you are a worthless idiot" })).toMatchObject({ refusal: "note_toxic" });
    expect(await pushesTo(helper)).toEqual([]);
    await cancel(seeker, await askForChat(seeker, { note: "🙂".repeat(140) }));

    const request = await askForChat(seeker, { note: "I want to kill myself" });
    expect(request.crisis).toBe("emergency");
    expect(await holderOf(request)).toBe(helper.uid);
    expect(await ask(seeker)).toMatchObject({ refusal: "already_waiting" });
    await answer(helper, request, true);
    expect(await ask(seeker)).toMatchObject({ refusal: "already_chatting" });
  });
});
