import type { SummaryView } from "@porchlight/domain/activity";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { Avatar } from "@/components/Avatar";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Column } from "@/components/Layout";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { HelperWrapUp } from "@/features/profile/HelperWrapUp";
import { OfferBanner } from "@/features/matching/offer/OfferBanner";
import { useOnline } from "@/lib/useOnline";
import { Leave } from "../Leave";
import { queueQuietly } from "../messenger";
import { Opening } from "../Opening";
import { SafetyCard } from "../SafetyCard";
import { useCurrentChat } from "../useCurrentChat";
import { useTimeline } from "../useTimeline";
import { LastMessages } from "./LastMessages";
import { PeerChoices } from "./PeerChoices";
import { RatingChoice } from "./RatingChoice";
import { summaryWords } from "./summaryWords";

function EndedChat({ summary }: { summary: SummaryView }): ReactNode {
  const online = useOnline();
  const entries = useTimeline(summary);
  // In an outage, only this device knows of its cards.
  const cardShown = summary.cardShown || entries.some(({ kind }) => kind === "card");
  const { headline, detail, later } = summaryWords(summary);
  return (
    <Screen
      title="Chat summary"
      back={false}
      gap="xl"
      footer={
        <>
          <OfferBanner />
          <Button
            label="Done"
            onPress={() => queueQuietly("dismissSummary", { chatId: summary.id }, { dismissed: true })}
          />
        </>
      }
    >
      {!online && (
        <Banner
          icon={WifiSlashIcon}
          title="You’re offline"
          message="Your choices are saved, and go out when you’re back."
        />
      )}
      <Column align="center">
        <Avatar id={summary.peer.avatarId} size={72} />
        <Column gap="xxs">
          <Text variant="title" level={2} center>
            {headline}
          </Text>
          <Text color="muted" center>
            {detail}
          </Text>
        </Column>
      </Column>
      {cardShown && <SafetyCard title="Help is still here" />}
      <HelperWrapUp summary={{ ...summary, cardShown }} />
      <Column>
        <RatingChoice summary={summary} />
        {/* Above the transcript, so that reporting abuse does not mean scrolling through it again. */}
        <PeerChoices summary={summary} />
      </Column>
      <LastMessages summary={summary} entries={entries} />
      <ListGroup>
        <ListRow icon={ChatsCircleIcon} title="Chat again later" subtitle={later} />
      </ListGroup>
    </Screen>
  );
}

export function SummaryScreen(): ReactNode {
  const { loaded, chat, summary } = useCurrentChat();
  if (summary) return <EndedChat key={summary.id} summary={summary} />;
  return (
    <Screen title="Chat summary" scroll={false}>
      {!loaded && <Opening />}
      {loaded && !chat && <Leave to="/" />}
    </Screen>
  );
}
