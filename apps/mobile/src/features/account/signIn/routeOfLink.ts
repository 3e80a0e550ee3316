import { findSignInCode } from "@porchlight/domain/signInCode";

/** A phone hands the app the mailed link itself, whose path is Firebase's and not one of our routes. */
export function routeOfLink({ path }: { path: string }): string {
  const code = path.includes("oobCode") ? findSignInCode(path) : null;
  return code ? `/sign-in?oobCode=${code}` : path;
}
