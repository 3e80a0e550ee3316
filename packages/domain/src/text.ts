import { z } from "zod";

/** Text as it is stored: one kind of line end and no outer space. */
export function tidyText(text: string): string {
  return text.replace(/\r\n?/g, "\n").trim();
}

export function tidyLine(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Code points, which is how the counters, the server and the rules all count. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

export function bytesOf(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Any document id that an editor could type in the console. */
export const documentIdSchema = z.string().regex(/^(?!\.\.?$|__.*__$)[^/]{1,200}$/);

/** An id that a device makes, so that repeating a call changes nothing. */
export const attemptIdSchema = z.string().regex(/^[A-Za-z0-9-]{8,64}$/);
