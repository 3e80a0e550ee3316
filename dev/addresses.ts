/** The `demo-` prefix keeps Firebase's tools from ever reaching a real project. */
export const firebaseOptions = { projectId: "demo-porchlight", apiKey: "demo-key" };

const parts = [
  "app",
  "auth",
  "firestore",
  "functions",
  "standIns",
  "hub",
  "logging",
  "eventarc",
  "tasks",
  "firestoreSocket",
] as const;
type Part = (typeof parts)[number];

export type Addresses = { host: string; ports: Record<Part, number> };

export const LOOPBACK = "127.0.0.1";

/** A stack's ports follow the app's, so the app finds its stack from its own address. */
export function addressesFrom(appPort: number, host = LOOPBACK): Addresses {
  const ports = Object.fromEntries(parts.map((part, index) => [part, appPort + index]));
  return { host, ports: ports as Addresses["ports"] };
}

export function urlOf({ host, ports }: Addresses, part: Part): string {
  return `http://${host}:${ports[part]}`;
}
