import { z } from "zod";
import { profileSchema } from "../user";
import { usernameSchema } from "../username";
import { takes } from "./contract";

export const accountCalls = {
  /** Does nothing, but like every call it sets the client's clock. */
  syncClock: takes(z.object({})).gives(),
  freeUsernames: takes(z.object({})).gives<string[]>(),
  createProfile: takes(profileSchema.extend({ username: usernameSchema })).gives(),
  /** Repeating it changes nothing. */
  deleteAccount: takes(z.object({})).gives(),
};
