import "@expo/metro-runtime";
import { createClient, createFirestore } from "@porchlight/client/client";
import type { PhoneApp } from "@porchlight/client/signIn";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore as getFirestoreLite } from "firebase/firestore/lite";
import { getFunctions } from "firebase/functions";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { App } from "@/App";
import { firstScreenPainted } from "@/lib/firstScreen";
import type { Services } from "@/providers/services";
import { createCrashReporter } from "./crashReports/crashReporter";
import { persistence } from "./persistence";
import { createDevicePush } from "./push/devicePush";
import { parseSettings } from "./settings";

const settings = parseSettings(Constants.expoConfig?.extra?.settings);
const version = Constants.expoConfig?.version ?? "";
const firebase = initializeApp({
  projectId: settings.FIREBASE_PROJECT_ID,
  apiKey: settings.FIREBASE_API_KEY,
});

const services: Services = {
  client: createClient({
    auth: initializeAuth(firebase, { persistence }),
    // Its cache stays in memory, so no chat text is left on the device.
    db: createFirestore(firebase),
    contentDb: getFirestoreLite(firebase),
    functions: getFunctions(firebase, settings.FUNCTIONS_REGION),
  }),
  push: createDevicePush(),
  // A browser has to download Sentry. A phone starts it at once, to catch native crashes at launch.
  crashReporter: createCrashReporter(
    settings.SENTRY_DSN,
    version,
    Platform.select({ web: firstScreenPainted }),
  ),
  config: {
    signInUrl: `${settings.WEB_URL}/sign-in`,
    phoneApp: Platform.select<PhoneApp>({
      ios: { iOS: { bundleId: settings.APP_ID } },
      android: { android: { packageName: settings.APP_ID } },
    }),
    version,
  },
};

function Porchlight(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(Porchlight);
