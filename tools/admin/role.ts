import { parseMailbox } from "@porchlight/domain/mailbox";
import type { AccountRole } from "@porchlight/domain/user";
import { findStudent } from "@porchlight/functions/account/student";
import { withdraw } from "@porchlight/functions/account/withdraw";
import type { Services } from "@porchlight/functions/services";
import { attempt } from "@porchlight/functions/store/attempt";
import { collectionsOf } from "@porchlight/functions/store/collections";
import { InputError } from "./inputError";
import type { Project } from "./project";

type StaffMember = { email: string; campusId: string; role: AccountRole };

/**
 * An operator's machine has no push relay, task queue or server secret, and withdrawing needs none: a request
 * that loses its helper keeps a stored deadline, at which the server's own sweep offers it to the next.
 */
function servicesOf({ db, auth }: Project): Services {
  const serverOnly = (): never => {
    throw new Error("Only the server can do this.");
  };
  return {
    db,
    auth,
    // True keeps a freed helper in the match index. The server checks that they can be reached before an offer.
    push: { reachesClosedApps: true, send: serverOnly },
    scheduler: { wakeAt: async () => {} },
    mailboxSecret: serverOnly,
  };
}

/** Sets a role in the user document and the token claim. Running it again mends the two if they differ. */
export async function setRole(
  project: Project,
  typedEmail: string,
  role: AccountRole,
  { dryRun = false } = {},
): Promise<StaffMember & { was: AccountRole }> {
  const email = parseMailbox(typedEmail)?.address;
  if (!email) throw new InputError(`"${typedEmail}" is not an e-mail address.`);
  const noProfile = new InputError(
    `${email} has no profile. Check the address, or ask them to sign in and finish Profile setup, then run this again.`,
  );
  const [account] = (await project.auth.getUsers([{ email }])).users;
  // Anyone can make an unverified account for any address.
  if (!account?.emailVerified) throw noProfile;

  const { result } = await attempt(servicesOf(project), async (change) => {
    const [user] = await change.read(change.store.users.doc(account.uid));
    if (!user || user.status === "deleted") throw noProfile;
    if (user.status === "suspended" && role !== "student") {
      throw new InputError(`${email} is suspended. A moderator of their campus has to reinstate them first.`);
    }
    const was = user.role;
    if (!dryRun && was !== role) {
      user.role = role;
      const student = await findStudent(change, account.uid);
      if (student) await withdraw(change, student);
    }
    return { email, campusId: user.campusId, role, was };
  });
  // The document goes first, since it alone is enough to take a role away.
  if (!dryRun) await project.auth.setCustomUserClaims(account.uid, { ...account.customClaims, role });
  return result;
}

export async function listStaff({ db, auth }: Project): Promise<StaffMember[]> {
  const { docs } = await collectionsOf(db).users.where("role", "!=", "student").get();
  return Promise.all(
    docs
      .map((doc) => doc.data())
      .filter((user) => user.status !== "deleted")
      .map(async ({ authId, campusId, role }) => {
        const [account] = (await auth.getUsers([{ uid: authId }])).users;
        return { email: account?.email ?? "(no sign-in account)", campusId, role };
      }),
  );
}
