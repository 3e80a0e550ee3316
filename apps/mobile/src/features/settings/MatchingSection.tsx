import type { ReactNode } from "react";
import { ListGroup } from "@/components/ListGroup";
import { Section } from "@/components/Section";
import { SwitchRow } from "@/components/SwitchRow";
import { Text } from "@/components/Text";
import { usePreferences } from "./usePreferences";

export function MatchingSection(): ReactNode {
  const { preferences, change, locked } = usePreferences();
  const undisclosed = preferences.gender === "undisclosed";
  return (
    <Section title="Matching" hint="For when you ask to talk. Either can make the wait longer.">
      <ListGroup>
        <SwitchRow
          title="Same language"
          subtitle="Only peers who share one of yours"
          value={preferences.prefSameLanguage}
          disabled={locked}
          onChange={(prefSameLanguage) => change({ prefSameLanguage })}
        />
        <SwitchRow
          title="Same gender"
          subtitle="Only peers of your gender"
          value={preferences.prefSameGender && !undisclosed}
          disabled={locked || undisclosed}
          onChange={(prefSameGender) => change({ prefSameGender })}
        />
      </ListGroup>
      {undisclosed && (
        <Text variant="caption" color="muted">
          Same gender is off because you haven’t given yours. You can add it below.
        </Text>
      )}
    </Section>
  );
}
