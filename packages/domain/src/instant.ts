import { z } from "zod";

type Stamp = { toMillis: () => number };

const stamp = z.custom<Stamp>((value) => typeof (value as Stamp | null)?.toMillis === "function");

/** Milliseconds since the epoch, from a number or from either SDK's Timestamp. */
export const instantSchema = z.union([z.number(), stamp.transform((value) => value.toMillis())]);
