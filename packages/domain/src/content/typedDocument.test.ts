import fc from "fast-check";
import { expect, test } from "vitest";
import { articleSchema, promptSchema, resourceSchema, topicSchema } from "../content";
import { limits } from "../limits";
import { MalformedDocument, readTypedDocument } from "./typedDocument";

const article = {
  id: "a",
  title: "Rest",
  category: "Sleep",
  bodyMarkdown: "Text.",
  publishedAt: { toMillis: () => 5 },
};
const resource = { id: "r", name: "Clinic", kind: "health" };
const readArticle = (changes) => readTypedDocument(articleSchema, "articles/a", { ...article, ...changes });
const readResource = (changes) =>
  readTypedDocument(resourceSchema, "resources/r", { ...resource, ...changes });

test("an article needs only a title, category, body and time", () => {
  expect(readArticle({})).toEqual({ ...article, publishedAt: 5, summary: null, topics: [] });
});

test.each([
  [{ topics: " sleep, money,, " }, { topics: ["sleep", "money"] }],
  [
    { topics: null, summary: " " },
    { topics: [], summary: null },
  ],
  [{ title: undefined, " Title": " Rest\u00a0 well " }, { title: "Rest well" }],
  [{ bodyMarkdown: "One\r\n\r\nTwo" }, { bodyMarkdown: "One\n\nTwo" }],
  [{ bodyMarkdown: String.raw`One\n\nTwo` }, { bodyMarkdown: "One\n\nTwo" }],
  [{ bodyMarkdown: "Open\nC:\\notes" }, { bodyMarkdown: "Open\nC:\\notes" }],
])("an article typed with %j", (typed, read) => expect(readArticle(typed)).toMatchObject(read));

test.each([
  [{}, { campusId: null, country: null, phone: null, pinned: false }],
  [
    { kind: " Emergency", pinned: "TRUE " },
    { kind: "emergency", pinned: true },
  ],
  [
    { pinned: "false", country: "" },
    { pinned: false, country: null },
  ],
  [
    { country: "uk ", campusID: "north " },
    { country: "GB", campusId: "north" },
  ],
])("a resource typed with %j", (typed, read) => expect(readResource(typed)).toMatchObject(read));

test.each(["authorCredential", "author credential", "author_credential", "author", "Credential"])(
  "a prompt's credential is found under %j",
  (field) => {
    const typed = { id: "p", kind: "Suggested reply", text: "Go on.", [field]: "Peer trainer" };
    expect(readTypedDocument(promptSchema, "prompts/p", typed)).toEqual({
      id: "p",
      topicId: null,
      kind: "suggested_reply",
      text: "Go on.",
      authorCredential: "Peer trainer",
    });
  },
);

test("a body is measured in bytes", () => {
  const longest = "é".repeat(limits.articleBodyBytes / 2);
  expect(readArticle({ bodyMarkdown: longest }).bodyMarkdown).toBe(longest);
  expect(readArticle({ bodyMarkdown: `${longest}.` })).toBeInstanceOf(MalformedDocument);
});

test("a report names the document and fields, and not what they hold", () => {
  // Stored as a number, a phone has lost any 0 in front.
  expect(readResource({ kind: "private words", phone: 2079460000 }).message).toBe(
    "Skipped resources/r. Check its kind, phone.",
  );
});

test("no document throws, and what is read survives being stored", () => {
  for (const [schema, base] of [
    [articleSchema, article],
    [resourceSchema, resource],
    [topicSchema, { id: "t", label: "T" }],
  ]) {
    const typed = fc.dictionary(
      fc.oneof(fc.constantFrom(...Object.keys(schema.shape)), fc.string()),
      fc.anything(),
      { maxKeys: 3 },
    );
    fc.assert(
      fc.property(typed, (changes) => {
        const read = readTypedDocument(schema, "a/b", { ...base, ...changes });
        if (!(read instanceof MalformedDocument))
          expect(schema.safeParse(JSON.parse(JSON.stringify(read))).error).toBeUndefined();
      }),
      { seed: 6, numRuns: 500 },
    );
  }
});
