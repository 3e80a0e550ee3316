/** Where the student is, and the ids of what is happening to them. */
export type Scene = {
  path: string;
  previousPath?: string;
  chatId?: string;
  summaryId?: string;
  offerId?: string;
  /** A request that ran out while this app was open. */
  expiredId?: string;
};

type Destination = "/chat" | "/summary" | "/offer" | "/waiting";

type Stop = {
  href: Destination | "/";
  /** The router's method; null when the student is there already. */
  how: "navigate" | "replace" | "dismissTo" | null;
  /** Goes into `visited`, so that a student who walks away is not led back. */
  key: string;
};

/** Screens that have nothing left to show once the next one is due. */
const leadsUpTo: Partial<Record<Destination, string[]>> = {
  "/chat": ["/request", "/waiting", "/offer", "/summary"],
  "/summary": ["/chat"],
};

/** The screen that the app should open by itself now, if any. */
export function nextStop(scene: Scene, visited: ReadonlySet<string>): Stop | null {
  const { path, previousPath, chatId, summaryId, offerId, expiredId } = scene;

  function stopAt(href: Destination, id: string | undefined): Stop | null {
    if (!id) return null;
    const key = `${href}/${id}`;
    if (leadsUpTo[href]?.includes(path)) {
      const steppedBack = visited.has(key) && previousPath === href;
      return steppedBack ? { href: "/", key, how: "dismissTo" } : { href, key, how: "replace" };
    }
    return visited.has(key) ? null : { href, key, how: path === href ? null : "navigate" };
  }

  if (path === "/report") return null;
  if (chatId) return stopAt("/chat", chatId);
  const summary = stopAt("/summary", summaryId);
  if (summary || path === "/summary") return summary;
  return stopAt("/offer", offerId) ?? stopAt("/waiting", expiredId);
}
