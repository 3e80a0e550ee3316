import { historyQuery } from "@porchlight/client/helpingTime";
import { FlashList } from "@shopify/flash-list";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { Column } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { SkeletonRows } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { Text } from "@/components/Text";
import { useMe } from "@/features/session/session";
import { useClient } from "@/providers/services";
import { space } from "@/theme/tokens";
import { counted, minutesInWords } from "./helpingWords";
import { HistoryLine } from "./HistoryLine";
import { historyRows } from "./historyRows";
import { NotLoaded } from "./NotLoaded";

function HistoryList(): ReactNode {
  const client = useClient();
  const me = useMe();
  const history = useInfiniteQuery(historyQuery(client, me));
  const { data, hasNextPage, isError, isPaused } = history;
  const loadMore = (): unknown => history.fetchNextPage({ cancelRefetch: false });

  return (
    <FlashList
      // Rows are not controls, so a browser's keyboard has to be able to land on the list itself.
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      data={historyRows(data?.pages.flat() ?? [], client.clock.now())}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HistoryLine row={item} />}
      onEndReached={() => hasNextPage && !isError && loadMore()}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Text color="muted">
          You’ve given{" "}
          <Text strong>
            {minutesInWords(me.helpingSeconds)} in {counted(me.chatsHelped, "chat")}
          </Text>
          . This list holds nothing about who you talked to or what was said.
        </Text>
      }
      ListFooterComponent={
        !data || hasNextPage ? (
          <Column style={styles.more}>
            <NotLoaded query={{ isError, isPaused, refetch: data ? loadMore : history.refetch }}>
              <SkeletonRows count={data ? 1 : 5} label="Loading your history" />
            </NotLoaded>
          </Column>
        ) : null
      }
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { chatsHelped } = useMe();
  return (
    <Screen title="Helping history" back="/profile" scroll={chatsHelped === 0}>
      {chatsHelped > 0 ? (
        <HistoryList />
      ) : (
        <StatusView
          icon={ClockCounterClockwiseIcon}
          tone="lamp"
          message="Each chat you help in will be listed here, with its topic, day and minutes."
          action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: space.lg }, more: { paddingTop: space.lg } });
