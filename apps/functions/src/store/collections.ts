import type { Activity } from "@porchlight/domain/activity";
import type { Chat } from "@porchlight/domain/chat";
import type { ChatRequest, RosterEntry, Tally } from "@porchlight/domain/matching";
import type { ChatLine, Sender } from "@porchlight/domain/message";
import type { AuditEntry, Case, Flag, Report } from "@porchlight/domain/moderation";
import type { HistoryEntry, UserRecord } from "@porchlight/domain/user";
import { memoize } from "es-toolkit";
import type { CollectionReference, FieldValue, Firestore, Timestamp } from "firebase-admin/firestore";

export type StoredMessage = Omit<ChatLine, "id" | "createdAt"> & { createdAt: Timestamp | FieldValue };

/** Written by a sender who cannot reach the check. */
export type HeldMessage = { ownerId: string; body: string; createdAt: Timestamp };

/** `mailboxes/{keyed hash}`: what follows a person from one account to the next. */
export type MailboxClaim = {
  /** The newest account of this mailbox, which may have been deleted. */
  userId: string;
  suspended: boolean;
  warnedAt: number[];
  warningUnread?: boolean;
  /** Its place in a campus's list of warned and suspended students. */
  listing?: { campusId: string; decidedAt: number } | null;
};

type Of<Document> = CollectionReference<Document>;

export type Collections = {
  campuses: CollectionReference;
  topics: CollectionReference;
  keywords: CollectionReference;
  resources: CollectionReference;
  /** `revisions/{collection}`: `id` changes with each write to that collection. */
  revisions: Of<{ id: string }>;

  users: Of<UserRecord>;
  history: (uid: string) => Of<HistoryEntry>;
  activity: Of<Activity>;
  usernames: Of<{ userId: string }>;
  mailboxes: Of<MailboxClaim>;

  roster: Of<RosterEntry>;
  blocks: Of<{ mailboxIds: string[] }>;
  requests: Of<ChatRequest>;
  tallies: Of<Tally>;

  chats: Of<Chat>;
  messages: (chatId: string) => Of<StoredMessage>;
  held: (chatId: string) => Of<HeldMessage>;
  senders: (chatId: string) => Of<Sender>;
  marks: (chatId: string) => CollectionReference;
  archive: (chatId: string) => Of<{ messages: ChatLine[] }>;

  cases: Of<Case>;
  flags: Of<Flag>;
  reports: Of<Report>;
  auditLog: Of<AuditEntry>;
};

export const collectionsOf: (db: Firestore) => Collections = memoize((db: Firestore): Collections => {
  const at = <Document>(...path: string[]): Of<Document> => db.collection(path.join("/")) as Of<Document>;
  return {
    campuses: at("campuses"),
    topics: at("topics"),
    keywords: at("keywords"),
    resources: at("resources"),
    revisions: at("revisions"),

    users: at("users"),
    history: (uid) => at("users", uid, "history"),
    activity: at("activity"),
    usernames: at("usernames"),
    mailboxes: at("mailboxes"),

    roster: at("roster"),
    blocks: at("blocks"),
    requests: at("chatRequests"),
    tallies: at("tallies"),

    chats: at("chats"),
    messages: (chatId) => at("chats", chatId, "messages"),
    held: (chatId) => at("chats", chatId, "held"),
    senders: (chatId) => at("chats", chatId, "senders"),
    marks: (chatId) => at("chats", chatId, "marks"),
    archive: (chatId) => at("chats", chatId, "archive"),

    cases: at("cases"),
    flags: at("flags"),
    reports: at("reports"),
    auditLog: at("auditLog"),
  };
});
