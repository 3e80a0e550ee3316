import { type CallAnswer, type CallName, calls, type CheckedInput } from "@porchlight/domain/calls";
import { Refusal, refusalText } from "@porchlight/domain/refusal";
import { type CallableRequest, HttpsError } from "firebase-functions/https";
import { withErrands } from "./errands";
import type { Handlers } from "./handler";
import { logFailure } from "./log";
import type { Services } from "./services";

type Incoming = Pick<CallableRequest<{ name?: unknown; input?: unknown } | null>, "auth" | "data">;

async function route<Name extends CallName>(
  services: Services,
  handlers: Handlers<Name>,
  { auth, data }: Incoming,
): Promise<CallAnswer<Name>> {
  // Anyone can make an unverified account for any address.
  if (!auth?.token.email_verified || !auth.token.email) throw new Refusal("signed_out");
  const caller = { uid: auth.uid, email: auth.token.email };

  if (typeof data?.name !== "string" || !Object.hasOwn(handlers, data.name)) throw new Refusal("invalid");
  const name = data.name as Name;
  const input = calls[name].input.safeParse(data.input, { error: () => refusalText.invalid });
  if (!input.success) throw new Refusal("invalid", input.error.issues[0]?.message);

  const result = await withErrands(services, (scoped) =>
    handlers[name](scoped, caller, input.data as CheckedInput<Name>),
  );
  return { result, now: Date.now() };
}

/** Checks the caller and the input of a named call, runs it, and words its refusal. */
export async function answerCall<Name extends CallName>(
  services: Services,
  handlers: Handlers<Name>,
  request: Incoming,
): Promise<CallAnswer<Name>> {
  try {
    return await route(services, handlers, request);
  } catch (error) {
    if (error instanceof Refusal)
      throw new HttpsError("failed-precondition", error.reason, {
        reason: error.reason,
        text: error.message,
      });
    logFailure("call", error);
    throw new HttpsError("unavailable", "Try again.");
  }
}
