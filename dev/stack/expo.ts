import { execa, type Options, type ResultPromise } from "execa";
import { fromRoot } from "./settings";

/** Runs Expo's CLI in a workspace, with no network, prompt or browser window. */
export function expo(workspace: string, args: string[], options: Options = {}): ResultPromise {
  return execa("expo", [...args, "--max-workers=2"], {
    cwd: fromRoot(workspace),
    preferLocal: true,
    stdin: "ignore",
    ...options,
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      BROWSER: "none",
      ...options.env,
    },
  });
}
