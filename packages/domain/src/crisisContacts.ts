import { z } from "zod";

export const countrySchema = z.enum(["US", "CA", "GB", "IE", "AU"]);
export type Country = z.infer<typeof countrySchema>;

export type CrisisLine = {
  name: string;
  call?: string;
  text?: { number: string; word?: string };
  url?: string;
};

export type CrisisContacts = { emergency: string; lines: [CrisisLine, ...CrisisLine[]] };

const samaritans: CrisisLine = { name: "Samaritans", call: "116 123" };

/** These ship inside the app so that they work signed out and offline. */
export const crisisContacts: Record<Country, CrisisContacts> = {
  US: {
    emergency: "911",
    lines: [
      {
        name: "988 Suicide & Crisis Lifeline",
        call: "988",
        text: { number: "988" },
        url: "https://chat.988lifeline.org",
      },
      { name: "Crisis Text Line", text: { number: "741741", word: "HOME" } },
    ],
  },
  CA: {
    emergency: "911",
    lines: [{ name: "988 Suicide Crisis Helpline", call: "988", text: { number: "988" } }],
  },
  GB: { emergency: "999", lines: [samaritans, { name: "Shout", text: { number: "85258", word: "SHOUT" } }] },
  IE: {
    emergency: "112",
    lines: [samaritans, { name: "Text About It", text: { number: "50808", word: "HELLO" } }],
  },
  AU: { emergency: "000", lines: [{ name: "Lifeline", call: "13 11 14" }] },
};

/** The country for a device's region code; the US where we have no contacts. */
export function countryOfRegion(region: string | null | undefined): Country {
  return countrySchema.catch("US").parse(region?.toUpperCase());
}
