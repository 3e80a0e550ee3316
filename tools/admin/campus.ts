import { isDeepStrictEqual } from "node:util";
import { type Campus, campusSchema } from "@porchlight/domain/campus";
import type { DocumentData, Firestore } from "firebase-admin/firestore";
import { type CampusInput, parseCampusInput } from "./campusInput";
import { InputError } from "./inputError";

type Saved = { campus: Campus; outcome: "added" | "updated" | "unchanged"; droppedDomains: string[] };

/** Forgiving, since the campus may have been typed into the console. */
function domainsOf(campus: DocumentData | undefined): string[] {
  return [campus?.emailDomains ?? []].flat().map((domain) => String(domain).trim().toLowerCase());
}

function campusOf(id: string, fields: DocumentData): Campus {
  const { data, error } = campusSchema.safeParse({ ...fields, id });
  if (!error) return data;
  const names = error.issues.map((issue) => String(issue.path[0])).join(", ");
  throw new InputError(`Campus "${id}" is stored without a usable ${names}. Set that with \`campus save\`.`);
}

export async function listCampuses(db: Firestore): Promise<Campus[]> {
  const { docs } = await db.collection("campuses").get();
  return docs.map((doc) => campusOf(doc.id, doc.data()));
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
    const campus = campusOf(id, { active: true, ...stored, ...changes });

    const clashes = docs
      .filter((other) => other.id !== id)
      .flatMap((other) =>
        domainsOf(other.data())
          .filter((domain) => campus.emailDomains.includes(domain))
          .map((domain) => `${domain} already belongs to campus "${other.id}". Take it from there first.`),
      );
    if (clashes.length > 0) throw new InputError(...clashes);

    const { id: _, ...fields } = campus;
    const droppedDomains = domainsOf(stored).filter((domain) => !domainsOf(campus).includes(domain));
    if (isDeepStrictEqual(stored, { ...stored, ...fields }))
      return { campus, outcome: "unchanged", droppedDomains };
    if (!dryRun) transaction.set(campuses.doc(id), fields, { merge: true });
    return { campus, outcome: stored ? "updated" : "added", droppedDomains };
  });
}
