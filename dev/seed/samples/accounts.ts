import { sampleAccounts } from "../../samples";
import type { SeedTools } from "../seed";

export default async function seedAccounts({ services, signIn }: SeedTools): Promise<void> {
  await signIn(sampleAccounts.student);
  await signIn(sampleAccounts.helper);
  const { uid } = await signIn(sampleAccounts.moderator);
  await services.auth.setCustomUserClaims(uid, {
    ...(await services.auth.getUser(uid)).customClaims,
    role: "moderator",
  });
  await services.db.doc(`users/${uid}`).update({ role: "moderator" });
}
