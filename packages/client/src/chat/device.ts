import type { z } from "zod";

/** What a messenger needs from wherever it runs. Storage belongs to one account; writing null removes. */
export type ChatDevice = {
  read: <Value>(name: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  write: (name: string, value: unknown) => Promise<void>;
  network: { isOnline: () => boolean; subscribe: (onChange: () => void) => () => void };
  newId: () => string;
  report: (error: unknown) => void;
};
