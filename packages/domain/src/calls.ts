import type { z } from "zod";
import { accountCalls } from "./calls/account";
import { chatCalls, sendCalls } from "./calls/chat";
import { matchingCalls } from "./calls/matching";
import { moderationCalls } from "./calls/moderation";

export const calls = {
  ...accountCalls,
  ...matchingCalls,
  ...chatCalls,
  ...moderationCalls,
  ...sendCalls,
};

type Calls = typeof calls;
export type CallName = keyof Calls;
export type SendCallName = keyof typeof sendCalls;
export type CallInput<Name extends CallName> = z.input<Calls[Name]["input"]>;
export type CheckedInput<Name extends CallName> = z.output<Calls[Name]["input"]>;
export type CallResult<Name extends CallName> = NonNullable<Calls[Name]["result"]>[0];

/** Every answer carries the server's time, by which devices correct their clocks. */
export type CallAnswer<Name extends CallName> = { result: CallResult<Name>; now: number };
