import { limits, MINUTE_MS } from "@porchlight/domain/limits";

export const EXTRA_MINUTES = limits.extensionMs / MINUTE_MS;

export const menuChoices = [
  { id: "extend", title: `Extend (+${EXTRA_MINUTES} min)`, grave: false },
  { id: "worry", title: "I'm worried about them", grave: false },
  { id: "report", title: "Report", grave: true },
  { id: "end", title: "End", grave: true },
] as const;

export type MenuChoice = (typeof menuChoices)[number]["id"];
