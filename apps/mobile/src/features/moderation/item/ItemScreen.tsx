import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { goBack } from "@/lib/goBack";
import { OfflineNote } from "../OfflineNote";
import { ItemPane } from "./ItemPane";

/** One item on a page of its own: on a phone, and from the audit log or an alert. */
export function ItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Review" back="/moderation" scroll={false}>
      <OfflineNote />
      <ItemPane key={id} caseId={id} narrow next={{ label: "Done", onPress: () => goBack("/moderation") }} />
    </Screen>
  );
}
