import { limits, MINUTE_MS } from "./limits";

const longestChat = (limits.chatMs + limits.extensions * limits.extensionMs) / MINUTE_MS;

/** Every "no", in the words that the student reads. */
export const refusalText = {
  invalid: "That didn’t look right. Check it and try again.",
  signed_out: "You’re signed out. Sign in and try again.",
  no_profile: "Finish setting up your profile first.",
  not_allowed: "Your account can’t do that.",
  suspended: "Chats are paused for your account. Content and Resources are still here for you.",

  bad_address: "That doesn’t look like an e-mail address. Check it and try again.",
  campus_unlisted: "Your campus isn't on the app yet",
  no_code: "We couldn’t find a code in that. Paste the whole link or code from the e-mail.",
  code_wrong: "That code is wrong or has been used. Check the newest e-mail, or send a new one.",
  code_expired: "That code has expired. Send a new one.",
  code_other_address: "That code was sent to a different address. Check the address, or send a new code.",
  sign_in_quota: "We can’t take more sign-ins right now. Try again in a little while.",
  username_taken: "Someone already has that username. Pick another one.",
  mailbox_taken: "This mailbox already has an account. Sign in with the address you first used.",

  already_waiting: "You already have a request open.",
  already_chatting: "You’re already in a chat.",
  request_rate: `You’ve made ${limits.requestsPerHour} requests in the last hour, which is the limit. Try again a little later.`,
  unknown_topic: "That topic is no longer on the list. Pick another one.",
  note_toxic: "This note has words that could hurt the person reading it. Reword it, or leave it out.",
  note_too_long: `A note can be up to ${limits.noteLength} characters.`,
  offer_gone: "This request is no longer waiting. Thank you for being there.",

  chat_over: "This chat has ended.",
  extend_gone: "That ask for more time has run out. You can ask again.",
  extend_limit: `You’ve added time twice already. A chat can last up to ${longestChat} minutes.`,
  message_toxic: "This wasn’t sent, because it has words that could hurt the person you’re talking to.",
  message_too_long: `A message can be up to ${limits.messageLength.toLocaleString("en-US")} characters.`,
  message_rate: `That’s over ${limits.messageBurst} messages at once. Wait a second, then try again.`,

  already_reported: "You’ve already reported this chat, and a moderator has that report.",
  case_changed: "Another moderator acted, or something new came in. Nothing was done, so look it over again.",
  case_settled: "That no longer applies to this item.",
  own_case: "You were in this chat, so another moderator has to decide.",
  account_gone: "This student has deleted their account, so that can’t reach them.",
  resource_gone: "Another moderator has removed this resource.",
} as const;

export type RefusalReason = keyof typeof refusalText;

/** A permanent answer, fit to show as it is. Any other error is worth a retry. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string = refusalText[reason]) {
    super(message);
    this.name = "Refusal";
    this.reason = reason;
  }
}

/** What to tell the student about any failed action. */
export function explain(error: unknown): string {
  return error instanceof Refusal
    ? error.message
    : "We couldn’t reach Porchlight. Check your connection and try again.";
}
