import { z } from "zod";
import { personalKey, readStored, writeStored } from "@/lib/storage";

const enrollmentSchema = z.object({ token: z.string().nullable() });

/** That this device has been allowed to alert an account, and by which token. A browser has none. */
type Enrollment = z.infer<typeof enrollmentSchema>;

export function readEnrollment(uid: string): Promise<Enrollment | null> {
  return readStored(personalKey(uid, "alerts"), enrollmentSchema);
}

export function writeEnrollment(uid: string, enrollment: Enrollment | null): Promise<void> {
  return writeStored(personalKey(uid, "alerts"), enrollment);
}
