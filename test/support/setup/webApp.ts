import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { bundleDevApp } from "../../../dev/stack/expo";
import { fromRoot } from "../../../dev/stack/settings";
import { addresses, attached } from "../stack";
import setUpEmulators from "./emulators";

/** Global setup for browser tests: the emulators, and an exported web build of the dev entry. */
export default async function setUpWebApp(): Promise<() => Promise<void>> {
  if (attached) return setUpEmulators();

  const folder = fromRoot(`dev/app/dist/web-${addresses.ports.app}`);
  const [tearDownEmulators] = await Promise.all([
    setUpEmulators(),
    bundleDevApp(["export", "--platform=web", `--output-dir=${folder}`]),
  ]);
  const server = createServer(sirv(folder, { single: true, etag: true }));
  await once(server.listen(addresses.ports.app, addresses.host), "listening");

  return async () => {
    server.close().closeAllConnections();
    await tearDownEmulators();
  };
}
