import type { z } from "zod";
import { nameKey } from "./spelling";

const otherNames = new Map([
  ["author", "authorcredential"],
  ["campus", "campusid"],
  ["credential", "authorcredential"],
]);

/** Names the document and its fields, and never what they hold. */
export class MalformedDocument extends Error {
  constructor(path: string, fields: string[]) {
    super(`Skipped ${path}. Check its ${fields.join(", ")}.`);
    this.name = "MalformedDocument";
  }
}

/** Reads a document that an editor typed, however they spaced or capitalized its field names. */
export function readTypedDocument<Schema extends z.ZodObject>(
  schema: Schema,
  path: string,
  typed: Record<string, unknown>,
): z.output<Schema> | MalformedDocument {
  const byKey = new Map(
    Object.entries(typed).map(([name, value]) => [otherNames.get(nameKey(name)) ?? nameKey(name), value]),
  );
  const parsed = schema.safeParse(
    Object.fromEntries(
      Object.keys(schema.shape).map((field) => [field, typed[field] ?? byKey.get(field.toLowerCase())]),
    ),
  );
  if (parsed.success) return parsed.data;
  return new MalformedDocument(path, [...new Set(parsed.error.issues.map((issue) => String(issue.path[0])))]);
}
