import "tsx/cjs";
import type { ConfigContext, ExpoConfig } from "expo/config";
import { parseSettings } from "./entry/settings";

/** Adds to app.json what differs from one operator to the next. Expo reads .env into the environment. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const settings = parseSettings(process.env);
  const mailHost = `${settings.FIREBASE_PROJECT_ID}.firebaseapp.com`;
  const webHost = new URL(settings.WEB_URL).hostname;
  const links = [{ host: mailHost, pathPrefix: "/__/auth/links" }, { host: webHost }];

  return {
    ...config,
    extra: { settings },
    ios: {
      ...config.ios,
      bundleIdentifier: settings.APP_ID,
      associatedDomains: links.map(({ host }) => `applinks:${host}`),
    },
    android: {
      ...config.android,
      package: settings.APP_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
      intentFilters: links.map((link) => ({
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: { scheme: "https", ...link },
      })),
    },
  };
}
