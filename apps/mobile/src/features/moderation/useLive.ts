import type { Watcher } from "@porchlight/client/documents";
import type { Desk } from "@porchlight/client/moderation";
import { limits } from "@porchlight/domain/limits";
import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useMe } from "@/features/session/session";
import { useClient } from "@/providers/services";

type Watch<Value> = (desk: Desk, watcher: Watcher<Value>, count: number) => () => void;
type Live<Value> = { data: Value | undefined; isError: boolean; refetch: () => void };

/** Follows a listener, which starts afresh when `key` changes. A change of `count` keeps what is showing. */
export function useLive<Value>(key: string, watch: Watch<Value>, count = 0): Live<Value> {
  const client = useClient();
  const { campusId } = useMe();
  const [tries, setTries] = useState(0);
  const [heard, setHeard] = useState<{ run: string; data?: Value; failed?: true }>();
  const run = `${key} ${tries}`;
  const start = useEffectEvent(watch);

  useEffect(() => {
    const watcher: Watcher<Value> = {
      next: (data) => setHeard((earlier) => replaceEqualDeep(earlier, { run, data })),
      error: () => setHeard({ run, failed: true }),
    };
    return start({ client, campusId }, watcher, count);
  }, [campusId, client, count, run]);

  const current = heard?.run === run ? heard : undefined;
  return { data: current?.data, isError: current?.failed ?? false, refetch: () => setTries(tries + 1) };
}

/** A live list that grows a page at a time. `showMore` is null at its end. */
export function useLivePages<Item>(
  key: string,
  watch: Watch<Item[]>,
): Live<Item[]> & { showMore: (() => void) | null } {
  const [grown, setGrown] = useState({ key, pages: 1 });
  const pages = grown.key === key ? grown.pages : 1;
  const shown = pages * limits.moderationPage;
  const live = useLive(key, watch, shown + 1);
  const hasMore = (live.data?.length ?? 0) > shown;
  return {
    ...live,
    data: live.data?.slice(0, shown),
    showMore: hasMore ? () => setGrown({ key, pages: pages + 1 }) : null,
  };
}
