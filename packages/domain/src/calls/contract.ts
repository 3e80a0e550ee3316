import type { z } from "zod";
import type { Crisis } from "../activity";
import type { RefusalReason } from "../refusal";

/** `result` is never set: it only carries the type. */
type Contract<Input, Result> = { input: Input; result?: [Result] };

/** Declares a call: `takes(schema).gives<Result>()`. */
export function takes<Input extends z.ZodType>(
  input: Input,
): { gives: <Result = void>() => Contract<Input, Result> } {
  return { gives: () => ({ input }) };
}

/** The answer to screened text. A refusal is a value here, since refused words may still need a safety card. */
export type Screened = { refusal: RefusalReason | null; crisis: Crisis };

/** Over-long text is still screened for crisis words, up to this size. */
export const SCREENED_AT_MOST = 20_000;
