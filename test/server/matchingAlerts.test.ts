import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { limits } from "@porchlight/domain/limits";
import { answerCall } from "@porchlight/functions/answerCall";
import { apiHandlers } from "@porchlight/functions/handlers";
import { describe, expect, onTestFinished, test } from "vitest";
import { createRelayPush } from "../../apps/functions/entry/push/relayPush";
import { ageRoster, holderOf, store, storedActivity, storedRequest } from "../support/matching";
import { services } from "../support/services";
import { askForChat, newCampus, newHelper, newStudent, pushesTo } from "../support/students";

const storedUser = async ({ uid }) => (await store.users.doc(uid).get()).data();

async function helperWithPhone(platform = "ios") {
  const campus = await newCampus();
  const [seeker, helper] = await Promise.all([newStudent(campus), newHelper(campus)]);
  const device = { token: randomUUID(), platform };
  await helper.call("saveDevice", { device });
  // Their app has been closed for a while.
  await ageRoster(helper, limits.leaseMs);
  return { campus, seeker, helper, device };
}

/** A relay on loopback, and the server's calls running against the real adapter. */
async function startRelay(respond = (response) => response.end('{"counts":1,"logs":[],"success":"ok"}')) {
  const posts = [];
  const listener = createServer(async (request, response) => {
    const { method, url, headers } = request;
    posts.push({ method, url, authorization: headers.authorization, ...(await json(request)) });
    respond(response);
  }).listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => listener.close().closeAllConnections());
  const relay = {
    url: `http://127.0.0.1:${listener.address().port}`,
    secret: "s3cret",
    iosBundleId: "edu.example.app",
  };
  return { posts, ...serverWith(relay) };
}

function serverWith(relay) {
  const server = {
    ...services,
    push: createRelayPush(
      () => server,
      () => relay,
    ),
  };
  const callAs = async ({ uid, email }, name, input = {}) => {
    const auth = { uid, token: { email, email_verified: true } };
    return (await answerCall(server, apiHandlers, { auth, data: { name, input } })).result;
  };
  const askAs = (seeker) =>
    callAs(seeker, "requestChat", { attemptId: randomUUID(), topicId: "homesick", note: "I miss my dog" });
  return { push: server.push, callAs, askAs };
}

const failure = (error) => (response) =>
  response.end(JSON.stringify({ logs: [{ type: "failed-push", error }] }));

describe("devices", () => {
  test("a helper with no token counts only while their app renews its lease", async () => {
    const { seeker, helper } = await helperWithPhone();
    expect(await helper.call("sendTestAlert", {})).toEqual({ pushed: true });
    await helper.call("saveDevice", { device: null });
    expect(await helper.call("sendTestAlert", {})).toEqual({ pushed: false });
    expect(await pushesTo(helper)).toMatchObject([{ kind: "test" }]);

    const request = await askForChat(seeker);
    expect(await holderOf(request)).toBeNull();
    expect(await helper.call("renewLease", {})).toEqual({ needsLease: true });
    expect(await holderOf(request)).toBe(helper.uid);
  });

  test("a second account on one phone takes its token, and the first account’s light goes off", async () => {
    const { campus, seeker, helper, device } = await helperWithPhone();
    const request = await askForChat(seeker);
    expect(await holderOf(request)).toBe(helper.uid);
    const roommate = await newStudent(campus);
    await roommate.call("saveDevice", { device });
    expect(await storedUser(roommate)).toMatchObject({ pushToken: device.token });
    expect(await storedUser(helper)).toMatchObject({ pushToken: null, helperAvailable: false });
    expect(await holderOf(request)).toBeNull();
  });

  test("signing out switches the light off, cancels the request and removes that device’s token alone", async () => {
    const { helper, device } = await helperWithPhone();
    const request = await askForChat(helper);
    await helper.call("leaveDevice", { token: null });
    expect(await storedRequest(request)).toMatchObject({ state: "cancelled" });
    expect(await storedUser(helper)).toMatchObject({ pushToken: device.token, helperAvailable: false });
    await helper.call("leaveDevice", { token: device.token });
    expect(await storedUser(helper)).toMatchObject({ pushToken: null, pushPlatform: null });
  });
});

