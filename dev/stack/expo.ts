import { execa, type Options, type ResultPromise } from "execa";
import { fromRoot } from "./settings";

/** Keeps Expo's CLI from the network, prompts and opening a browser. */
export const quietExpo = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

/** Serves or exports the dev entry. */
export function bundleDevApp(args: string[], options: Options = {}): ResultPromise {
  return execa("expo", [...args, "--max-workers=2"], {
    cwd: fromRoot("dev/app"),
    preferLocal: true,
    stdin: "ignore",
    ...options,
    env: { ...quietExpo, ...options.env },
  });
}
