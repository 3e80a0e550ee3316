import { MalformedDocument, readTypedDocument } from "@porchlight/domain/content/typedDocument";
import type { DocumentSnapshot } from "firebase/firestore/lite";
import type { z } from "zod";
import type { Client } from "./client";

export type ContentSource = { client: Client; crashReporter: { report(error: unknown): void } };

/** The documents that can be shown. Each of the others is reported. */
export function wellFormed<Schema extends z.ZodObject>(
  { crashReporter }: ContentSource,
  schema: Schema,
  docs: DocumentSnapshot[],
): z.output<Schema>[] {
  return docs.flatMap((doc) => {
    const read = readTypedDocument(schema, doc.ref.path, { ...doc.data(), id: doc.id });
    if (!(read instanceof MalformedDocument)) return [read];
    crashReporter.report(read);
    return [];
  });
}
