import { readFileSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { parseEnv } from "node:util";
import { expect } from "@playwright/test";
import { execa } from "execa";
import { quietExpo } from "../../dev/stack/expo";
import { fromRoot } from "../../dev/stack/settings";

export const exampleSettings = parseEnv(readFileSync(fromRoot("apps/mobile/.env.example"), "utf8")) as Record<
  string,
  string
>;

/** Runs one of the app's build scripts with the example settings, into a folder that nobody deploys. */
export async function buildApp(target: "web" | "phones", settings = {}) {
  const folder = fromRoot("apps/mobile/dist/example", target);
  await execa("npm", ["run", `build:${target}`, "--", `--output-dir=${folder}`, "--max-workers=2"], {
    cwd: fromRoot("apps/mobile"),
    env: { ...quietExpo, EXPO_NO_DOTENV: "1", ...exampleSettings, ...settings },
  });
  return folder;
}

/**
 * Reads the source maps under `folder`, whose paths start from `base`, and holds the build to the entry
 * given and to the code that is meant to ship.
 */
export async function expectOnlyShippedCode(folder: string, base: string, entry: string) {
  const maps = (await readdir(folder, { recursive: true })).filter((file) => file.endsWith(".map"));
  const ours: string[] = [];
  for (const map of maps) {
    const { sources } = JSON.parse(await readFile(path.join(folder, map), "utf8")) as { sources: string[] };
    ours.push(
      ...sources
        .filter((source) => !source.includes("node_modules/"))
        .map((source) => path.relative(fromRoot(), path.join(base, source))),
    );
  }
  expect(ours).toEqual(expect.arrayContaining([entry, "packages/domain/src/limits.ts"]));
  expect(ours.filter((file) => /^(dev|test|tools)\/|\.(test|spec)\./.test(file))).toEqual([]);
}
