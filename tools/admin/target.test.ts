import { expect, it } from "vitest";
import { resolveTarget } from "./target";

const firestore = { FIRESTORE_EMULATOR_HOST: "127.0.0.1:8080" };
const auth = { FIREBASE_AUTH_EMULATOR_HOST: "127.0.0.1:9099" };

it("names a real project as real", () => {
  expect(resolveTarget("campus-prod", {})).toMatchObject({
    emulated: false,
    label: "REAL project campus-prod",
  });
});

it("names the emulators and their addresses", () => {
  expect(resolveTarget("demo-campus", { ...firestore, ...auth })).toMatchObject({
    emulated: true,
    label: "Emulators of demo-campus (Firestore 127.0.0.1:8080, Auth 127.0.0.1:9099)",
  });
});

it.each([
  ["campus-prod", firestore],
  ["campus-prod", auth],
  ["demo-campus", {}],
])("refuses %s with %j, which is half real", (projectId, env) => {
  expect(() => resolveTarget(projectId, env)).toThrow("set both");
});

it("refuses an empty project id, which the SDK would replace with a default", () => {
  expect(() => resolveTarget("", {})).toThrow("is not a project id");
});
