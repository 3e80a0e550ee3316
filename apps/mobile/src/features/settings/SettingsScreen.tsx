import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar } from "@/components/Avatar";
import { Lantern } from "@/components/Lantern";
import { Column } from "@/components/Layout";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useMe } from "@/features/session/session";
import { useServices } from "@/providers/services";
import { sizes } from "@/theme/tokens";
import { AboutYouSection } from "./AboutYouSection";
import { AccountSection } from "./AccountSection";
import { AlertsSection } from "./AlertsSection";
import { CommunitySection } from "./CommunitySection";
import { LockBanner } from "./LockBanner";
import { MatchingSection } from "./MatchingSection";
import { ThemeSection } from "./ThemeSection";
import { usePreferences } from "./usePreferences";

export function SettingsScreen(): ReactNode {
  const { username, role } = useMe();
  const { preferences } = usePreferences();
  const { version } = useServices().config;
  return (
    <Screen title="Settings" back="/profile" gap="xl">
      <LockBanner />
      <ListGroup>
        <ListRow
          leading={<Avatar id={preferences.avatarId} size={sizes.header} />}
          title={username}
          subtitle="Change your avatar"
          onPress={() => router.navigate("/settings/avatar")}
        />
      </ListGroup>
      {role === "student" && <MatchingSection />}
      <AboutYouSection />
      <AlertsSection />
      <ThemeSection />
      <CommunitySection />
      <AccountSection />
      <Column gap="none" align="center">
        <Lantern size={sizes.header} />
        <Text variant="caption" color="muted" selectable>
          Porchlight {version}
        </Text>
      </Column>
    </Screen>
  );
}
