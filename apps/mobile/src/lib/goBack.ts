import { type Href, router } from "expo-router";

/** After a reload or a deep link there is nothing to go back to, so the fallback takes its place. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
