import type { deferredChunk } from "./deferredChunk";

export type DeferredChunk = typeof deferredChunk;

export async function importDeferredChunk(): Promise<DeferredChunk> {
  return (await import("./deferredChunk")).deferredChunk;
}
