import type { ExpoConfig } from "expo/config";
import { expo } from "../../apps/mobile/app.json";

const released: ExpoConfig = JSON.parse(
  JSON.stringify(expo).replaceAll("./assets/", "../../apps/mobile/assets/"),
);

// An id of its own lets a development build sit beside the released app.
const id = "example.porchlight.dev";

export default {
  ...released,
  ios: { ...released.ios, bundleIdentifier: id },
  android: { ...released.android, package: id },
  // The routes, and so their types, belong to apps/mobile.
  experiments: { ...released.experiments, typedRoutes: false },
} satisfies ExpoConfig;
