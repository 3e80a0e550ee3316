import { setArticleSaved } from "@porchlight/client/account";
import { articleQuery, libraryQuery, rereadLibrary } from "@porchlight/client/articles";
import { resourcesQuery } from "@porchlight/client/content";
import { DAY_MS } from "@porchlight/domain/limits";
import { QueryClient } from "@tanstack/react-query";
import { setLogLevel } from "firebase/firestore/lite";
import { afterEach, expect, test } from "vitest";
import { idsOf, typedArticle } from "../support/articles";
import { publish, unpublishAll } from "../support/editor";
import { services } from "../support/services";
import { newCampus, newStudent } from "../support/students";

// The SDK logs each denied read, and some here are meant to be.
setLogLevel("silent");
afterEach(unpublishAll);

const campus = await newCampus();
const student = await newStudent(campus);

function newDevice() {
  const reports = [];
  const source = {
    client: student.client,
    crashReporter: { report: (error) => reports.push(error.message) },
  };
  const cache = new QueryClient();
  const options = { ...libraryQuery(source), staleTime: 0 };
  const titles = () =>
    Object.fromEntries(cache.getQueryData(options.queryKey).articles.map(({ id, title }) => [id, title]));
  return { source, cache, reports, titles, sync: () => cache.fetchQuery(options).then(titles) };
}

test.each([-400, 400])("a clock that is %i days out gets what is published and no more", async (days) => {
  await publish({
    "articles/out": typedArticle({ publishedAt: new Date(Date.now() - 5000) }),
    "articles/scheduled": typedArticle({ publishedAt: new Date(Date.now() + DAY_MS) }),
  });
  student.client.clock.set(Date.now() + days * DAY_MS);
  const titles = await newDevice().sync();
  expect(titles).toHaveProperty("out");
  expect(titles).not.toHaveProperty("scheduled");
});

test("a later sync reads only new articles, until a week has passed or the student refreshes", async () => {
  await publish({
    "articles/old": typedArticle({ title: "First" }),
    "articles/bad": typedArticle({ title: 7 }),
  });
  const { source, cache, reports, titles, sync } = newDevice();
  expect(await sync()).not.toHaveProperty("bad");

  await publish({
    "articles/old": typedArticle({ title: "Second" }),
    "articles/new": typedArticle({ publishedAt: new Date() }),
  });
  await expect.poll(sync, { interval: 500 }).toHaveProperty("new");
  expect(titles().old).toBe("First");
  expect(reports).toEqual(["Skipped articles/bad. Check its title."]);

  await rereadLibrary(source, cache);
  expect(titles().old).toBe("Second");

  await publish({ "articles/old": typedArticle({ title: "Third" }) });
  cache.setQueryData(libraryQuery(source).queryKey, (library) => ({
    ...library,
    readInFullAt: library.readInFullAt - 8 * DAY_MS,
  }));
  expect((await sync()).old).toBe("Third");
});

test("a sync notices an article that was backdated or deleted", async () => {
  const { sync } = newDevice();
  await sync();
  await publish({ "articles/backdated": typedArticle() });
  expect(await sync()).toHaveProperty("backdated");
  await unpublishAll();
  expect(await sync()).not.toHaveProperty("backdated");
});

test("opening an article corrects or withdraws the stored copy", async () => {
  await publish({ "articles/edited": typedArticle(), "articles/pulled": typedArticle() });
  const { source, cache, titles, sync } = newDevice();
  await sync();
  await publish({
    "articles/edited": typedArticle({ title: "Corrected" }),
    "articles/pulled": typedArticle({ publishedAt: new Date(Date.now() + DAY_MS) }),
  });
  const open = (id) => cache.fetchQuery(articleQuery(source, id));

  await open("edited");
  for (const id of ["pulled", "never-written", "a/b", ".."]) expect(await open(id)).toBeNull();
  expect(titles().edited).toBe("Corrected");
  expect(titles()).not.toHaveProperty("pulled");
});

test("a resource typed with no campus is shared, and one with a misspelled field is not", async () => {
  const fields = { name: "Line", kind: "other", pinned: false };
  await publish({
    "resources/no-campus": fields,
    "resources/blank": { ...fields, campusId: "" },
    "resources/theirs": { ...fields, campusID: "south " },
  });
  const { source, cache } = newDevice();
  const shown = () => cache.fetchQuery({ ...resourcesQuery(source, campus.id), staleTime: 0 }).then(idsOf);

  await expect.poll(shown, { interval: 500 }).toEqual(expect.arrayContaining(["no-campus", "blank"]));
  await expect
    .poll(async () => (await services.db.doc("resources/theirs").get()).get("campusId"))
    .toBe("south");
  expect(await shown()).not.toContain("theirs");
});

test("saved articles outlive the server's own writes, and go with the account", async () => {
  const reader = await newStudent(campus);
  await setArticleSaved(reader.client, reader.uid, "the-roommate-talk", true);
  await reader.call("setAvailability", { available: true });
  const stored = async () => (await services.db.doc(`users/${reader.uid}`).get()).get("savedArticles");
  expect(await stored()).toEqual(["the-roommate-talk"]);

  await reader.call("deleteAccount", {});
  expect(await stored()).toBeUndefined();
});
