import { error as logError } from "firebase-functions/logger";

/** Logs an error's kind and place. Its message is left out, since it can quote a document. */
export function logFailure(during: string, error: unknown): void {
  const { name, code, stack } = Object(error) as { name?: string; code?: string | number; stack?: string };
  logError(`${during} failed`, { name, code, frames: stack?.match(/^ {4}at .*:\d+\)?$/gm) });
}
