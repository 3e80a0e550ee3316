import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { firstScreenPainted } from "@/lib/firstScreen";
import { deferredChunkQuery } from "./deferredChunkQuery";

/** Loads the chunk right after the first screen, so that an unvisited screen opens at once, and offline too. */
export function DeferredChunkPrefetcher(): null {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => void firstScreenPainted.then(() => setEnabled(true)), []);
  useQuery({ ...deferredChunkQuery, enabled });
  return null;
}
