import type { Resource } from "@porchlight/domain/content";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { Icon, IconTile } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { space } from "@/theme/tokens";
import { ContactRow } from "./ContactRow";
import { formatHours, isAlwaysOpen } from "./formatHours";
import { kindLooks } from "./kindLooks";
import { contactsOfResource } from "./resourceContacts";

export function ResourceEntry({ resource }: { resource: Resource }): ReactNode {
  const { name, kind, campusId, description, hours } = resource;
  const { label, icon, tone } = kindLooks[kind];
  const hoursColor = hours && isAlwaysOpen(hours) ? "live" : "muted";
  return (
    <Card style={{ marginBottom: space.md }}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="xxs" grow>
          <Text variant="label" level={3}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {campusId ? `${label} · Your campus` : label}
          </Text>
        </Column>
      </Row>
      {description ? <Text color="muted">{description}</Text> : null}
      {hours ? (
        <Row>
          <Icon icon={ClockIcon} color={hoursColor} size={16} />
          <Text variant="caption" color={hoursColor} strong grow>
            {formatHours(hours)}
          </Text>
        </Row>
      ) : null}
      <ContactRow name={name} contacts={contactsOfResource(resource)} webLabel="Website" />
    </Card>
  );
}
