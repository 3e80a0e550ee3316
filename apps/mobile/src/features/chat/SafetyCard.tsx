import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { CrisisButtons } from "@/features/crisis/CrisisButtons";
import { CampusContacts } from "./CampusContacts";

type Props = { title?: string; message?: string; footnote?: string };

/** Crisis contacts, one tap each. By default it speaks to the student whose words brought it. */
export function SafetyCard({
  title = "You don’t have to carry this alone",
  message = "Trained counselors answer day and night, free.",
  footnote,
}: Props): ReactNode {
  return (
    <Card tone="alarm" role="group" aria-label="Safety card">
      <Column gap="xs">
        <Row gap="md">
          <Icon icon={HandHeartIcon} color="alarm" size={24} />
          <Text variant="heading" level={2} grow>
            {title}
          </Text>
        </Row>
        <Text color="muted">{message}</Text>
      </Column>
      <Column gap="sm">
        <CrisisButtons />
        <CampusContacts />
      </Column>
      {footnote ? (
        <Text variant="caption" color="muted">
          {footnote}
        </Text>
      ) : null}
    </Card>
  );
}
