import { z } from "zod";

const required = z.string("is missing").trim().min(1, { error: "is missing", abort: true });
const optional = z
  .string()
  .trim()
  .optional()
  .transform((text) => text || undefined);

const settingsSchema = z.object({
  FIREBASE_PROJECT_ID: required.regex(/^[a-z][a-z\d-]+$/, "must be the project’s ID, not its name"),
  FIREBASE_API_KEY: required,
  FUNCTIONS_REGION: required.regex(/^[a-z]+-[a-z]+\d+$/, "must be a region, such as us-central1"),
  WEB_URL: required
    .pipe(z.url({ protocol: /^https$/, error: "must start with https://" }))
    .transform((url) => new URL(url))
    .refine(({ pathname }) => pathname === "/", "must be a site’s root, with no path")
    .transform(({ origin }) => origin),
  APP_ID: required.regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, "must look like edu.campus.porchlight"),
  SENTRY_DSN: optional.pipe(z.url("must be the DSN from Sentry’s project settings").optional()),
});

export type AppSettings = z.infer<typeof settingsSchema>;

/** Picks the app's settings out of `source`, or throws with each one that is missing or wrong. */
export function parseSettings(source: unknown): AppSettings {
  const settings = settingsSchema.safeParse(source ?? {});
  if (settings.success) return settings.data;
  const faults = settings.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(`Porchlight is not configured: ${faults.join("; ")}. See apps/mobile/.env.example.`);
}
