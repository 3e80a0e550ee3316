import { type HelpingWeek, helpingWeeks } from "@porchlight/domain/helpingTime";
import { limits, MINUTE_MS } from "@porchlight/domain/limits";
import { type HistoryEntry, historyEntrySchema, type User } from "@porchlight/domain/user";
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from "@tanstack/react-query";
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  startAfter,
  where,
} from "firebase/firestore";
import type { Client } from "./client";

export type HelpedChat = HistoryEntry & { id: string };

/** `chatsHelped` changes in the write that adds an entry, so as part of a key it keeps a query live. */
type Helper = Pick<User, "authId" | "chatsHelped">;

async function fetchHistory(
  client: Client,
  uid: string,
  ...constraints: QueryConstraint[]
): Promise<HelpedChat[]> {
  const history = collection(client.db, "users", uid, "history");
  const newestFirst = [orderBy("endedAt", "desc"), orderBy(documentId(), "desc")];
  const { docs } = await getDocsFromServer(query(history, ...newestFirst, ...constraints));
  return docs.map((doc) => ({ ...historyEntrySchema.parse(doc.data()), id: doc.id }));
}

export function helpingWeeksQuery(
  client: Client,
  { authId, chatsHelped }: Helper,
): UseQueryOptions<HelpingWeek[]> {
  return {
    queryKey: ["helping", authId, "weeks", chatsHelped],
    async queryFn() {
      const since = helpingWeeks([], client.clock.now())[0]?.startsAt;
      return helpingWeeks(
        await fetchHistory(client, authId, where("endedAt", ">=", since)),
        client.clock.now(),
      );
    },
    placeholderData: keepPreviousData,
    // An app that is open on Sunday night moves on to the new week by itself.
    refetchInterval: ({ state }) =>
      Math.max(MINUTE_MS, (state.data?.at(-1)?.endsAt ?? 0) - client.clock.now()),
  };
}

export function historyQuery(
  client: Client,
  { authId, chatsHelped }: Helper,
): UseInfiniteQueryOptions<HelpedChat[], Error, InfiniteData<HelpedChat[]>, QueryKey, HelpedChat | null> {
  return {
    queryKey: ["helping", authId, "history", chatsHelped],
    queryFn: ({ pageParam: last }) =>
      fetchHistory(
        client,
        authId,
        ...(last ? [startAfter(last.endedAt, last.id)] : []),
        limit(limits.historyPage),
      ),
    initialPageParam: null,
    getNextPageParam: (page, pages) =>
      page.length === limits.historyPage && pages.flat().length < chatsHelped ? page.at(-1) : null,
    placeholderData: keepPreviousData,
  };
}
