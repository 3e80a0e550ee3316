import { type Href, router, useIsFocused, usePathname } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { type Phase, useSession } from "@/features/session/session";
import { notifyScreenMounted } from "@/lib/firstScreen";
import { StartingScreen } from "./StartingScreen";
import { rememberWantedLink, takeWantedLink } from "./wantedLink";

async function takeRedirectHref(phase: Phase): Promise<Href> {
  if (phase === "member") return (await takeWantedLink()) as Href;
  return phase === "guest" ? "/welcome" : "/setup";
}

/** Shows its routes in one phase of the session, and sends everyone else where they belong. */
export function Gate({ admits, children }: { admits: Phase; children: ReactNode }): ReactNode {
  const phase = useSession((session) => session.phase);
  const pathname = usePathname();
  const focused = useIsFocused();
  const wasInside = useRef(false);

  const redirectToPhase = useEffectEvent(async () => {
    // Someone who signs out was not on their way to the screen that they leave.
    const isEntering = !wasInside.current;
    if (isEntering && admits === "member" && pathname !== "/") void rememberWantedLink(pathname);
    const href = await takeRedirectHref(phase);
    // A deep link can push this layout over the admitted one, which `replace` would mount a second time.
    // The router stores that push after this effect, so `canGoBack` has to follow the await.
    if (isEntering && router.canGoBack()) router.back();
    else router.replace(href);
  });

  useEffect(() => {
    if (phase === admits) wasInside.current = true;
    else if (phase !== "loading" && focused) void redirectToPhase();
  }, [admits, focused, phase]);

  useEffect(() => {
    if (phase === admits) notifyScreenMounted();
  }, [admits, phase]);

  return phase === admits ? children : <StartingScreen />;
}
