import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { isOpenableLink, isWebLink } from "./links";

/** Opens an http(s), tel, sms or mailto link. False if it is of another kind or nothing here can open it. */
export async function openLink(url: string): Promise<boolean> {
  if (!isOpenableLink(url)) return false;
  if (Platform.OS === "web" && isWebLink(url)) {
    // expo-linking would replace this page, and with it a chat in progress.
    window.open(url.trim(), "_blank", "noopener,noreferrer");
    return true;
  }
  return openURL(url.trim()).then(
    () => true,
    () => false,
  );
}
