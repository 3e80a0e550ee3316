import { addressesOf } from "../../dev/stack/settings";

/** Whether the tests use the running `npm run dev` instead of a stack of their own. */
export const attached = process.env.PORCHLIGHT_ATTACH === "1";

export const addresses = addressesOf(attached ? "dev" : "test");
