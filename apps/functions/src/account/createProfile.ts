import { createHmac } from "node:crypto";
import { blankActivity } from "@porchlight/domain/activity";
import { parseMailbox } from "@porchlight/domain/mailbox";
import { Refusal } from "@porchlight/domain/refusal";
import { suggestUsernames } from "@porchlight/domain/username";
import { uniq } from "es-toolkit";
import { commit } from "../commit";
import type { Handler } from "../handler";
import { blankRosterEntry } from "../matching/roster";
import { statusOf } from "../moderation/standing";
import { collectionsOf } from "../store/collections";

const SHOWN = 6;

export const freeUsernames: Handler<"freeUsernames"> = async ({ db }) => {
  const { usernames } = collectionsOf(db);
  let free: string[] = [];
  for (let drawn = SHOWN * 2; free.length < SHOWN && drawn < 1000; drawn *= 4) {
    const claims = await db.getAll(...suggestUsernames(drawn).map((name) => usernames.doc(name)));
    free = claims.filter((claim) => !claim.exists).map((claim) => claim.id);
  }
  return free.slice(0, SHOWN);
};

export const createProfile: Handler<"createProfile"> = async (services, { uid, email }, profile) => {
  const store = collectionsOf(services.db);
  const mailbox = parseMailbox(email);
  if (!mailbox) throw new Refusal("bad_address");
  const listed = await store.campuses
    .where("emailDomains", "array-contains", mailbox.domain)
    .where("active", "==", true)
    .limit(1)
    .get();
  const campusId = listed.docs[0]?.id;
  if (!campusId) throw new Refusal("campus_unlisted");
  const mailboxId = createHmac("sha256", services.mailboxSecret()).update(mailbox.address).digest("hex");

  const role = await commit(services, async (change) => {
    const [existing, nameClaim, earlier, ...topics] = await change.read(
      store.users.doc(uid),
      store.usernames.doc(profile.username),
      store.mailboxes.doc(mailboxId),
      ...profile.topics.map((id) => store.topics.doc(id)),
    );
    if (existing?.status === "deleted") throw new Refusal("signed_out");
    if (existing) return existing.role;
    if (nameClaim) throw new Refusal("username_taken");
    if (topics.includes(undefined)) throw new Refusal("unknown_topic");
    if (earlier) {
      const [owner] = await change.read(store.users.doc(earlier.userId));
      if (owner && owner.status !== "deleted") throw new Refusal("mailbox_taken");
    }

    const record = change.put(store.mailboxes.doc(mailboxId), {
      suspended: false,
      warnedAt: [],
      ...earlier,
      userId: uid,
    });
    change.put(store.usernames.doc(profile.username), { userId: uid });
    change.put(store.activity.doc(uid), {
      ...blankActivity(),
      barred: record.suspended,
      notices: record.warningUnread ? ["warning"] : [],
    });
    change.put(store.roster.doc(uid), blankRosterEntry());
    change.put(store.users.doc(uid), {
      ...profile,
      languages: uniq(profile.languages),
      topics: uniq(profile.topics),
      authId: uid,
      campusId,
      mailboxId,
      role: "student",
      status: statusOf(record),
      prefSameGender: false,
      prefSameLanguage: false,
      helperAvailable: false,
      primerRead: false,
      lightOffReason: null,
      pushToken: null,
      pushPlatform: null,
      helpingSeconds: 0,
      chatsHelped: 0,
      createdAt: change.now,
    });
    return "student";
  });
  await services.auth.setCustomUserClaims(uid, { role });
};
