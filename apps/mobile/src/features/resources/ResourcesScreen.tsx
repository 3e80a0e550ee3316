import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Screen } from "@/components/Screen";
import { SkeletonRows } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { ColumnList } from "@/features/content/ColumnList";
import { ListHeading } from "@/features/content/ListHeading";
import { RefreshAction } from "@/features/content/RefreshAction";
import { StoredCopyNote } from "@/features/content/StoredCopyNote";
import { useRefresh } from "@/features/content/useRefresh";
import { useOnline } from "@/lib/useOnline";
import { space } from "@/theme/tokens";
import { ResourceEntry } from "./ResourceEntry";
import { type ResourceItem, resourceItems } from "./resourceItems";
import { UrgentHelp } from "./UrgentHelp";
import { useResources } from "./useResources";

const absences = {
  empty: { title: "No campus resources yet", message: "The lines above are there for you at any hour." },
  offline: {
    message:
      "Your campus’s resources will load once you’re connected. Calls and texts need only a phone signal.",
  },
  error: { title: "Your campus’s resources didn’t load" },
};

function renderItem({ item }: { item: ResourceItem }): ReactElement {
  if (item.kind === "resource") return <ResourceEntry resource={item.resource} />;
  return (
    <View style={{ paddingTop: space.sm }}>
      <ListHeading title={item.title} first />
    </View>
  );
}

export function ResourcesScreen(): ReactNode {
  const online = useOnline();
  const { data: resources, isError, refetch } = useResources();
  const refresh = useRefresh(() => refetch({ throwOnError: true }));
  const unreachable = online ? isError && "error" : "offline";
  const absence = resources ? "empty" : unreachable;
  return (
    <Screen title="Resources" header="large" scroll={false} actions={<RefreshAction {...refresh} />}>
      <ColumnList
        data={resourceItems(resources ?? [])}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            {resources && <StoredCopyNote failed={isError} />}
            <UrgentHelp />
          </>
        }
        ListEmptyComponent={
          absence ? (
            <StatusView
              kind={absence}
              {...absences[absence]}
              action={{ label: "Check again", onPress: refresh.onRefresh }}
            />
          ) : (
            <SkeletonRows label="Loading resources" />
          )
        }
        {...refresh}
      />
    </Screen>
  );
}
