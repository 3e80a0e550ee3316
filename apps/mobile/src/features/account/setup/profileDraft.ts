import { avatarIds, languages, profileSchema } from "@porchlight/domain/user";
import { usernameSchema } from "@porchlight/domain/username";
import { z } from "zod";

/** A profile that may still have gaps. */
export const profileDraftSchema = profileSchema.extend({
  username: usernameSchema.nullable(),
  languages: z.array(profileSchema.shape.languages.element),
  topics: z.array(profileSchema.shape.topics.element),
});
export type ProfileDraft = z.infer<typeof profileDraftSchema>;

/** Starts from the device's languages and a random avatar, so that not everyone is the first in the grid. */
export function firstDraft(deviceLanguages: (string | null)[]): ProfileDraft {
  const spoken = languages.filter((language) => deviceLanguages.includes(language));
  return {
    avatarId: avatarIds[Math.floor(Math.random() * avatarIds.length)] ?? avatarIds[0],
    username: null,
    gender: "undisclosed",
    languages: spoken.length > 0 ? spoken : ["en"],
    topics: [],
  };
}

/** The first answer that the server would refuse, in words for the student. */
export function gapOf(draft: ProfileDraft): string | undefined {
  return profileSchema.safeParse(draft).error?.issues[0]?.message;
}
