import { z } from "zod";
import { deviceSchema } from "../push";
import { attemptIdSchema, documentIdSchema, tidyLine } from "../text";
import { SCREENED_AT_MOST, type Screened, takes } from "./contract";

/** Whether the app must keep renewing its lease, because no push can reach this helper. */
type Reach = { needsLease: boolean };

export const matchingCalls = {
  requestChat: takes(
    z.object({
      attemptId: attemptIdSchema,
      topicId: documentIdSchema,
      note: z
        .string()
        .max(SCREENED_AT_MOST)
        .nullish()
        .transform((note) => tidyLine(note ?? "")),
      skipPreferences: z.boolean().nullish(),
    }),
  ).gives<Screened>(),
  /** Also clears an expired request from view. */
  cancelRequest: takes(z.object({ requestId: documentIdSchema })).gives(),
  answerOffer: takes(z.object({ requestId: documentIdSchema, accept: z.boolean() })).gives(),
  setAvailability: takes(
    z.object({ available: z.boolean(), reason: z.literal("permission").nullish() }),
  ).gives<Reach>(),
  renewLease: takes(z.object({})).gives<Reach>(),
  /** A token belongs to one account: saving it takes it from any other. */
  saveDevice: takes(z.object({ device: deviceSchema.nullable() })).gives(),
  /** Pushes to the caller's own phone, if a push can reach it. */
  sendTestAlert: takes(z.object({})).gives<{ pushed: boolean }>(),
  /** Before signing out: switches the light off, cancels a request and forgets this device's token. */
  leaveDevice: takes(z.object({ token: deviceSchema.shape.token.nullable() })).gives(),
};
