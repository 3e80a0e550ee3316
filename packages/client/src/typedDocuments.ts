import { MalformedDocument, readTypedDocument } from "@porchlight/domain/content/typedDocument";
import type { DocumentSnapshot } from "firebase/firestore";
import type { z } from "zod";
import type { Client } from "./client";
import { fieldsOf } from "./documents";

export type ContentSource = { client: Client; crashReporter: { report(error: unknown): void } };

/** The documents that can be shown. Each of the others is reported. */
export function wellFormed<Schema extends z.ZodObject>(
  { crashReporter }: ContentSource,
  schema: Schema,
  docs: DocumentSnapshot[],
): z.output<Schema>[] {
  return docs.flatMap((doc) => {
    const read = readTypedDocument(schema, doc.ref.path, fieldsOf(doc));
    if (!(read instanceof MalformedDocument)) return [read];
    crashReporter.report(read);
    return [];
  });
}
