import type { Client } from "@porchlight/client/client";
import { watchSignIn } from "@porchlight/client/signIn";
import { Fragment, type ReactNode, useEffect, useState } from "react";
import { Section } from "@/components/Section";
import { standInsAt } from "../../standIns/remote";
import { addresses } from "../device";
import { PanelButton } from "./PanelButton";

const standIns = standInsAt(addresses);

export function PracticeSections({ client }: { client: Client }): ReactNode {
  const [uid, setUid] = useState<string | null>(null);
  useEffect(() => watchSignIn(client, setUid), [client]);
  if (!uid) return null;
  return (
    <Fragment key={uid}>
      <Section title="Practice peer" hint="A script that plays the other student.">
        <PanelButton
          label="Have it help me"
          done="Its light is on for one chat. Ask for one from Home."
          run={() => standIns.callPracticePeer(uid, "helper")}
        />
        <PanelButton
          label="Have it ask for help"
          done="It has asked. The offer comes once your light is on."
          run={() => standIns.callPracticePeer(uid, "seeker")}
        />
      </Section>
      <Section title="Time" hint="Runs out the clock on your offer, wait or chat.">
        <PanelButton label="Skip to the next deadline" run={() => standIns.skipToNextDeadline(uid)} />
      </Section>
    </Fragment>
  );
}
