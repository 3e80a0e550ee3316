import { setStringAsync } from "expo-clipboard";

/** Many desktop browsers have no share sheet, and every one has a clipboard. */
export async function shareLink(url: string): Promise<"offered" | "copied"> {
  if (!(await setStringAsync(url))) throw new Error("The clipboard refused the link.");
  return "copied";
}
