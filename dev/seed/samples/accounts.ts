import { setRole } from "../../../tools/admin/role";
import { sampleAccounts } from "../../samples";
import type { SeedTools } from "../seed";

export default async function seedAccounts({ services, signIn }: SeedTools): Promise<void> {
  await signIn(sampleAccounts.student);
  await signIn(sampleAccounts.helper);
  const { email } = await signIn(sampleAccounts.moderator);
  await setRole(services, email, "moderator");
}
