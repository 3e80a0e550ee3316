import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import type { Services } from "@porchlight/functions/services";
import matter from "gray-matter";
import { parse } from "yaml";
import { fromRoot } from "../stack/settings";

const read = (file: string): Promise<string> => readFile(fromRoot("content", file), "utf8");

export async function seedContent({ db }: Services): Promise<void> {
  const batch = db.batch();
  for (const name of ["topics", "prompts", "resources"]) {
    const rows: { id: string }[] = parse(await read(`${name}.yaml`));
    rows.forEach(({ id, ...fields }, order) => {
      const extra = { topics: { order }, resources: { campusId: null } }[name];
      batch.set(db.doc(`${name}/${id}`), { ...fields, ...extra });
    });
  }
  for (const file of await readdir(fromRoot("content/articles"))) {
    const { data, content } = matter(await read(`articles/${file}`));
    batch.set(db.doc(`articles/${path.basename(file, ".md")}`), { ...data, bodyMarkdown: content.trim() });
  }
  await batch.commit();
}
