import { keywordSchema, type Keyword } from "@porchlight/domain/safety/keyword";
import { z } from "zod";

const messageSchema = z.object({ text: z.string() });

function parseJson(source: string): unknown {
  try {
    return JSON.parse(source.trim());
  } catch {
    return undefined;
  }
}

/** The text of one line of input, if the line is a JSON object that has one. */
export function parseMessage(line: string): string | undefined {
  return messageSchema.safeParse(parseJson(line)).data?.text;
}

function documentsOf(source: string): { place: string; document: unknown }[] {
  const whole = source.trimStart().startsWith("[") ? JSON.parse(source.trim()) : parseJson(source);
  if (whole !== undefined)
    return [whole].flat().map((document, at) => ({ place: `entry ${at + 1}`, document }));
  return source
    .split(/\r\n?|\n/)
    .flatMap((line, at) => (line.trim() ? { place: `line ${at + 1}`, document: parseJson(line) } : []));
}

/** Reads keyword documents from a JSON array or JSON Lines, skipping the malformed ones as the server does. */
export function parseKeywords(source: string): { keywords: Keyword[]; skipped: string[] } {
  const keywords: Keyword[] = [];
  const skipped: string[] = [];
  for (const { place, document } of documentsOf(source)) {
    const { data, error } = keywordSchema.safeParse(document);
    if (data) keywords.push(data);
    else {
      const causes = error.issues.map(({ path, message }) =>
        path.length > 0 ? `${path.join(".")}: ${message}` : "not a JSON object",
      );
      skipped.push(`${place}: ${causes.join("; ")}`);
    }
  }
  return { keywords, skipped };
}
