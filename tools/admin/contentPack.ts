import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import type { Article, Prompt, Resource, Topic } from "@porchlight/domain/content";
import type { z } from "zod";
import { InputError } from "./inputError";
import { packArticleSchema, packPromptSchema, packResourceSchema, packTopicSchema } from "./packSchemas";
import { parseYaml } from "./parseYaml";

export type ContentPack = { topics: Topic[]; prompts: Prompt[]; resources: Resource[]; articles: Article[] };

type Entry = { place: string; fields: unknown };

function listEntries(file: string, text: string): Entry[] {
  const list = parseYaml(text);
  if (!Array.isArray(list)) throw new InputError('Expected a list, with "- id:" starting each entry.');
  return list.map((fields, index) => ({ place: `${file}, entry ${index + 1}`, fields }));
}

function articleEntries(file: string, text: string): Entry[] {
  const [, head, bodyMarkdown] = /^(---[ \t]*\n.*?)\n---[ \t]*(?:\n|$)(.*)$/s.exec(text.trim()) ?? [];
  const frontMatter = head && parseYaml(head);
  if (typeof frontMatter !== "object") {
    throw new InputError("Start the file with its title and other fields between two lines of ---.");
  }
  return [{ place: file, fields: { id: path.parse(file).name, ...frontMatter, bodyMarkdown } }];
}

function filesIn(folder: string): string[] {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InputError(`${folder} is not a folder.`);
  }
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .map((file) => file.replaceAll(path.sep, "/"))
    .filter((file) => !/(^|\/)(\.|(readme\.md|thumbs\.db|desktop\.ini)$)/i.test(file))
    .filter((file) => statSync(path.join(folder, file)).isFile())
    .sort();
}

/** Reads and checks a folder laid out like content/. One error lists every problem in it. */
export function readContentPack(folder: string): ContentPack {
  const unread = new Set(filesIn(folder));
  if (unread.size === 0) throw new InputError(`${folder} holds no content.`);
  const problems: string[] = [];

  function entriesOf(file: string, split: typeof listEntries): Entry[] {
    unread.delete(file);
    try {
      const text = new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(path.join(folder, file)));
      return split(file, text.replace(/\r\n?/g, "\n"));
    } catch (error) {
      problems.push(`${file}: ${(error as Error).message}`);
      return [];
    }
  }

  function read<Item extends { id: string }>(
    name: RegExp,
    split: typeof listEntries,
    schema: z.ZodType<Item>,
  ): Item[] {
    const items = new Map<string, Item>();
    const files = [...unread].filter((file) => name.test(file));
    for (const { place, fields } of files.flatMap((file) => entriesOf(file, split))) {
      const { data, error } = schema.safeParse(fields, {
        error: ({ input }) =>
          input === undefined || input === null || input === "" ? "Missing." : undefined,
      });
      if (error)
        problems.push(...error.issues.map((issue) => [place, ...issue.path, issue.message].join(": ")));
      else if (items.has(data.id)) problems.push(`${place}: The id "${data.id}" is used twice.`);
      else items.set(data.id, data);
    }
    return [...items.values()];
  }

  const pack = {
    topics: read(/^topics\.ya?ml$/i, listEntries, packTopicSchema).map((topic, order) => ({
      ...topic,
      order,
    })),
    prompts: read(/^prompts\.ya?ml$/i, listEntries, packPromptSchema),
    resources: read(/^resources\.ya?ml$/i, listEntries, packResourceSchema),
    articles: read(/^articles\/.+\.md$/i, articleEntries, packArticleSchema),
  };
  for (const file of unread) {
    problems.push(`${file}: Expected only topics.yaml, prompts.yaml, resources.yaml and articles/*.md.`);
  }
  if (problems.length > 0) throw new InputError(...problems);
  return pack;
}
