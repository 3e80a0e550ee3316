import { GraduationCapIcon } from "phosphor-react-native/src/icons/GraduationCap";
import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { CopyAction } from "@/components/CopyAction";
import { IconTile } from "@/components/Icon";
import { Row } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { SkeletonRows } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { Text } from "@/components/Text";
import { CommunityRules } from "@/features/account/CommunityRules";
import { WhoCanSeeWhat } from "@/features/account/WhoCanSeeWhat";
import { ContactButton } from "@/features/crisis/ContactButton";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";
import { useCampus } from "@/features/session/session";
import { useOnline } from "@/lib/useOnline";
import { contactIn } from "./contactIn";

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Who can see what" back="/settings">
      <WhoCanSeeWhat />
    </Screen>
  );
}

export function RulesScreen(): ReactNode {
  return (
    <Screen title="Community rules" back="/settings">
      <CommunityRules />
    </Screen>
  );
}

const actions = { mail: "Write an e-mail", call: "Call", text: "Text", web: "Open their page" };

function CampusContact(): ReactNode {
  const campus = useCampus();
  const online = useOnline();
  if (!campus) return online ? <SkeletonRows count={1} /> : <StatusView kind="offline" />;
  const contact = contactIn(campus.contact ?? "");
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={GraduationCapIcon} />
        <Text variant="heading" level={2} grow>
          {campus.name}
        </Text>
      </Row>
      <Text selectable>
        {campus.contact ??
          "Your campus hasn’t listed a contact. Its student support office can put you in touch."}
      </Text>
      {contact && <ContactButton contact={contact} label={actions[contact.kind]} />}
      {campus.contact !== null && <CopyAction text={campus.contact} variant="second" />}
    </Card>
  );
}

export function ModeratorsScreen(): ReactNode {
  return (
    <Screen title="Contact your moderators" back="/settings">
      <Text color="muted">
        Moderators are university staff. Ask them about a report, a warning, a suspension or the rules.
      </Text>
      <CampusContact />
      <Text variant="caption" color="muted">
        This happens outside Porchlight, so they’ll see your address or number. They learn your username only
        if you give it. They may not answer right away.
      </Text>
      <EmergencyStrip />
    </Screen>
  );
}
