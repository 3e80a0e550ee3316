import { type Href, router, useIsFocused, usePathname } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { type Phase, useSession } from "@/features/session/session";
import { notifyScreenMounted } from "@/lib/firstScreen";
import { StartingScreen } from "./StartingScreen";
import { rememberWantedLink, takeWantedLink } from "./wantedLink";

/** Shows its routes in one phase of the session, and sends everyone else where they belong. */
export function Gate({ admits, children }: { admits: Phase; children: ReactNode }): ReactNode {
  const phase = useSession((session) => session.phase);
  const pathname = usePathname();
  const focused = useIsFocused();
  const wasInside = useRef(false);

  const sendOn = useEffectEvent(async () => {
    if (phase === "member") return router.replace((await takeWantedLink()) as Href);
    // Someone who signs out was not on their way to the screen that they leave.
    if (admits === "member" && !wasInside.current && pathname !== "/") void rememberWantedLink(pathname);
    router.replace(phase === "guest" ? "/welcome" : "/setup");
  });

  useEffect(() => {
    if (phase === admits) wasInside.current = true;
    else if (phase !== "loading" && focused) void sendOn();
  }, [admits, focused, phase]);

  useEffect(() => {
    if (phase === admits) notifyScreenMounted();
  }, [admits, phase]);

  return phase === admits ? children : <StartingScreen />;
}
