import { type ReactNode, useEffect, useState } from "react";
import { firstScreenPainted } from "@/lib/firstScreen";
import { useDeferredChunk } from "./useDeferredChunk";

/**
 * Loads the chunk right after the first screen, so that an unvisited screen opens at once, and offline too.
 * Then mounts its `ToastHost`.
 */
export function DeferredChunkLoader(): ReactNode {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => void firstScreenPainted.then(() => setEnabled(true)), []);
  const { data: chunk } = useDeferredChunk({ enabled });
  return chunk && <chunk.ToastHost />;
}
