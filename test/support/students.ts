import { randomBytes } from "node:crypto";
import type { Campus } from "@porchlight/domain/campus";
import { signInStudent, type Student, type StudentProfile } from "../../dev/student";
import { setRole } from "../../tools/admin/role";
import { services, standIns } from "./services";
import { addresses } from "./stack";

export { askForChat, messagesOf, say, startChat } from "../../dev/chats";
export type { Student };

const unique = () => randomBytes(6).toString("hex");
const signedIn: Student[] = [];

/** A campus of its own is what keeps one test apart from every other. */
export async function newCampus(changes: Partial<Campus> = {}): Promise<Campus> {
  const { id = `campus-${unique()}`, ...rest } = changes;
  const fields = {
    name: "Test University",
    emailDomains: [`${id}.example`],
    active: true,
    country: "US",
    contact: null,
    ...rest,
  } satisfies Omit<Campus, "id">;
  await services.db.doc(`campuses/${id}`).set(fields);
  return { id, ...fields };
}

export function newAddress(campus: Campus) {
  return `student-${unique()}@${campus.emailDomains[0]}`;
}

/** Signs in by the mailed code. With an existing student's address, this is their second device. */
export async function signInAs(email: string, profile?: StudentProfile) {
  const student = await signInStudent(addresses, email, profile);
  signedIn.push(student);
  return student;
}

/** By default an English speaker of undisclosed gender who has been homesick, with the light off. */
export function newStudent(campus: Campus, profile?: StudentProfile) {
  return signInAs(newAddress(campus), profile);
}

/** A student whose light is on. */
export async function newHelper(campus: Campus, profile?: StudentProfile) {
  const helper = await newStudent(campus, profile);
  await helper.call("setAvailability", { available: true });
  await helper.until(({ user }) => user.helperAvailable);
  return helper;
}

export async function newModerator(campus: Campus, profile?: StudentProfile) {
  const moderator = await newStudent(campus, profile);
  await setRole(services, moderator.email, "moderator");
  await moderator.client.auth.currentUser?.getIdToken(true);
  await moderator.until(({ user }) => user.role === "moderator");
  return moderator;
}

/** Every push that the server has sent to the student, oldest first. */
export async function pushesTo({ uid }: Student) {
  return (await standIns.pushLog(uid)).sent;
}

export async function closeStudents() {
  await Promise.all(signedIn.splice(0).map((student) => student.close()));
}
