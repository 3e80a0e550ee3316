import path from "node:path";
import { fileURLToPath } from "node:url";
import { countrySchema } from "@porchlight/domain/crisisContacts";
import { type AccountRole, roleSchema } from "@porchlight/domain/user";
import { Command, InvalidArgumentError, Option } from "commander";
import { listCampuses, saveCampus } from "./campus";
import { readContentPack } from "./contentPack";
import { importContent } from "./importContent";
import { InputError } from "./inputError";
import { openProject, type Project } from "./project";
import { listStaff, setRole } from "./role";
import { campusSummary, importSummary } from "./summaries";
import { resolveTarget } from "./target";

type CampusOptions = {
  name?: string;
  domains?: string[];
  country?: string;
  contact?: string;
  active?: true;
  inactive?: true;
};

const program = new Command("npm run admin --")
  .description("Bring a campus online: its mail domains, its staff and its content.")
  .option("-p, --project <id>", "the Firebase project to work on (required)")
  .option("--dry-run", "check everything and say what would change, without writing")
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError("Add --help to see how. Options need the -- after `npm run admin`.")
  .addHelpText(
    "after",
    `
It works on the emulators when FIRESTORE_EMULATOR_HOST and
FIREBASE_AUTH_EMULATOR_HOST are set, and otherwise on the real project.

Examples:
  npm run admin -- -p my-project campus save north --name "North College" --domains north.example --country US
  npm run admin -- -p my-project content import
  npm run admin -- -p my-project role grant dean@north.example moderator`,
  )
  .hook("postAction", () => {
    if (settings().dryRun) console.log("Dry run: nothing was written.");
  });

function settings(): { project?: string; dryRun?: boolean } {
  // Typed before the --, the flag goes to npm, which runs the script all the same.
  return { dryRun: process.env.npm_config_dry_run === "true", ...program.opts() };
}

function connect(): Promise<Project> {
  const { project } = settings();
  if (project === undefined) throw new InputError("Name the project: npm run admin -- --project <id> ...");
  const target = resolveTarget(project, process.env);
  console.log(target.label);
  return openProject(target);
}

function staffRole(typed: string): AccountRole {
  const { data } = roleSchema.exclude(["student"]).safeParse(typed.trim().toLowerCase());
  if (!data) throw new InvalidArgumentError("Use moderator or editor.");
  return data;
}

async function changeRole(address: string, role: AccountRole): Promise<void> {
  const { email, campusId, was } = await setRole(await connect(), address, role, settings());
  console.log(`${email} at ${campusId}: ${was === role ? `already ${role}` : `${was} -> ${role}`}`);
}

const campus = program.command("campus").description("add, change or list campuses");
campus
  .command("save")
  .description("add a campus, or change the given fields of one")
  .argument("<id>", "a short name that never changes, such as north-state")
  .option("--name <name>", "the name that students see")
  .option("--domains <domains...>", "all of its mail domains, each sub-domain too; replaces the list")
  .option("--country <code>", `picks the crisis contacts: ${countrySchema.options.join(", ")}`)
  .option("--contact <text>", 'how students reach its moderators; "" removes it')
  .option("--active", "open it for sign-in, as a new campus is")
  .addOption(new Option("--inactive", "close it for sign-in").conflicts("active"))
  .action(async (id: string, { domains, active, inactive, ...fields }: CampusOptions) => {
    const { db } = await connect();
    const input = { ...fields, id, emailDomains: domains, active: inactive ? false : active };
    const saved = await saveCampus(db, input, settings());
    console.log(`Campus ${saved.outcome}.\n${campusSummary(saved.campus)}`);
    if (saved.droppedDomains.length > 0) console.log(`No longer listed: ${saved.droppedDomains.join(", ")}`);
  });
campus
  .command("list")
  .description("show every campus")
  .action(async () => {
    const campuses = await listCampuses((await connect()).db);
    console.log(campuses.map(campusSummary).join("\n") || "No campuses yet. Add one with `campus save`.");
  });

const role = program.command("role").description("grant, remove or list staff roles");
role
  .command("grant")
  .description("give a role to someone who has set up their profile; any request or chat of theirs ends")
  .argument("<email>", "the address that they sign in with")
  .argument("<role>", "moderator (of their own campus) or editor", staffRole)
  .action(changeRole);
role
  .command("remove")
  .description("make someone a student again, at once")
  .argument("<email>", "the address that they sign in with")
  .action((email: string) => changeRole(email, "student"));
role
  .command("list")
  .description("show every moderator and editor")
  .action(async () => {
    const lines = (await listStaff(await connect())).map(
      (one) => `${one.campusId}  ${one.role}  ${one.email}`,
    );
    console.log(lines.sort().join("\n") || "No staff yet. Add someone with `role grant`.");
  });

program
  .command("content")
  .description("import topics, prompts, resources and articles")
  .command("import")
  .description("load a folder, keeping whatever editors have changed or deleted since the last import")
  .argument("[folder]", "laid out like content/, which is the default")
  .option("--overwrite <paths...>", "undo editors' changes to these, such as articles/the-roommate-talk")
  .action(async (folder: string | undefined, { overwrite }: { overwrite?: string[] }) => {
    const pack = readContentPack(
      folder === undefined
        ? fileURLToPath(new URL("../../content", import.meta.url))
        : // npm runs scripts from the root; INIT_CWD is where the command was typed.
          path.resolve(process.env.INIT_CWD ?? ".", folder),
    );
    const { db } = await connect();
    console.log(importSummary(await importContent(db, pack, { ...settings(), overwrite })));
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error((error as Error).message);
  console.error(
    error instanceof InputError ? "Nothing was written." : "It is safe to run the command again.",
  );
  // A connection that is still being retried would keep the process alive.
  process.exit(1);
}
