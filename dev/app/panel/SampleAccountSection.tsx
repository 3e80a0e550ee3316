import type { Client } from "@porchlight/client/client";
import type { ReactNode } from "react";
import { Row } from "@/components/Layout";
import { Section } from "@/components/Section";
import { signOut } from "@/features/session/signOut";
import { signInByMail } from "../../mailbox";
import { sampleAccounts } from "../../samples";
import { addresses } from "../device";
import { PanelButton } from "./PanelButton";

const choices = {
  Student: sampleAccounts.student,
  Helper: sampleAccounts.helper,
  Moderator: sampleAccounts.moderator,
};

export function SampleAccountSection({ client }: { client: Client }): ReactNode {
  async function become(email: string): Promise<void> {
    await signOut(client);
    await signInByMail(client, addresses, email);
  }
  return (
    <Section title="Sample accounts" hint="Each signs this tab in with its own mailed code.">
      <Row align="flex-start" wrap>
        {Object.entries(choices).map(([label, { email }]) => (
          <PanelButton key={email} label={label} run={() => become(email)} />
        ))}
      </Row>
    </Section>
  );
}
