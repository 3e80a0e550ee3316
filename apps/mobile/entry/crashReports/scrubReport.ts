import type { ErrorEvent, StackFrame } from "@sentry/react-native";
import { z } from "zod";

/** Firebase's codes, such as "auth/invalid-email". */
const codedSchema = z.object({ code: z.string().regex(/^[a-z]+([/-][a-z]+)*$/) });

/** A frame can also be the page's address or a line of the error's message, so only script files stay. */
function inScript({ filename = "" }: StackFrame): boolean {
  return /^[^?#\s]+\.(js|bundle|jsbundle|hbc)$/.test(filename);
}

/**
 * Rebuilds a report from the parts that cannot hold a student's words. An error's message can quote
 * whatever was being handled, so its code stands in for it.
 */
export function scrubReport(event: ErrorEvent, thrown: unknown): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        value: codedSchema.safeParse(thrown).data?.code ?? "(message removed)",
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: { frames: stacktrace?.frames?.filter(inScript) },
      })),
    },
  };
}
