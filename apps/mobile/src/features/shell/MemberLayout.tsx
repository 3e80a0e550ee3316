import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { ContentKeeper } from "@/features/content/ContentKeeper";
import { ActivityGuide } from "@/features/matching/guide/ActivityGuide";
import { LeaseKeeper } from "@/features/matching/light/LeaseKeeper";
import { EmergencyAlerts } from "@/features/moderation/EmergencyAlerts";
import { NoticeSheets } from "@/features/notices/NoticeSheets";
import { Gate } from "./Gate";
import { ScreenWakeLock } from "./ScreenWakeLock";

/** Every route that needs a profile. App-wide effects and sheets that need one go beside the stack. */
export function MemberLayout(): ReactNode {
  return (
    <Gate admits="member">
      <Stack screenOptions={{ headerShown: false }} />
      <ActivityGuide />
      <ContentKeeper />
      <LeaseKeeper />
      <ScreenWakeLock />
      <NoticeSheets />
      <EmergencyAlerts />
    </Gate>
  );
}
