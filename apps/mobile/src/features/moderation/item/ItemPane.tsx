import { type CaseFile, watchCaseFile } from "@porchlight/client/moderation";
import { allowedActions, reviewOf } from "@porchlight/domain/review";
import { router } from "expo-router";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { type ReactNode, useState } from "react";
import { ScrollView } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { InlineError } from "@/components/InlineError";
import { Column } from "@/components/Layout";
import { StatusView } from "@/components/StatusView";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";
import { NotLoaded } from "../NotLoaded";
import { reviewsByUrgency, tagOf } from "../queue/caseSummary";
import { useLive } from "../useLive";
import { useNow } from "../useNow";
import { CareNote } from "./CareNote";
import { DecisionBar, type BarLayout } from "./DecisionBar";
import { EvidenceList } from "./EvidenceList";
import { StudentHeading } from "./StudentHeading";
import { TranscriptExcerpt } from "./TranscriptExcerpt";
import { useDecisions } from "./useDecisions";

export function ItemPane({ caseId, ...layout }: BarLayout & { caseId: string }): ReactNode {
  const file = useLive<CaseFile | null>(caseId, (desk, watcher) => watchCaseFile(desk, caseId, watcher));
  if (file.data) return <LoadedItem file={file.data} {...layout} />;
  return (
    <Column padding="lg" grow>
      {file.data === null ? (
        <StatusView
          title="This item isn’t in your campus’s queue"
          action={{ label: "Open the queue", onPress: () => router.dismissTo("/moderation") }}
        />
      ) : (
        <NotLoaded source={file} />
      )}
    </Column>
  );
}

function LoadedItem({ file, ...layout }: BarLayout & { file: CaseFile }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const isFooterSticky = !useIsCompactHeight();
  const { item } = file;
  const [userId, setUserId] = useState(reviewsByUrgency(item)[0]?.userId ?? "");
  const decisions = useDecisions(item, userId);
  const review = reviewOf(item, userId);
  const allowed = allowedActions(item, userId, now);
  const peer = item.people.find((person) => person.userId !== userId);
  const peerReview = peer && reviewOf(item, peer.userId);
  const inset = { paddingHorizontal: layout.narrow ? space.lg : space.xl };

  const footer = (
    <Column gap="sm" style={isFooterSticky && [styles.footer, inset]}>
      {decisions.changed && (
        <Banner
          icon={ArrowsClockwiseIcon}
          title="This item has changed"
          message="Look it over before you decide."
          trailing={<Button label="I have" variant="second" compact onPress={decisions.catchUp} />}
        />
      )}
      <InlineError message={decisions.question ? null : decisions.error} />
      <DecisionBar
        review={review}
        allowed={allowed}
        running={decisions.running}
        onAct={decisions.start}
        narrow={layout.narrow}
        next={item.state === "closed" ? layout.next : undefined}
      />
    </Column>
  );

  return (
    <Column role="region" aria-label="Item" gap="none" grow>
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={[styles.body, inset]}>
        <StudentHeading item={item} userId={userId} now={now} onSwitch={setUserId} />
        {peerReview?.open && (
          <Banner
            icon={UserIcon}
            tone={tagOf(peerReview).tone === "alarm" ? "alarm" : "lamp"}
            title={`${peer?.username} needs a decision`}
            message={tagOf(peerReview).label}
            onPress={() => setUserId(peerReview.userId)}
          />
        )}
        <CareNote review={review} />
        <EvidenceList
          file={file}
          now={now}
          onCloseChat={allowed.close_chat ? () => decisions.start("close_chat") : undefined}
        />
        <TranscriptExcerpt file={file} userId={userId} />
        {!isFooterSticky && footer}
      </ScrollView>
      {isFooterSticky && footer}
      {decisions.question && (
        <ConfirmSheet
          open
          {...decisions.question}
          busy={decisions.running !== null}
          error={decisions.error}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scroller: { outlineOffset: -space.xxs },
  body: { flexGrow: 1, gap: space.md, paddingVertical: space.lg },
  footer: { paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
