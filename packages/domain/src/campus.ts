import { z } from "zod";
import { countrySchema } from "./crisisContacts";

export const campusSchema = z.object({
  id: z.string(),
  name: z.string(),
  emailDomains: z.array(z.string()),
  active: z.boolean(),
  country: countrySchema.catch("US"),
  /** How students reach the campus's moderators. */
  contact: z.string().nullable().catch(null),
});
export type Campus = z.infer<typeof campusSchema>;
