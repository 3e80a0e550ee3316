import { writeFile } from "node:fs/promises";
import path from "node:path";
import { context } from "esbuild";
import type { Addresses } from "../addresses";
import { fromRoot } from "./settings";

/** Bundles `functionsEntry` and the stand-in server into `outputDirectory`. Returns the bundler's disposer. */
export async function bundleServer(
  { ports }: Addresses,
  outputDirectory: string,
  { functionsEntry, watch }: { functionsEntry: string; watch: boolean },
): Promise<() => Promise<void>> {
  const bundler = await context({
    entryPoints: {
      "functions/index": fromRoot(functionsEntry),
      "standIns/host": fromRoot("dev/standIns/host.ts"),
      "standIns/server": fromRoot("dev/standIns/server.ts"),
    },
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    format: "esm",
    sourcemap: true,
    // The CLI loads the functions with an environment of its own.
    define: { "process.env.PORCHLIGHT_APP_PORT": `"${ports.app}"` },
    external: ["firebase", "firebase-admin", "firebase-functions", "express", "cors", "ws"],
  });
  try {
    await bundler.rebuild();
    const manifest = {
      type: "module",
      main: "index.js",
      dependencies: { "firebase-admin": "*", "firebase-functions": "*" },
    };
    await writeFile(path.join(outputDirectory, "functions/package.json"), JSON.stringify(manifest));
    if (watch) await bundler.watch();
  } catch (error) {
    await bundler.dispose();
    throw error;
  }
  return () => bundler.dispose();
}
