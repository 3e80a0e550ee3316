import { Share } from "react-native";

export async function shareLink(url: string): Promise<"offered" | "copied"> {
  await Share.share({ message: url });
  return "offered";
}
