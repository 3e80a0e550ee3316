import { randomUUID } from "node:crypto";
import { findCampus } from "@porchlight/client/campus";
import { limits } from "@porchlight/domain/limits";
import { execa } from "execa";
import { collection, doc, getDocFromServer, getDocsFromServer, query, where } from "firebase/firestore";
import { describe, expect, it, onTestFinished } from "vitest";
import { firebaseOptions } from "../../dev/addresses";
import { emulatorEnvironment } from "../../dev/adminServices";
import { saveCampus } from "../../tools/admin/campus";
import { importContent } from "../../tools/admin/importContent";
import { setRole } from "../../tools/admin/role";
import { services } from "../support/services";
import { addresses } from "../support/stack";
import {
  askForChat,
  newAddress,
  newCampus,
  newHelper,
  newStudent,
  signInAs,
  startChat,
} from "../support/students";

const { db, auth } = services;
const stored = async (path) => (await db.doc(path).get()).data();

function campusInput(id = `campus-${randomUUID()}`) {
  return { id, name: "North College", emailDomains: [`${id}.example`], country: "CA" };
}

describe("saving a campus", () => {
  it("changes only the given fields, and nothing the second time", async () => {
    const input = campusInput();
    expect((await saveCampus(db, input)).outcome).toBe("added");
    expect((await saveCampus(db, input)).outcome).toBe("unchanged");

    const emailDomains = [`mail.${input.id}.example`];
    expect(await saveCampus(db, { id: input.id, emailDomains, active: false })).toMatchObject({
      outcome: "updated",
      droppedDomains: input.emailDomains,
    });
    await saveCampus(db, { id: input.id, contact: "Room 12" });
    expect(await stored(`campuses/${input.id}`)).toEqual({
      name: "North College",
      emailDomains,
      country: "CA",
      contact: "Room 12",
      active: false,
    });
  });

  it("never guesses a new campus's country", async () => {
    await expect(saveCampus(db, { ...campusInput(), country: undefined })).rejects.toThrow("and country");
  });

  it("refuses another campus's domain, though that one is inactive and was typed in capitals", async () => {
    const input = campusInput();
    const other = await newCampus({ active: false, emailDomains: [input.emailDomains[0].toUpperCase()] });
    await expect(saveCampus(db, input)).rejects.toThrow(`already belongs to campus "${other.id}"`);
    expect(await stored(`campuses/${input.id}`)).toBeUndefined();
  });

  it("gives a domain to one of two campuses that ask at once", async () => {
    const first = campusInput();
    const second = { ...campusInput(), emailDomains: first.emailDomains };
    const results = await Promise.allSettled([saveCampus(db, first), saveCampus(db, second)]);
    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });
});

describe("setting a role", () => {
  it("opens the queue, and removing it closes the queue to a token already issued", async () => {
    const campus = await newCampus();
    const { uid, email, client } = await newStudent(campus);
    const readQueue = () =>
      getDocsFromServer(query(collection(client.db, "cases"), where("campusId", "==", campus.id)));

    await setRole(services, ` ${email.replace("@", "+work@").toUpperCase()} `, "moderator");
    await client.auth.currentUser.getIdToken(true);
    expect((await readQueue()).empty).toBe(true);

    await setRole(services, email, "student");
    await expect(readQueue()).rejects.toMatchObject({ code: "permission-denied" });
    expect((await auth.getUser(uid)).customClaims.role).toBe("student");
  });

  it("mends a claim that an interrupted run left behind", async () => {
    const { uid, email } = await newStudent(await newCampus());
    await db.doc(`users/${uid}`).update({ role: "editor" });
    await setRole(services, email, "editor");
    expect((await auth.getUser(uid)).customClaims.role).toBe("editor");
  });

  it("takes a helper out of matching, and the server passes their offer on", async () => {
    const campus = await newCampus();
    const [seeker, first] = await Promise.all([newStudent(campus), newHelper(campus)]);
    const request = await askForChat(seeker);
    await first.until(({ activity }) => activity.offer);
    const second = await newHelper(campus);

    await setRole(services, first.email, "moderator");
    await first.until(({ user, activity }) => !user.helperAvailable && !activity.offer);
    expect((await stored(`roster/${first.uid}`)).keys).toEqual([]);

    const { dueAt } = await stored(`chatRequests/${request.id}`);
    await db.doc(`chatRequests/${request.id}`).update({ dueAt: dueAt - limits.rematchMs });
    expect((await second.until(({ activity }) => activity.offer)).id).toBe(request.id);
  });

  it("cancels a seeker's request", async () => {
    const seeker = await newStudent(await newCampus());
    const request = await askForChat(seeker);
    await setRole(services, seeker.email, "editor");
    expect((await stored(`chatRequests/${request.id}`)).state).toBe("cancelled");
    await expect(askForChat(seeker)).rejects.toMatchObject({ reason: "not_allowed" });
  });

  it("ends a chat as End does, and leaves the helper credited and in matching", async () => {
    const campus = await newCampus();
    const [seeker, helper, next] = await Promise.all([1, 2, 3].map(() => newStudent(campus)));
    await startChat(seeker, helper);

    await setRole(services, seeker.email, "moderator");
    expect((await helper.until(({ activity }) => activity.summary)).ending).toBe("left");
    await helper.until(({ user }) => user.chatsHelped === 1);
    const request = await askForChat(next);
    expect((await helper.until(({ activity }) => activity.offer)).id).toBe(request.id);
  });

  it("leaves a student's light on in a dry run, and when there is no role to remove", async () => {
    const helper = await newHelper(await newCampus());
    await setRole(services, helper.email, "editor", { dryRun: true });
    await setRole(services, helper.email, "student");
    expect((await stored(`users/${helper.uid}`)).helperAvailable).toBe(true);
  });

  it("refuses a bad address, a stranger, an unverified account, one with no profile and a suspended one", async () => {
    const campus = await newCampus();
    const grant = (email) => setRole(services, email, "moderator");
    await expect(grant("the dean")).rejects.toThrow("is not an e-mail address");
    await expect(grant(newAddress(campus))).rejects.toThrow("ask them to sign in");
    for (const emailVerified of [false, true]) {
      const { uid, email } = await auth.createUser({ email: newAddress(campus), emailVerified });
      await expect(grant(email)).rejects.toThrow("ask them to sign in");
      expect((await auth.getUser(uid)).customClaims).toBeUndefined();
    }

    const { uid, email } = await newStudent(campus);
    await db.doc(`users/${uid}`).update({ status: "suspended" });
    await expect(grant(email)).rejects.toThrow("is suspended");
    expect((await stored(`users/${uid}`)).role).toBe("student");
  });
});

