import type { Campus } from "@porchlight/domain/campus";
import type { Preferences } from "@porchlight/domain/user";

export const sampleCampuses = [
  {
    id: "lakeview",
    name: "Lakeview University",
    emailDomains: ["lakeview.example"],
    active: true,
    country: "US",
    contact: "wellbeing@lakeview.example",
  },
  {
    id: "northgate",
    name: "Northgate College",
    emailDomains: ["northgate.example"],
    active: true,
    country: "GB",
    contact: "support@northgate.example",
  },
] as const satisfies Campus[];

type SampleAccount = { email: string; profile: Partial<Preferences> & { username: string } };

/** All at Lakeview. They sign in as anyone does, by a mailed code. */
export const sampleAccounts = {
  student: {
    email: "student@lakeview.example",
    profile: {
      username: "QuietFern",
      avatarId: "sprout",
      gender: "woman",
      topics: ["homesick", "sleep", "academic-stress"],
    },
  },
  helper: {
    email: "helper@lakeview.example",
    profile: {
      username: "SteadyHeron",
      avatarId: "owl",
      gender: "woman",
      languages: ["en", "es"],
      topics: ["homesick", "academic-stress", "loneliness", "roommates", "sleep", "burnout"],
    },
  },
  moderator: {
    email: "moderator@lakeview.example",
    profile: { username: "PatientOak", avatarId: "bear" },
  },
} satisfies Record<string, SampleAccount>;
