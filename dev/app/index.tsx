import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { App } from "@/App";
import { urlOf } from "../addresses";
import { connectClient } from "../connectClient";
import { addresses, persistence } from "./device";
import { createLocalPush } from "./localPush";
import { DevFrame } from "./panel/DevFrame";

const client = connectClient(addresses, { persistence });

const services = {
  client,
  push: createLocalPush(client),
  crashReporter: { report: (error: unknown) => console.warn("Crash report:", error) },
  config: { signInUrl: `${urlOf(addresses, "app")}/sign-in`, version: Constants.expoConfig?.version ?? "" },
};

function DevApp(): ReactNode {
  const app = <App services={services} />;
  // Browser tests set this, to see only what a student sees.
  return "hideDevPanel" in globalThis ? app : <DevFrame client={client}>{app}</DevFrame>;
}

registerRootComponent(DevApp);
