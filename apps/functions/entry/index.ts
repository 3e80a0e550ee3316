import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { getFunctions } from "firebase-admin/functions";
import { defineInt, defineSecret, defineString } from "firebase-functions/params";
import { onSchedule } from "firebase-functions/scheduler";
import { onTaskDispatched } from "firebase-functions/tasks";
import { settleDue } from "../src/deadlines/settleDue";
import { createFunctions, runInBackground } from "../src/functions";
import type { Services } from "../src/services";
import { relayFrom } from "./push/relay";
import { createRelayPush } from "./push/relayPush";
import { createQueueScheduler } from "./queueScheduler";

const region = defineString("REGION", { description: "Where the functions run, such as us-central1." });
const warmSenders = defineInt("WARM_SENDERS", {
  description: "Instances of sendMessage that stay warm. Each is billed while idle.",
  default: 0,
});
const mailboxSecret = defineSecret("MAILBOX_SECRET");
const relayUrl = defineString("PUSH_RELAY_URL", {
  description: "The HTTPS address of your push relay. Left empty, offers reach open apps only.",
  default: "",
});
const relaySecret = defineSecret("PUSH_RELAY_SECRET");
const appId = defineString("APP_ID", {
  description: "The app's APP_ID, which Apple needs in each push.",
  default: "",
});

initializeApp();

const services: Services = {
  db: getFirestore(),
  auth: getAuth(),
  push: createRelayPush(
    () => services,
    () => relayFrom({ url: relayUrl.value(), secret: relaySecret.value(), iosBundleId: appId.value() }),
  ),
  // Outside us-central1 a queue is found only by its full name.
  scheduler: createQueueScheduler(() =>
    getFunctions().taskQueue(`locations/${region.value()}/functions/settleOnTime`),
  ),
  mailboxSecret() {
    const secret = mailboxSecret.value();
    if (!secret)
      throw Object.assign(new Error("MAILBOX_SECRET is not set."), { code: "MAILBOX_SECRET_MISSING" });
    return secret;
  },
};

const options = { region, secrets: [mailboxSecret, relaySecret] };

export const { api, sendMessage, screenHeldMessage, followPreferences, followKeywords, fileResource } =
  createFunctions(services, {
    ...options,
    warmSenders,
  });

const settle = (): Promise<void> => runInBackground(services, "deadlines", settleDue);

export const settleOnTime = onTaskDispatched(options, settle);

/** The net under the queue, and the only timer for deadlines that nobody is watching. */
export const settleEachMinute = onSchedule({ ...options, schedule: "every 1 minutes" }, settle);
