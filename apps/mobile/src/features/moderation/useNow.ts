import { SECOND_MS } from "@porchlight/domain/limits";
import { useEffect, useState } from "react";
import { useClient } from "@/providers/services";

/** The server's time, fresh enough for ages in minutes. */
export function useNow(): number {
  const { clock } = useClient();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 20 * SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
