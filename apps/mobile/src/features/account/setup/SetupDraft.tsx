import { useLocales } from "expo-localization";
import { createContext, type ReactNode, use, useEffect, useEffectEvent, useState } from "react";
import { personalKey, readStored, writeStored } from "@/lib/storage";
import { firstDraft, type ProfileDraft, profileDraftSchema } from "./profileDraft";

type Editing = { draft: ProfileDraft; change: (changes: Partial<ProfileDraft>) => void };

const DraftContext = createContext<Editing | null>(null);

/** Holds the answers across the steps, and across a reload. */
export function SetupDraft({ uid, children }: { uid: string; children: ReactNode }): ReactNode {
  const key = personalKey(uid, "setup");
  const locales = useLocales();
  const [draft, setDraft] = useState<ProfileDraft | null>(null);

  const begin = useEffectEvent((stored: ProfileDraft | null) =>
    setDraft(stored ?? firstDraft(locales.map((locale) => locale.languageCode))),
  );
  useEffect(() => void readStored(key, profileDraftSchema).then((stored) => begin(stored)), [key]);

  if (!draft) return null;
  const change: Editing["change"] = (changes) => {
    const changed = { ...draft, ...changes };
    setDraft(changed);
    void writeStored(key, changed);
  };
  return <DraftContext value={{ draft, change }}>{children}</DraftContext>;
}

export function useSetupDraft(): Editing {
  const editing = use(DraftContext);
  if (!editing) throw new Error("useSetupDraft needs SetupDraft above it.");
  return editing;
}
