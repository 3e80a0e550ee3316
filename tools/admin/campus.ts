import { isDeepStrictEqual } from "node:util";
import { type Campus, campusSchema } from "@porchlight/domain/campus";
import type { Firestore, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { type CampusInput, parseCampusInput } from "./campusInput";
import { InputError } from "./inputError";

type Saved = { campus: Campus; outcome: "added" | "updated" | "unchanged" };

/** Forgiving, since the campus may have been typed into the console. */
function domainsOf(campus: QueryDocumentSnapshot): string[] {
  return [campus.get("emailDomains") ?? []].flat().map((domain) => String(domain).trim().toLowerCase());
}

/** Adds a campus, or changes the given fields of one. */
export async function saveCampus(db: Firestore, input: CampusInput, { dryRun = false } = {}): Promise<Saved> {
  const { id, ...given } = parseCampusInput(input);
  const changes = Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined));
  const campuses = db.collection("campuses");

  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(campuses);
    const stored = docs.find((doc) => doc.id === id)?.data();
    if (!stored && !(given.name && given.emailDomains && given.country)) {
      throw new InputError(`There is no campus "${id}" yet. To add it, give its name, domains and country.`);
    }
    const parsed = campusSchema.safeParse({ active: true, ...stored, ...changes, id });
    if (!parsed.success) {
      const fields = parsed.error.issues.map((issue) => String(issue.path[0]));
      throw new InputError(`Campus "${id}" is stored without a usable ${fields.join(", ")}. Give that too.`);
    }
    const campus = parsed.data;

    const clashes = docs
      .filter((other) => other.id !== id)
      .flatMap((other) =>
        domainsOf(other)
          .filter((domain) => campus.emailDomains.includes(domain))
          .map((domain) => `${domain} already belongs to campus "${other.id}". Take it from there first.`),
      );
    if (clashes.length > 0) throw new InputError(...clashes);

    if (isDeepStrictEqual(stored, { ...stored, ...campus })) return { campus, outcome: "unchanged" };
    if (!dryRun) transaction.set(campuses.doc(id), campus, { merge: true });
    return { campus, outcome: stored ? "updated" : "added" };
  });
}
