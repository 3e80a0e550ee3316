/** Where the student is, and the ids of what is happening to them. */
export type Scene = {
  path: string;
  chatId?: string;
  summaryId?: string;
  offerId?: string;
  /** A request that ran out while this app was open. */
  expiredId?: string;
};

type Stop = {
  href: "/chat" | "/summary" | "/offer" | "/waiting";
  how: "stay" | "push" | "replace";
  /** Goes into `visited`, so that a student who walks away is not led back. */
  key: string;
};

/** Screens that have nothing left to show once the next one is due. */
const leadsUpTo: Record<Stop["href"], string[]> = {
  "/chat": ["/request", "/waiting", "/offer", "/summary"],
  "/summary": ["/chat"],
  "/offer": [],
  "/waiting": [],
};

/** The screen that the app should open by itself now, if any. */
export function nextStop(scene: Scene, visited: ReadonlySet<string>): Stop | null {
  const { path, chatId, summaryId, offerId, expiredId } = scene;

  function stopAt(href: Stop["href"], id: string | undefined): Stop | null {
    const key = `${href}/${id}`;
    if (!id) return null;
    if (leadsUpTo[href].includes(path)) return { href, key, how: "replace" };
    if (visited.has(key)) return null;
    if (path === href) return { href, key, how: "stay" };
    return { href, key, how: "push" };
  }

  if (path === "/report") return null;
  if (chatId) return stopAt("/chat", chatId);
  const summary = stopAt("/summary", summaryId);
  if (summary || path === "/summary") return summary;
  return stopAt("/offer", offerId) ?? stopAt("/waiting", expiredId);
}
