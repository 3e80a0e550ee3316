import { captureException, init } from "@sentry/react-native";
import { scrubReport } from "./scrubReport";

/** Starts Sentry, which from then on reports uncaught errors too. Returns how to report a caught one. */
export function startSentry(dsn: string, version: string): (error: unknown) => void {
  init({
    dsn,
    release: `porchlight@${version}`,
    sendDefaultPii: false,
    // The native SDKs bypass `beforeSend`, and their events carry exception messages and an installation ID.
    enableNative: false,
    // Breadcrumbs record console lines, addresses and tapped text.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: (event, { originalException }) => scrubReport(event, originalException),
  });
  return (error) => void captureException(error);
}
