import { type QueueFilter, watchQueue } from "@porchlight/client/moderation";
import type { Case } from "@porchlight/domain/moderation";
import { router } from "expo-router";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { type ComponentProps, type ReactNode, useState } from "react";
import { ScrollView } from "react-native";
import { Button } from "@/components/Button";
import type { Card } from "@/components/Card";
import { getRadioTabIndex } from "@/components/getRadioTabIndex";
import { Lantern } from "@/components/Lantern";
import { Column, Row } from "@/components/Layout";
import { StatusView } from "@/components/StatusView";
import { useWide } from "@/lib/useWide";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";
import { ItemPane } from "../item/ItemPane";
import { NotLoaded } from "../NotLoaded";
import { SectionScreen } from "../SectionScreen";
import { useLivePages } from "../useLive";
import { useNow } from "../useNow";
import { QueueCard } from "./QueueCard";
import { QueueFilters } from "./QueueFilters";

const LIST_WIDTH = 390;

const whenEmpty: Record<QueueFilter, { title: string; message: string }> = {
  open: { title: "Nothing is waiting", message: "New reports and flags appear here as they come in." },
  reports: { title: "No open reports", message: "Choose Open to see the flags too." },
  flags: { title: "No open flags", message: "Choose Open to see the reports too." },
  closed: { title: "Nothing closed yet", message: "An item moves here once it’s decided." },
};

export function QueueScreen(): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  const now = useNow();
  const [filter, setFilter] = useState<QueueFilter>("open");
  const queue = useLivePages<Case>(filter, (desk, watcher, count) =>
    watchQueue(desk, filter, count, watcher),
  );
  const ids = queue.data?.map(({ id }) => id) ?? [];

  // Once an item is showing it stays, however the list moves, so a press never lands on another student.
  const [shownId, setShownId] = useState<string>();
  if (wide && !shownId && ids[0]) setShownId(ids[0]);
  const nextId = filter === "closed" ? undefined : ids.find((id) => id !== shownId);

  function pick(value: QueueFilter): void {
    setFilter(value);
    setShownId(undefined);
  }

  /** Beside the pane, arrow keys move through the list and Tab leaves it for the item. */
  function behaviorOf(id: string): ComponentProps<typeof Card> {
    if (!wide) return { onPress: () => router.push({ pathname: "/moderation/item/[id]", params: { id } }) };
    const selected = id === shownId;
    return {
      role: "radio",
      "aria-checked": selected,
      selected,
      tabIndex: getRadioTabIndex(id, ids, shownId),
      onPress: () => setShownId(id),
    };
  }

  return (
    <SectionScreen section="Queue" panes>
      <Row gap="none" align="stretch" grow>
        <ScrollView style={wide && styles.side} contentContainerStyle={styles.list}>
          <QueueFilters filter={filter} onChange={pick} listedIds={ids} />
          {!queue.data && <NotLoaded source={queue} />}
          {queue.data?.length === 0 && (
            <StatusView icon={CheckCircleIcon} tone="live" {...whenEmpty[filter]} />
          )}
          {ids.length > 0 && (
            <Column role={wide ? "radiogroup" : "group"} aria-label="Items">
              {queue.data?.map((item) => (
                <QueueCard key={item.id} item={item} now={now} {...behaviorOf(item.id)} />
              ))}
            </Column>
          )}
          {queue.showMore && <Button label="Show more" variant="second" onPress={queue.showMore} />}
        </ScrollView>
        {shownId && (
          <Column grow style={!wide && styles.away}>
            <ItemPane
              key={shownId}
              caseId={shownId}
              next={nextId ? { label: "Next item", onPress: () => setShownId(nextId) } : undefined}
            />
          </Column>
        )}
        {wide && !shownId && (
          <Column align="center" justify="center" grow>
            <Lantern size={160} />
          </Column>
        )}
      </Row>
    </SectionScreen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  side: { flexGrow: 0, flexShrink: 0, width: LIST_WIDTH, borderRightWidth: 1, borderColor: colors.line },
  // Hidden rather than closed, so that turning a tablet keeps the moderator's place.
  away: { display: "none" },
  list: { flexGrow: 1, gap: space.md, padding: space.lg },
}));
