import type { Seated } from "@porchlight/domain/activity";
import { limits, SECOND_MS } from "@porchlight/domain/limits";
import { type Mark, markSchema, peerStatus } from "@porchlight/domain/message";
import {
  doc,
  type FirestoreError,
  getDocFromServer,
  onSnapshot,
  serverTimestamp,
  setDoc,
} from "firebase/firestore";
import { markCheckDown } from "./outagePath";
import type { ChatContext } from "./state";

/** Under half of the time that counts as gone, so that one late beat is forgiven. */
const BEAT_MS = limits.peerGoneMs / 2 - 5 * SECOND_MS;
const TYPING_PAUSE_MS = 5 * SECOND_MS;
const TYPING_RENEWAL_MS = limits.typingMarkMs - 5 * SECOND_MS;
const OUTAGE_RENEWAL_MS = limits.outageMarkMs / 3;
/** How long an app that has just woken or reconnected takes to hear what it missed. */
const CATCH_UP_MS = 5 * SECOND_MS;

type Events = { onPeerOutage: () => void; onChange: () => void };

export type Presence = {
  chatId: string;
  /** Brings both marks up to date with the clock. `leftAt` is set once this device has left. */
  tick: (chat: Seated, leftAt: number | undefined) => void;
  typed: (hasText: boolean) => void;
  markOutage: () => void;
  peerSeesOutage: () => boolean;
  /** The rules refused the last mark, so the chat is over by the server's clock. */
  shutOut: () => boolean;
  close: () => void;
};

/** Writes this seat's mark and follows the peer's. A message counts as a sign of life and ends typing, at no cost. */
export function openPresence({ client, get, set }: ChatContext, seated: Seated, events: Events): Presence {
  const { clock, db } = client;
  const ownRef = doc(db, "chats", seated.id, "marks", seated.seat);
  const own = { seenAt: 0, typingAt: 0, typingAckedAt: 0, checkDownAt: 0, saidGone: false, shutOut: false };
  const keys = { at: 0, hasText: false };
  let peer: Mark | null | undefined;
  let tickedAt = Date.now();
  let caughtUpAt = 0;

  const unwatch = onSnapshot(
    doc(db, "chats", seated.id, "marks", seated.peer.seat),
    { includeMetadataChanges: true },
    (snapshot) => {
      const before = peer?.checkDownAt;
      peer = markSchema.safeParse(snapshot.data()).data ?? null;
      set({ connected: !snapshot.metadata.fromCache });
      if (peer?.checkDownAt && peer.checkDownAt !== before) events.onPeerOutage();
      events.onChange();
    },
    // Only a chat that is over refuses this, and the student's activity says so.
    () => {},
  );

  async function write(fields: object): Promise<boolean> {
    own.seenAt = clock.now();
    const failure = await setDoc(ownRef, { seenAt: serverTimestamp(), ...fields }, { merge: true }).catch(
      (error: FirestoreError) => error,
    );
    own.shutOut = failure?.code === "permission-denied";
    return !failure;
  }

  /** In an outage no call tells the time, but the stamp on a mark does. */
  async function beat(): Promise<void> {
    if (!(await write({})) || clock.isSet()) return;
    const writtenAt = Date.now();
    const stamp = await getDocFromServer(ownRef).then(
      (snapshot) => markSchema.safeParse(snapshot.data()).data?.seenAt,
      () => null,
    );
    if (!stamp || clock.isSet()) return;
    clock.set(Math.round(stamp) + Date.now() - writtenAt);
    own.seenAt = stamp;
  }

  async function sayTyping(typing: boolean): Promise<void> {
    own.typingAt = typing ? clock.now() : 0;
    own.typingAckedAt = 0;
    await write({ typingAt: typing ? serverTimestamp() : null });
    if (own.typingAt) own.typingAckedAt = clock.now();
  }

  function lastLineAt(seat: string): number {
    return (
      get()
        .lines?.filter(({ senderId, delivery }) => senderId === seat && delivery !== "withheld")
        .at(-1)?.createdAt ?? 0
    );
  }

  function markSelf(now: number): void {
    const spokeAt = lastLineAt(seated.seat);
    const paused = now - keys.at >= TYPING_PAUSE_MS;
    // A message between `typingAt` and `typingAckedAt` may or may not have superseded the mark.
    const isShownTyping = own.typingAt > spokeAt;
    const mayBeShownTyping = own.typingAckedAt > spokeAt;
    if (keys.hasText && !paused && (!isShownTyping || now - own.typingAt >= TYPING_RENEWAL_MS))
      void sayTyping(true);
    else if (mayBeShownTyping && paused) void sayTyping(false);
    // A beat that seems to lie ahead was timed before the clock was corrected.
    else if (Math.abs(now - Math.max(own.seenAt, spokeAt)) >= BEAT_MS) void beat();
  }

  void beat();

  return {
    chatId: seated.id,
    tick({ startedAt }, leftAt) {
      const { connected, checkDown, lines } = get();
      if (!connected || Date.now() - tickedAt > CATCH_UP_MS) caughtUpAt = Date.now() + CATCH_UP_MS;
      tickedAt = Date.now();
      const now = clock.now();
      if (!connected || peer === undefined || !lines) return set({ peerTyping: false, peerGone: false });
      if (!clock.isSet()) return now - own.seenAt >= CATCH_UP_MS && !own.shutOut ? void beat() : undefined;

      const status = peerStatus(peer, { startedAt, spokeAt: lastLineAt(seated.peer.seat) }, now);
      set({ peerTyping: status === "typing", peerGone: status === "gone" && tickedAt >= caughtUpAt });

      if (leftAt === undefined) {
        if (own.checkDownAt && !checkDown) {
          own.checkDownAt = 0;
          void write({ checkDownAt: null });
        } else markSelf(now);
      } else if (!own.saidGone && now - leftAt >= CATCH_UP_MS) {
        // The server has not ended the chat, and the peer should not go on talking to nobody.
        own.saidGone = true;
        void write({ seenAt: null, typingAt: null });
      }
    },
    typed(hasText) {
      Object.assign(keys, { at: clock.now(), hasText });
    },
    markOutage() {
      if (Math.abs(clock.now() - own.checkDownAt) < OUTAGE_RENEWAL_MS) return;
      own.checkDownAt = clock.now();
      markCheckDown(client, seated).catch(() => {
        own.checkDownAt = 0;
      });
    },
    peerSeesOutage: () => clock.now() < (peer?.checkDownAt ?? 0) + limits.outageMarkMs,
    shutOut: () => own.shutOut,
    close() {
      unwatch();
      set({ connected: true, peerTyping: false, peerGone: false });
    },
  };
}
