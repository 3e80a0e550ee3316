import { Fragment, type ReactNode } from "react";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { contactsOfLine } from "@/features/crisis/crisisWords";
import { EmergencyCallButton } from "@/features/crisis/EmergencyCallButton";
import { useCrisisContacts } from "@/features/crisis/useCrisisContacts";
import { space } from "@/theme/tokens";
import { ContactRow } from "./ContactRow";

/** The contacts that ship inside the app, so they are here before anything has loaded. */
export function UrgentHelp(): ReactNode {
  const { lines } = useCrisisContacts();
  return (
    <Column style={{ paddingTop: space.xs, paddingBottom: space.md }}>
      <Card tone="alarm">
        <Column gap="xxs">
          <Text variant="heading" level={2}>
            Emergency
          </Text>
          <Text>If you or someone else is in danger, call now.</Text>
        </Column>
        <EmergencyCallButton variant="solid" />
      </Card>
      <Card gap="lg">
        {lines.map((line, index) => (
          <Fragment key={line.name}>
            {index > 0 && <Divider />}
            <Column>
              <Column gap="xxs">
                <Text variant="label" level={3}>
                  {line.name}
                </Text>
                <Text variant="caption" color="live" strong>
                  Free, day and night
                </Text>
              </Column>
              <ContactRow name={line.name} contacts={contactsOfLine(line)} webLabel="Chat online" />
            </Column>
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
