import { InputError } from "./inputError";

export type Target = { projectId: string; emulated: boolean; label: string };

/** Where the Admin SDK will send its writes, which it decides from the environment. */
export function resolveTarget(projectId: string, env: NodeJS.ProcessEnv): Target {
  if (!/^[a-z][a-z0-9.:-]+$/.test(projectId)) {
    throw new InputError(`"${projectId}" is not a project id. Find it with: firebase projects:list`);
  }
  const { FIRESTORE_EMULATOR_HOST: firestore, FIREBASE_AUTH_EMULATOR_HOST: auth } = env;
  if (firestore && auth) {
    const label = `Emulators of ${projectId} (Firestore ${firestore}, Auth ${auth})`;
    return { projectId, emulated: true, label };
  }
  // With one of the two set, half of a role change would reach the real project.
  if (firestore || auth || projectId.startsWith("demo-")) {
    throw new InputError(
      "For the emulators, set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST. For a real project, set neither.",
    );
  }
  return { projectId, emulated: false, label: `REAL project ${projectId}` };
}
