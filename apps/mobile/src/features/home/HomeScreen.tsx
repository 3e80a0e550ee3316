import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar } from "@/components/Avatar";
import { Screen } from "@/components/Screen";
import { Touchable } from "@/components/Touchable";
import { ActiveChatBanner } from "@/features/chat/ActiveChatBanner";
import { UrgentHelpButton } from "@/features/crisis/UrgentHelpButton";
import { useCurrentChat } from "@/features/chat/useCurrentChat";
import { ForYouSection } from "@/features/content/ForYouSection";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";
import { LightSwitch } from "@/features/matching/light/LightSwitch";
import { OfferBanner } from "@/features/matching/offer/OfferBanner";
import { RequestBanner } from "@/features/matching/waiting/RequestBanner";
import { SuspendedCard } from "@/features/notices/SuspendedCard";
import { useMe, useSession } from "@/features/session/session";
import { radius, space } from "@/theme/tokens";
import { useIsSmallScreen } from "@/theme/useIsSmallScreen";
import { AskCard } from "./AskCard";
import { HomeHeading } from "./HomeHeading";
import { EditorCard, ModeratorCard } from "./StaffCards";

function ChatControls(): ReactNode {
  const request = useSession(({ activity }) => activity?.request);
  const { chat } = useCurrentChat();
  return (
    <>
      <ActiveChatBanner />
      <OfferBanner />
      {request && <RequestBanner request={request} />}
      {!chat && request?.state !== "waiting" && <AskCard />}
      <LightSwitch />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { username, avatarId, role, status } = useMe();
  const isSmallScreen = useIsSmallScreen();
  return (
    <Screen
      title="Home"
      header="large"
      gap="md"
      headerContent={<HomeHeading username={username} />}
      actions={
        <>
          {/* On a small screen the emergency strip can be below the visible area. */}
          {isSmallScreen && <UrgentHelpButton />}
          <Touchable
            aria-label="Your profile"
            onPress={() => router.navigate("/profile")}
            style={{ borderRadius: radius.full, marginRight: space.sm }}
          >
            <Avatar id={avatarId} />
          </Touchable>
        </>
      }
    >
      {role === "moderator" && <ModeratorCard />}
      {role === "editor" && <EditorCard />}
      {role === "student" && (status === "suspended" ? <SuspendedCard /> : <ChatControls />)}
      <EmergencyStrip />
      <ForYouSection />
    </Screen>
  );
}
