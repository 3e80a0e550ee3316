import type { Services } from "@porchlight/functions/services";
import { readContentPack } from "../../tools/admin/contentPack";
import { importContent } from "../../tools/admin/importContent";
import { fromRoot } from "../stack/settings";

export async function seedContent({ db }: Services): Promise<void> {
  await importContent(db, readContentPack(fromRoot("content")));
}
