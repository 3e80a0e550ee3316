import type { ChatRequest } from "@porchlight/domain/matching";
import type { User } from "@porchlight/domain/user";
import { cloneDeep, isEqual } from "es-toolkit";
import {
  type DocumentData,
  type DocumentReference,
  FieldValue,
  type Timestamp,
  type WriteBatch,
} from "firebase-admin/firestore";
import { LRUCache } from "lru-cache";
import type { Services } from "../services";
import { type Collections, collectionsOf } from "./collections";

type Version = { stored?: DocumentData; updateTime?: Timestamp };
type Tracked = Version & {
  ref: DocumentReference;
  draft?: DocumentData;
  guessed?: boolean;
  remember?: boolean;
};
type Ref<Document> = DocumentReference<Document & DocumentData>;
type Drafts<Refs> = {
  [At in keyof Refs]: Refs[At] extends DocumentReference<infer Document> ? Document | undefined : never;
};

const lastWritten = new LRUCache<string, Version>({ max: 5000 });

function stage(batch: WriteBatch, { ref, stored, draft, updateTime: lastUpdateTime }: Tracked): void {
  if (!draft) batch.delete(ref, { lastUpdateTime });
  else if (!stored) batch.create(ref, draft);
  else {
    const changed = Object.keys({ ...stored, ...draft }).filter(
      (field) => !isEqual(stored[field], draft[field]),
    );
    const fields = changed.map((field) => [field, field in draft ? draft[field] : FieldValue.delete()]);
    batch.update(ref, Object.fromEntries(fields), { lastUpdateTime });
  }
}

/**
 * One atomic step, without a transaction's locks. Reading gives a draft to edit in place. Edited drafts are
 * written in one batch, each on the condition that nobody has written it since. A draft that is only read is
 * not guarded, so two steps that must exclude each other have to edit a document in common.
 */
export class Change {
  readonly now = Date.now();
  readonly services: Services;
  readonly store: Collections;
  readonly beforeWrite: (() => void)[] = [];
  readonly afterWrite: (() => Promise<unknown>)[] = [];
  /** What matching looks at again once this is written. */
  readonly rematch = { requests: new Set<ChatRequest>(), helpers: new Set<User>() };

  readonly #mayGuess: boolean;
  readonly #tracked = new Map<string, Tracked>();
  readonly #patches = new Map<string, { ref: DocumentReference; fields: DocumentData }>();

  constructor(services: Services, mayGuess: boolean) {
    this.services = services;
    this.store = collectionsOf(services.db);
    this.#mayGuess = mayGuess;
  }

  /** Reads documents in one round trip. Reading one again gives the same draft. */
  async read<const Refs extends DocumentReference[]>(...refs: Refs): Promise<Drafts<Refs>> {
    const unread = refs.filter((ref) => !this.#tracked.has(ref.path));
    for (const snapshot of unread.length > 0 ? await this.services.db.getAll(...unread) : []) {
      this.#track(snapshot.ref, { stored: snapshot.data(), updateTime: snapshot.updateTime });
    }
    return refs.map((ref) => this.#tracked.get(ref.path)?.draft) as Drafts<Refs>;
  }

  /**
   * Like `read`, with no round trip when this instance wrote `known` last: it takes that version, and
   * `absent` as missing. Writing both proves the guess; if it fails or goes unproven, the step runs again.
   */
  async guess<Known, Absent>(
    known: Ref<Known>,
    absent: Ref<Absent>,
  ): Promise<[Known | undefined, Absent | undefined]> {
    const version = this.#mayGuess && lastWritten.get(known.path);
    if (version) {
      this.#track(known, version).guessed = true;
      this.#track(absent, {}).guessed = true;
    }
    const drafts = await this.read(known, absent);
    this.#track(known, {}).remember = true;
    return drafts;
  }

  /** Replaces a document that was read, or creates one that must not exist. */
  put<Document>(ref: Ref<Document>, draft: NoInfer<Document> & DocumentData): Document {
    this.#track(ref, {}).draft = draft;
    return draft;
  }

  /** Deletes a document that was read. */
  remove(ref: DocumentReference): void {
    const tracked = this.#tracked.get(ref.path);
    if (!tracked) throw new Error("Read a document before removing it.");
    tracked.draft = undefined;
  }

  /** Sets fields of an existing document without reading it, so other writers cause no conflict. */
  patch<Document>(ref: Ref<Document>, fields: Partial<NoInfer<Document>>): void {
    this.#patches.set(ref.path, { ref, fields: { ...this.#patches.get(ref.path)?.fields, ...fields } });
  }

  /** Returns false, having written nothing, when the step rests on a guess that no write would prove. */
  async write(): Promise<boolean> {
    for (const hook of this.beforeWrite) hook();
    const batch = this.services.db.batch();
    const blind = [...this.#patches.values()].filter(({ ref, fields }) => {
      const tracked = this.#tracked.get(ref.path);
      if (tracked?.draft) Object.assign(tracked.draft, fields);
      return !tracked;
    });
    const all = [...this.#tracked.values()];
    const edited = all.filter(({ stored, draft }) => !isEqual(stored, draft));
    if (all.some((tracked) => tracked.guessed && !edited.includes(tracked))) return false;
    if (edited.length + blind.length === 0) return true;

    for (const tracked of edited) stage(batch, tracked);
    for (const { ref, fields } of blind) batch.update(ref, fields);
    const results = await batch.commit();
    edited.forEach(({ ref, draft, remember }, at) => {
      if (remember) lastWritten.set(ref.path, { stored: draft, updateTime: results[at]?.writeTime });
    });
    return true;
  }

  #track(ref: DocumentReference, version: Version): Tracked {
    const tracked = this.#tracked.get(ref.path) ?? { ...version, ref, draft: cloneDeep(version.stored) };
    this.#tracked.set(ref.path, tracked);
    return tracked;
  }
}