describe("importing content", () => {
  /** Articles under fresh ids, removed afterwards since every test shares the collection. */
  function newArticles(count) {
    const ids = Array.from({ length: count }, () => randomUUID());
    const paths = ids.map((id) => `articles/${id}`);
    onTestFinished(() => Promise.all(paths.map((path) => db.doc(path).delete())));
    const article = {
      category: "Sleep",
      summary: null,
      topics: ["sleep"],
      bodyMarkdown: "Rest.",
      publishedAt: 0,
    };
    return {
      paths,
      titled: (title) => ({
        topics: [],
        prompts: [],
        resources: [],
        articles: ids.map((id) => ({ ...article, id, title })),
      }),
      titles: () => Promise.all(paths.map(async (path) => (await stored(path))?.title)),
    };
  }

  it("writes what a student can read, and nothing the second time", async () => {
    const { paths, titled } = newArticles(1);
    expect((await importContent(db, titled("First"))).added).toEqual(paths);
    const { client } = await newStudent(await newCampus());
    expect((await getDocFromServer(doc(client.db, paths[0]))).get("title")).toBe("First");
    expect((await importContent(db, titled("First"))).unchanged).toEqual(paths);
  });

  it("updates its own documents, and undoes an editor's work only where asked", async () => {
    const { paths, titled, titles } = newArticles(4);
    const [untouched, edited, deleted, editorsOwn] = paths;
    await db.doc(editorsOwn).set({ title: "Own" });
    await importContent(db, titled("First"));
    await db.doc(edited).update({ title: "Edited" });
    await db.doc(deleted).delete();

    expect(await importContent(db, titled("Second"))).toMatchObject({
      updated: [untouched],
      edited: [edited, editorsOwn],
      deleted: [deleted],
    });
    expect(await titles()).toEqual(["Second", "Edited", undefined, "Own"]);

    const overwrite = [edited, deleted];
    expect((await importContent(db, titled("Second"), { overwrite })).overwritten).toEqual(overwrite);
    await importContent(db, titled("Third"));
    expect(await titles()).toEqual(["Third", "Third", "Third", "Own"]);
  });

  it("writes nothing on a dry run, or when anything in the pack points nowhere", async () => {
    const { paths, titled, titles } = newArticles(2);
    const pack = titled("First");
    expect((await importContent(db, pack, { dryRun: true })).added).toEqual(paths);

    await expect(importContent(db, pack, { overwrite: ["typo"] })).rejects.toThrow('Cannot overwrite "typo"');
    await expect(
      importContent(db, { ...pack, resources: [{ id: "desk", campusId: "nowhere" }] }),
    ).rejects.toThrow('resources/desk: No campus has the id "nowhere"');
    pack.articles[1].topics = ["slep"];
    await expect(importContent(db, pack)).rejects.toThrow(`${paths[1]}: No topic has the id "slep"`);
    expect(await titles()).toEqual([undefined, undefined]);
  });
});

describe("npm run admin", () => {
  const npm = (...args) =>
    execa("npm", ["run", "--silent", "admin", ...args], {
      env: emulatorEnvironment(addresses),
      reject: false,
    });
  const onEmulators = ["--", "--project", firebaseOptions.projectId];
  const admin = (...args) => npm(...onEmulators, ...args);

  it("brings a campus online and closes it again, naming where it works", { timeout: 120_000 }, async () => {
    const { id } = campusInput();
    const email = `dean@${id}.example`;
    const save = ["campus", "save", id, "--name", "North", "--domains", `@${id}.Example`, "--country", "uk"];

    expect((await npm("--dry-run", ...onEmulators, ...save)).stdout).toContain("nothing was written");
    expect((await admin(...save)).stdout).toMatch(/^Emulators of demo-porchlight .*\nCampus added/);

    const dean = await signInAs(email);
    expect((await admin("role", "grant", email, "Moderator")).stdout).toContain("student -> moderator");
    expect((await admin("role", "list")).stdout).toContain(`${id}  moderator  ${email}`);

    await admin("campus", "save", id, "--inactive");
    expect(await findCampus(dean.client, `${id}.example`)).toBeNull();
  });

  it("finds the starter pack already imported by the seed", async () => {
    expect((await admin("content", "import")).stdout).toMatch(
      /0 added, 0 updated, 0 overwritten, [1-9]\d+ unchanged/,
    );
  });

  it("fails, and says why, when no project is named", async () => {
    expect(await npm("content", "import")).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/Name the project.*\nNothing was written/),
    });
  });
});
