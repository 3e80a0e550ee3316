import { networkInterfaces } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { type Addresses, addressesFrom, LOOPBACK } from "../addresses";
import { SetupError } from "./SetupError";

export function fromRoot(...segments: string[]): string {
  return path.join(fileURLToPath(new URL("../..", import.meta.url)), ...segments);
}

/** Tests have their own ports, so they can run while `npm run dev` does. */
const firstPorts = { dev: 8081, test: 8101 };
export type StackKind = keyof typeof firstPorts;

const MAX_OFFSET = 20_000;
const offsetSchema = z.coerce.number().int().min(0).max(MAX_OFFSET).default(0);

/** The emulators trust every caller, so they leave loopback only when a developer asks. */
function devHost(): string {
  const host = process.env.PORCHLIGHT_HOST?.trim() || LOOPBACK;
  const own = Object.values(networkInterfaces())
    .flat()
    .flatMap((each) => (each?.family === "IPv4" ? each.address : []));
  if (!own.includes(host))
    throw new SetupError(`PORCHLIGHT_HOST must be an address of this computer: ${own.join(" or ")}.`);
  return host;
}

export function addressesOf(kind: StackKind): Addresses {
  const offset = offsetSchema.safeParse(process.env.PORCHLIGHT_PORT_OFFSET);
  if (!offset.success) {
    throw new SetupError(`PORCHLIGHT_PORT_OFFSET must be a whole number from 0 to ${MAX_OFFSET}.`);
  }
  return addressesFrom(firstPorts[kind] + offset.data, kind === "dev" ? devHost() : LOOPBACK);
}
