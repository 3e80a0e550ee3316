import { randomUUID } from "node:crypto";
import { call } from "@porchlight/client/call";
import { mailSignInLink, signInWithCode } from "@porchlight/client/signIn";
import { deleteApp } from "firebase/app";
import { createUserWithEmailAndPassword, sendSignInLinkToEmail, signInWithEmailLink } from "firebase/auth";
import { expect, onTestFinished, test } from "vitest";
import { connectClient } from "../../dev/connectClient";
import { mailTo, services } from "../support/services";
import { addresses } from "../support/stack";
import { newAddress, newCampus, newStudent } from "../support/students";

const url = "http://127.0.0.1/sign-in";
const about = { avatarId: "owl", gender: "woman", languages: ["en"], topics: ["homesick"] };
const campus = await newCampus();

function newDevice() {
  const client = connectClient(addresses, { name: randomUUID() });
  onTestFinished(() => deleteApp(client.auth.app));
  return client;
}

/** Signs in as a hand-made client would, past the app's own checks of the address. */
async function signedInAs(email) {
  const client = newDevice();
  await sendSignInLinkToEmail(client.auth, email, { url, handleCodeInApp: true });
  await signInWithEmailLink(client.auth, email, (await mailTo(email)).oobLink);
  return client;
}

async function join(client, changes = {}) {
  const [username] = await call(client, "freeUsernames", {});
  await call(client, "createProfile", { ...about, username, ...changes });
}

const refusal = (promise) =>
  promise.then(
    () => null,
    (error) => error.reason,
  );

test("a code signs in its own address, once", async () => {
  const [client, email] = [newDevice(), newAddress(campus)];
  expect(await mailSignInLink(client, ` ${email.toUpperCase()} `, url)).toBe(email);
  const { oobCode } = await mailTo(email);

  expect(await refusal(signInWithCode(client, email, "x".repeat(54)))).toBe("code_wrong");
  expect(await refusal(signInWithCode(client, newAddress(campus), oobCode))).toBe("code_other_address");
  expect(await signInWithCode(client, email, oobCode)).toBe((await services.auth.getUserByEmail(email)).uid);
  expect(await refusal(signInWithCode(newDevice(), email, oobCode))).toBe("code_wrong");
});

test("an unlisted domain, a sub-domain and an inactive campus are refused by the app and the server", async () => {
  const closed = await newCampus({ active: false });
  for (const email of [
    `${randomUUID()}@elsewhere.example`,
    `a@d.${campus.emailDomains[0]}`,
    newAddress(closed),
  ]) {
    await expect(mailSignInLink(newDevice(), email, url)).rejects.toThrow("Your campus isn't on the app yet");
    expect(await refusal(join(await signedInAs(email)))).toBe("campus_unlisted");
  }
});

test("an unverified account can make no call", async () => {
  const client = newDevice();
  await createUserWithEmailAndPassword(client.auth, newAddress(campus), randomUUID());
  expect(await refusal(call(client, "createProfile", { ...about, username: "QuietYak" }))).toBe("signed_out");
});

test("the server alone picks the role, campus and totals, and stores no address", async () => {
  const email = newAddress(campus);
  const client = await signedInAs(email);
  await join(client, { role: "moderator", campusId: "other", helpingSeconds: 999 });

  const { uid, customClaims } = await services.auth.getUserByEmail(email);
  const user = (await services.db.doc(`users/${uid}`).get()).data();
  expect(customClaims).toEqual({ role: "student" });
  expect(user).toMatchObject({ role: "student", campusId: campus.id, helpingSeconds: 0, status: "active" });
  expect(JSON.stringify(user)).not.toContain(email.split("@")[0]);
});

test("a profile needs a listed username and known topics", async () => {
  const client = await signedInAs(newAddress(campus));
  expect(await refusal(join(client, { username: "Room214" }))).toBe("invalid");
  await expect(join(client, { topics: [] })).rejects.toThrow("Pick at least one topic.");
  expect(await refusal(join(client, { topics: ["no-such-topic"] }))).toBe("unknown_topic");
  expect(await refusal(call(client, "constructor", {}))).toBe("invalid");
});

test("of several students who pick one username at once, one gets it", async () => {
  const clients = await Promise.all([1, 2, 3, 4].map(() => signedInAs(newAddress(campus))));
  const [username] = await call(clients[0], "freeUsernames", {});
  const answers = await Promise.all(
    clients.map((client) => refusal(call(client, "createProfile", { ...about, username }))),
  );
  expect(answers.sort()).toEqual([null, "username_taken", "username_taken", "username_taken"]);
});

test("repeating Profile setup changes nothing", async () => {
  const student = await newStudent(campus);
  const before = student.user.username;
  await join(student.client);
  expect((await services.db.doc(`users/${student.uid}`).get()).get("username")).toBe(before);
});

test("a +tag makes no second account", async () => {
  const student = await newStudent(campus);
  expect(await refusal(join(await signedInAs(student.email.replace("@", "+again@"))))).toBe("mailbox_taken");
});
