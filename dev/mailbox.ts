import type { Client } from "@porchlight/client/client";
import { mailSignInLink, signInWithCode } from "@porchlight/client/signIn";
import { type Addresses, firebaseOptions, urlOf } from "./addresses";
import { fetchJson } from "./fetchJson";

export type SignInMail = { email: string; oobCode: string; oobLink: string };

/** The unused sign-in mails that the Auth emulator would have sent, newest first. */
export async function readMailbox(addresses: Addresses): Promise<SignInMail[]> {
  const url = `${urlOf(addresses, "auth")}/emulator/v1/projects/${firebaseOptions.projectId}/oobCodes`;
  return (await fetchJson<{ oobCodes: SignInMail[] }>(url)).oobCodes.reverse();
}

export async function newestMailTo(addresses: Addresses, email: string): Promise<SignInMail> {
  const mail = (await readMailbox(addresses)).find((each) => each.email === email);
  if (!mail) throw new Error(`No sign-in mail was sent to ${email}.`);
  return mail;
}

/** Signs in as a student does: asks for the mail, reads it and enters its code. Returns the uid. */
export async function signInByMail(client: Client, addresses: Addresses, email: string): Promise<string> {
  const sentTo = await mailSignInLink(client, email, `${urlOf(addresses, "app")}/sign-in`);
  return signInWithCode(client, sentTo, (await newestMailTo(addresses, sentTo)).oobCode);
}
