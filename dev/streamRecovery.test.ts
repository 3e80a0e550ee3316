import { promisify } from "node:util";
import { Server, ServerCredentials, status } from "@grpc/grpc-js";
import { identity } from "es-toolkit";
import { deleteApp, initializeApp } from "firebase/app";
import { connectFirestoreEmulator, doc, getFirestore, onSnapshot } from "firebase/firestore";
import { expect, onTestFinished, test, vi } from "vitest";
import { LOOPBACK } from "./addresses";
import { enableStreamRecovery } from "./streamRecovery";

async function startListenServer(handleListen) {
  const server = new Server();
  server.register("/google.firestore.v1.Firestore/Listen", handleListen, identity, identity, "bidi");
  const port = await promisify(server.bindAsync.bind(server))(
    `${LOOPBACK}:0`,
    ServerCredentials.createInsecure(),
  );
  server.start();
  onTestFinished(() => server.forceShutdown());
  return port;
}

test("a listener reconnects after a corrupt frame without the SDK's maximum backoff", async () => {
  const handleListen = vi
    .fn()
    .mockImplementationOnce((stream) =>
      stream.emit("error", { code: status.RESOURCE_EXHAUSTED, details: "Received message larger than max" }),
    );
  const port = await startListenServer(handleListen);
  const app = initializeApp({ projectId: "demo-stream-recovery" });
  onTestFinished(() => deleteApp(app));
  connectFirestoreEmulator(getFirestore(app), LOOPBACK, port);

  enableStreamRecovery();
  onTestFinished(onSnapshot(doc(getFirestore(app), "topics/sleep"), () => {}));

  await expect.poll(() => handleListen.mock.calls.length, { timeout: 15_000 }).toBeGreaterThan(1);
}, 20_000);
