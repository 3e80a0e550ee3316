import { type Campus, campusSchema } from "@porchlight/domain/campus";
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  where,
} from "firebase/firestore";
import type { Client } from "./client";
import { fieldsOf } from "./documents";

export async function findCampus(client: Client, domain: string): Promise<Campus | null> {
  const { docs } = await getDocsFromServer(
    query(
      collection(client.db, "campuses"),
      where("emailDomains", "array-contains", domain),
      where("active", "==", true),
      limit(1),
    ),
  );
  return docs[0] ? campusSchema.parse(fieldsOf(docs[0])) : null;
}

export async function fetchCampus(client: Client, id: string): Promise<Campus> {
  return campusSchema.parse(fieldsOf(await getDocFromServer(doc(client.db, "campuses", id))));
}