describe("the relay adapter", () => {
  test.each([
    [
      "ios",
      (expiresAt) => ({
        platform: 1,
        topic: "edu.example.app",
        priority: "high",
        push_type: "alert",
        sound: "default",
        expiration: Math.ceil(expiresAt / 1000),
      }),
    ],
    [
      "android",
      () => ({
        platform: 2,
        android: {
          priority: "high",
          ttl: expect.stringMatching(/^([45]\d|60)s$/),
          notification: { channel_id: "matches" },
        },
      }),
    ],
  ])("posts a generic alert for %s that expires with the offer", async (platform, ownFields) => {
    const [{ seeker, helper, device }, { posts, askAs }] = await Promise.all([
      helperWithPhone(platform),
      startRelay(),
    ]);
    await askAs(seeker);
    const { id, expiresAt } = (await storedActivity(helper)).offer;
    const notification = {
      tokens: [device.token],
      title: "Someone would like to talk",
      message: "Open Porchlight in the next minute if you’re free.",
      data: { body: { kind: "offer", id, expiresAt } },
      ...ownFields(expiresAt),
    };
    expect(posts).toEqual([
      { method: "POST", url: "/api/push", authorization: "Bearer s3cret", notifications: [notification] },
    ]);
  });

  test("posts nothing for a student with no token, or once an alert has expired", async () => {
    const [{ seeker, helper }, { posts, push }] = await Promise.all([helperWithPhone(), startRelay()]);
    await push.send(seeker.uid, { kind: "matched", id: "a", expiresAt: Date.now() + limits.chatMs });
    await push.send(helper.uid, { kind: "offer", id: "a", expiresAt: Date.now() });
    expect(posts).toEqual([]);
  });

  test.each(["Unregistered", "NotRegistered", "Requested entity was not found."])(
    "forgets a token that is “%s”, and the offer moves on at once",
    async (error) => {
      const [{ seeker, helper }, { askAs }] = await Promise.all([
        helperWithPhone(),
        startRelay(failure(error)),
      ]);
      await askAs(seeker);
      expect(await storedUser(helper)).toMatchObject({ pushToken: null });
      expect(await storedRequest((await storedActivity(seeker)).request)).toMatchObject({ state: "pending" });
    },
  );

  test("keeps a token that replaced the dead one meanwhile", async () => {
    const { seeker, helper } = await helperWithPhone();
    const device = { token: randomUUID(), platform: "ios" };
    const { askAs } = await startRelay(async (response) => {
      await helper.call("saveDevice", { device });
      failure("Unregistered")(response);
    });
    await askAs(seeker);
    expect(await storedUser(helper)).toMatchObject({ pushToken: device.token });
  });

  test.each([
    ["answers 502", (response) => response.writeHead(502).end()],
    ["answers with a web page", (response) => response.end("<html>")],
    ["drops the connection", (response) => response.destroy()],
    ["is refused by the push service", failure("TooManyRequests")],
    ["never answers", () => {}],
  ])("a relay that %s costs neither the match nor the token", async (_, respond) => {
    const [{ seeker, helper, device }, { posts, askAs }] = await Promise.all([
      helperWithPhone(),
      startRelay(respond),
    ]);
    const asking = askAs(seeker);
    const { id } = await helper.until(({ activity }) => activity.offer);
    await helper.call("answerOffer", { requestId: id, accept: true });
    expect(await storedActivity(seeker)).toMatchObject({ chat: { id } });
    expect(await asking).toMatchObject({ refusal: null });
    expect(posts).toHaveLength(1);
    expect(await storedUser(helper)).toMatchObject({ pushToken: device.token });
  });

  test("with no relay, a helper with a token counts only while their app is open", async () => {
    const { seeker, helper } = await helperWithPhone();
    const { askAs, callAs } = serverWith(null);
    await askAs(seeker);
    expect(await storedActivity(helper)).toMatchObject({ offer: null });
    expect(await callAs(helper, "renewLease")).toEqual({ needsLease: true });
    expect(await storedActivity(helper)).toMatchObject({ offer: { topicId: "homesick" } });
  });
});
