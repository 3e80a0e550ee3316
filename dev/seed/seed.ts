import { readdir } from "node:fs/promises";
import type { Services } from "@porchlight/functions/services";
import { saveCampus } from "../../tools/admin/campus";
import { connectServices } from "../adminServices";
import { sampleCampuses } from "../samples";
import { addressesOf } from "../stack/settings";
import { signInStudent, type Student, type StudentProfile } from "../student";
import { seedContent } from "./content";

/** What the default export of each file in samples/ is called with. */
export type SeedTools = {
  services: Services;
  signIn: (account: { email: string; profile?: StudentProfile }) => Promise<Student>;
};

const addresses = addressesOf("dev");
const services = connectServices(addresses);
const students: Student[] = [];

const tools: SeedTools = {
  services,
  async signIn({ email, profile }) {
    const student = await signInStudent(addresses, email, profile);
    students.push(student);
    return student;
  },
};

for (const campus of sampleCampuses) {
  const stored = await services.db.doc(`campuses/${campus.id}`).get();
  if (!stored.exists) await saveCampus(services.db, campus);
}
await seedContent(services);

// Each sample loads once, in the order of the file names, so that what a developer does to it lasts.
const folder = new URL("samples/", import.meta.url);
for (const file of (await readdir(folder)).sort()) {
  const mark = services.db.doc(`devSamples/${file}`);
  if ((await mark.get()).exists) continue;
  const sample: { default(tools: SeedTools): Promise<void> } = await import(new URL(file, folder).href);
  await sample.default(tools);
  await mark.set({});
}

await Promise.all(students.map((student) => student.close()));
