import { catchUpWithRole } from "@porchlight/client/connection";
import { mayModerate } from "@porchlight/domain/review";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { StatusView } from "@/components/StatusView";
import { useMe } from "@/features/session/session";
import { useClient } from "@/providers/services";
import { NotLoaded } from "./NotLoaded";
import type { screens } from "./screens";

/** Checks the role, and only then fetches the area's code, which students never need. */
function ForModerators({ screen }: { screen: keyof typeof screens }): ReactNode {
  const client = useClient();
  const allowed = mayModerate(useMe());
  const code = useQuery({
    queryKey: ["moderatorScreens"],
    enabled: allowed,
    staleTime: Infinity,
    queryFn: () => Promise.all([loadScreens(), catchUpWithRole(client, "moderator")]),
  });
  const Loaded = allowed ? code.data?.[0][screen] : undefined;
  if (Loaded) return <Loaded />;
  return (
    <Screen title="Moderation">
      {allowed ? (
        <NotLoaded source={code} />
      ) : (
        <StatusView
          icon={LockSimpleIcon}
          title="This area is for campus moderators"
          message="If that should be you, ask the people who run Porchlight on your campus."
          action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
        />
      )}
    </Screen>
  );
}

async function loadScreens(): Promise<typeof screens> {
  return (await import("./screens")).screens;
}

export const SectionsRoute = (): ReactNode => <ForModerators screen="SectionTabs" />;
export const QueueRoute = (): ReactNode => <ForModerators screen="QueueScreen" />;
export const ItemRoute = (): ReactNode => <ForModerators screen="ItemScreen" />;
export const StudentsRoute = (): ReactNode => <ForModerators screen="StudentsScreen" />;
export const ResourcesRoute = (): ReactNode => <ForModerators screen="CampusResourcesScreen" />;
export const InsightsRoute = (): ReactNode => <ForModerators screen="InsightsScreen" />;
export const AuditRoute = (): ReactNode => <ForModerators screen="AuditScreen" />;
