import { SECOND_MS } from "@porchlight/domain/limits";
import { useQuery } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { createURL, openURL } from "expo-linking";
import type { ReactNode } from "react";
import { Column, Row } from "@/components/Layout";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { readMailbox, type SignInMail } from "../../mailbox";
import { addresses } from "../device";
import { PanelButton } from "./PanelButton";

const SHOWN = 2;

export function useMails(): SignInMail[] {
  const { data = [] } = useQuery({
    queryKey: ["mails"],
    queryFn: () => readMailbox(addresses),
    refetchInterval: SECOND_MS,
  });
  return data.slice(0, SHOWN);
}

/** Where the mail's link leads, as this platform's app would be opened at it. */
function landingOf({ oobLink }: SignInMail): string {
  return createURL("/sign-in") + new URL(oobLink).search;
}

export function MailSection({ mails }: { mails: SignInMail[] }): ReactNode {
  return (
    <Section
      title="Mailbox"
      hint={
        mails.length > 0
          ? undefined
          : "Sign in with any address ending in @lakeview.example, and its mail arrives here."
      }
    >
      {mails.map((mail) => (
        <Column key={mail.oobCode} role="group" aria-label={`Mail for ${mail.email}`} gap="xs">
          <Text strong>{mail.email}</Text>
          <Text variant="tiny" color="muted" selectable>
            {mail.oobCode}
          </Text>
          <Row align="flex-start" wrap>
            <PanelButton label="Open link" run={() => openURL(landingOf(mail))} />
            <PanelButton label="Copy code" done="Copied" run={() => setStringAsync(mail.oobCode)} />
          </Row>
        </Column>
      ))}
    </Section>
  );
}
