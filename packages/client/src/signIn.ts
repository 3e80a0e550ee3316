import { type Mailbox, parseMailbox } from "@porchlight/domain/mailbox";
import { Refusal, type RefusalReason } from "@porchlight/domain/refusal";
import { findSignInCode } from "@porchlight/domain/signInCode";
import { FirebaseError } from "firebase/app";
import {
  type ActionCodeSettings,
  onAuthStateChanged,
  sendSignInLinkToEmail,
  signInWithEmailLink,
  signOut,
} from "firebase/auth";
import { findCampus } from "./campus";
import type { Client } from "./client";

const refusals: Record<string, RefusalReason> = {
  "auth/invalid-action-code": "code_wrong",
  "auth/expired-action-code": "code_expired",
  "auth/invalid-email": "code_other_address",
  "auth/quota-exceeded": "sign_in_quota",
  "auth/too-many-requests": "sign_in_quota",
  "auth/user-disabled": "not_allowed",
};

function rethrow(error: unknown): never {
  const reason = error instanceof FirebaseError ? refusals[error.code] : undefined;
  throw reason ? new Refusal(reason) : error;
}

function mailboxOf(typed: string): Mailbox {
  const mailbox = parseMailbox(typed);
  if (!mailbox) throw new Refusal("bad_address");
  return mailbox;
}

/** The phone app that asks for a link. Only a link that names it opens in it. */
export type PhoneApp = Pick<ActionCodeSettings, "iOS" | "android">;

/** Mails a sign-in link that leads to `url`, and returns the address that it went to. */
export async function mailSignInLink(
  client: Client,
  typedAddress: string,
  url: string,
  phoneApp?: PhoneApp,
): Promise<string> {
  const { address, domain } = mailboxOf(typedAddress);
  if (!(await findCampus(client, domain))) throw new Refusal("campus_unlisted");
  await sendSignInLinkToEmail(client.auth, address, { url, handleCodeInApp: true, ...phoneApp }).catch(
    rethrow,
  );
  return address;
}

/** Signs in with a code or link, however it was pasted, and returns the uid. */
export async function signInWithCode(client: Client, typedAddress: string, pasted: string): Promise<string> {
  const { address } = mailboxOf(typedAddress);
  const oobCode = findSignInCode(pasted);
  if (!oobCode) throw new Refusal("no_code");
  const link = `porchlight://sign-in?${new URLSearchParams({ apiKey: client.auth.config.apiKey, mode: "signIn", oobCode })}`;
  const { user } = await signInWithEmailLink(client.auth, address, link).catch(rethrow);
  return user.uid;
}

export function watchSignIn(client: Client, onChange: (uid: string | null) => void): () => void {
  return onAuthStateChanged(client.auth, (user) => onChange(user?.uid ?? null));
}

export function endSignIn(client: Client): Promise<void> {
  return signOut(client.auth);
}
