import { setTimeout } from "node:timers/promises";
import { SECOND_MS } from "@porchlight/domain/limits";
import type { Services } from "@porchlight/functions/services";
import { applicationDefault, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { InputError } from "./inputError";
import type { Target } from "./target";

export type Project = Pick<Services, "db" | "auth">;

const ANSWER_SECONDS = 10;

export async function openProject({ projectId, emulated }: Target): Promise<Project> {
  if (emulated) {
    // The emulators take no credentials, so Google's libraries need not look for any.
    process.env.METADATA_SERVER_DETECTION = "none";
  } else {
    try {
      await applicationDefault().getAccessToken();
    } catch (error) {
      throw new InputError(
        (error as Error).message,
        "Sign in with `gcloud auth application-default login`, or set GOOGLE_APPLICATION_CREDENTIALS to a key file.",
      );
    }
  }
  const app = initializeApp({ projectId });
  const db = getFirestore(app);

  // Left alone, the SDK retries an address that is down for minutes.
  const answered = await Promise.race([
    db.collection("campuses").limit(1).get(),
    setTimeout(ANSWER_SECONDS * SECOND_MS, false, { ref: false }),
  ]);
  if (!answered) {
    const advice = emulated ? "Start the emulators with `npm run dev`." : "Check your connection.";
    throw new InputError(`Firestore did not answer in ${ANSWER_SECONDS} seconds. ${advice}`);
  }
  return { db, auth: getAuth(app) };
}
