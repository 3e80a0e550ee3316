import type { CallName, CallResult, CheckedInput } from "@porchlight/domain/calls";
import type { Services } from "./services";

/** Someone whose address is verified. Their role and status are read from Firestore, never from the token. */
export type Caller = { uid: string; email: string };

export type Handler<Name extends CallName> = (
  services: Services,
  caller: Caller,
  input: CheckedInput<Name>,
) => Promise<CallResult<Name>>;

export type Handlers<Names extends CallName> = { [Name in Names]: Handler<Name> };
