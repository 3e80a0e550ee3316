import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { bundleDevApp } from "../../../dev/stack/expo";
import { fromRoot } from "../../../dev/stack/settings";
import { addresses, attached } from "../stack";
import { limitJvmCompilation, startTestStack } from "./emulators";

/** Starts the emulators and serves a production-mode web export of the dev entry. Returns the teardown. */
export async function startWebApp(): Promise<() => Promise<void>> {
  if (attached) return startTestStack();

  const outputDirectory = fromRoot(`dev/app/dist/web-${addresses.ports.app}`);
  const [tearDownEmulators] = await Promise.all([
    startTestStack(),
    bundleDevApp(["export", "--platform=web", `--output-dir=${outputDirectory}`]),
  ]);
  const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
  await once(server.listen(addresses.ports.app, addresses.host), "listening");

  return async () => {
    server.close().closeAllConnections();
    await tearDownEmulators();
  };
}

/** Global setup for Playwright. */
export default function setUpWebApp() {
  limitJvmCompilation();
  return startWebApp();
}
