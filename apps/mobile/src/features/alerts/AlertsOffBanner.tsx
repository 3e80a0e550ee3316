import { openSettings } from "expo-linking";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";

const browserSteps = "To allow them, select the icon beside this page’s address and turn on Notifications.";

/** Says what is missed without notifications, and shows the way to the setting. */
export function AlertsOffBanner({ title, message }: { title: string; message: string }): ReactNode {
  // A page cannot open the browser's settings.
  if (Platform.OS === "web")
    return <Banner icon={BellSlashIcon} title={title} message={`${message} ${browserSteps}`} />;
  return (
    <Banner icon={BellSlashIcon} title={title} message={message}>
      <Button label="Open settings" variant="second" compact onPress={openSettings} />
    </Banner>
  );
}
