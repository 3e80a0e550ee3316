import { cp, readdir, rm, writeFile } from "node:fs/promises";
import { build } from "esbuild";
import manifest from "./package.json";

// Cloud Functions installs from a registry, so our own packages are inlined and only Firebase's are listed.
const dependencies = Object.fromEntries(
  Object.entries(manifest.dependencies).filter(([name]) => name.startsWith("firebase-")),
);

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: ["entry/index.ts"],
  outfile: "dist/index.js",
  bundle: true,
  platform: "node",
  format: "esm",
  sourcemap: true,
  external: Object.keys(dependencies),
  logLevel: "info",
});

const deployed = {
  name: "porchlight-functions",
  private: true,
  type: "module",
  main: "index.js",
  engines: { node: "22" },
  dependencies,
};
await writeFile("dist/package.json", `${JSON.stringify(deployed, null, 2)}\n`);

// The Firebase CLI reads .env and .env.PROJECT from the folder that it deploys.
for (const file of await readdir(".")) {
  if (file.startsWith(".env") && file !== ".env.example") await cp(file, `dist/${file}`);
}
