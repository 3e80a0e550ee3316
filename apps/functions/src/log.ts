import { error as logError } from "firebase-functions/logger";

/** Logs the name, code and stack frames of `error`. Its message is omitted, since it can quote a document. */
export function logFailure(operation: string, error: unknown): void {
  if (!(error instanceof Error)) return logError(`${operation} failed`, { name: typeof error });
  // The stack starts with the message, whose lines can resemble frames.
  const frames = error.stack?.replace(error.message, "").match(/^ {4}at .*:\d+\)?$/gm);
  const code = "code" in error ? error.code : undefined;
  logError(`${operation} failed`, { name: error.name, code, frames });
}
