import type { Client } from "@porchlight/client/client";
import type { PhoneApp } from "@porchlight/client/signIn";
import type { DevicePush } from "@porchlight/domain/push";
import { createContext, use } from "react";

/** What an entry hands to the app. */
export type Services = {
  client: Client;
  push: DevicePush;
  crashReporter: { report(error: unknown): void };
  config: { signInUrl: string; phoneApp?: PhoneApp; version: string };
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices needs RootProviders above it.");
  return services;
}

export function useClient(): Client {
  return useServices().client;
}
