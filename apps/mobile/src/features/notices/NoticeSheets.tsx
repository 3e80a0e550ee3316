import { usePathname } from "expo-router";
import type { ReactNode } from "react";
import { useActivity } from "@/features/session/session";
import { CareSheet } from "./CareSheet";
import { isQuietMoment } from "./quietMoment";
import { useDueAtOpening } from "./useDueAtOpening";
import { WarningSheet } from "./WarningSheet";

/** What moderators have sent this student. Care comes at once; a warning waits. */
export function NoticeSheets(): ReactNode {
  const activity = useActivity();
  const pathname = usePathname();
  const warning = useDueAtOpening(activity?.notices.includes("warning"));
  if (!activity) return null;
  if (activity.notices.includes("care"))
    return <CareSheet inChat={activity.chat !== null} onRead={warning.putOff} />;
  return (
    warning.due &&
    !activity.barred &&
    isQuietMoment(activity, pathname) && <WarningSheet onPutOff={warning.putOff} />
  );
}
