import type { z } from "zod";
import type { LocalScreen } from "./state";

/** What a messenger needs from wherever it runs. Storage belongs to one account; writing null removes. */
export type ChatDevice = {
  read: <Value>(name: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  write: (name: string, value: unknown) => Promise<void>;
  network: { isOnline: () => boolean; subscribe: (onChange: () => void) => () => void };
  newId: () => string;
  /** Injected, so that the app can keep the keyword lists out of its initial bundle. */
  loadLocalScreen: (chatId: string) => Promise<LocalScreen>;
  report: (error: unknown) => void;
};
