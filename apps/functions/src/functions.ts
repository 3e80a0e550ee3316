import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from "firebase-functions/firestore";
import { onCall } from "firebase-functions/https";
import type { GlobalOptions } from "firebase-functions/options";
import { answerCall } from "./answerCall";
import { deliverHeld } from "./chat/deliver";
import { fileResource } from "./content/fileResource";
import { withErrands } from "./errands";
import { apiHandlers, sendHandlers } from "./handlers";
import { logFailure } from "./log";
import { reindexHelper } from "./matching/availability";
import { updateKeywordRevision } from "./safety/screenCache";
import type { Services } from "./services";

export type FunctionOptions = Pick<GlobalOptions, "secrets"> & {
  region?: Exclude<GlobalOptions["region"], unknown[]>;
  /** Instances of `sendMessage` that stay warm, and are billed while idle. */
  warmSenders?: GlobalOptions["minInstances"];
};

/** Runs work that no call waits for. A failure is thrown on, without its message, so that it is retried. */
export async function runInBackground(
  services: Services,
  name: string,
  work: (services: Services) => Promise<void>,
): Promise<void> {
  const failed = await withErrands(services, work).then(
    () => false,
    (error: unknown) => {
      logFailure(name, error);
      return true;
    },
  );
  if (failed) throw new Error(`${name} failed`);
}

/** All calls but sending share one function, so that any call warms it for the rest. */
export function createFunctions(
  services: Services,
  { warmSenders, ...options }: FunctionOptions = {},
): Record<
  "api" | "sendMessage" | "screenHeldMessage" | "followPreferences" | "fileResource" | "followKeywords",
  unknown
> {
  return {
    api: onCall(options, (request) => answerCall(services, apiHandlers, request)),
    sendMessage: onCall({ ...options, minInstances: warmSenders ?? 0 }, (request) =>
      answerCall(services, sendHandlers, request),
    ),
    screenHeldMessage: onDocumentCreated(
      { ...options, document: "chats/{chatId}/held/{id}", retry: true },
      ({ params }) =>
        runInBackground(services, "held message", (scoped) => deliverHeld(scoped, params.chatId, params.id)),
    ),
    fileResource: onDocumentWritten({ ...options, document: "resources/{id}", retry: true }, ({ params }) =>
      runInBackground(services, "filing a resource", (scoped) => fileResource(scoped, params.id)),
    ),
    followKeywords: onDocumentWritten({ ...options, document: "keywords/{id}", retry: true }, () =>
      runInBackground(services, "keyword revision", updateKeywordRevision),
    ),
    followPreferences: onDocumentUpdated(
      { ...options, document: "users/{uid}", retry: true },
      ({ params, data }) =>
        runInBackground(services, "reindexing", (scoped) =>
          reindexHelper(scoped, params.uid, data?.before.data(), data?.after.data()),
        ),
    ),
  };
}
