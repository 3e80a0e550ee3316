import { SECOND_MS } from "@porchlight/domain/limits";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

/** How long a phone's listeners may take to hear what happened while the app was away. */
const CATCH_UP_MS = 5 * SECOND_MS;

/**
 * Holds something back until the app is next opened or returned to, since a warning that appeared as it was
 * sent would point at the chat just before it. `waiting` is undefined until the server has answered.
 */
export function useDueAtOpening(waiting: boolean | undefined): { due: boolean; putOff: () => void } {
  const [opening, setOpening] = useState(true);
  const [due, setDue] = useState(false);
  if (waiting && opening && !due) setDue(true);
  if (!waiting && due) setDue(false);

  const known = waiting !== undefined;
  useEffect(() => focusManager.subscribe(setOpening), []);
  useEffect(() => {
    if (!opening || !known) return;
    const timer = setTimeout(() => setOpening(false), CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [known, opening]);

  return {
    due,
    putOff() {
      setOpening(false);
      setDue(false);
    },
  };
}
