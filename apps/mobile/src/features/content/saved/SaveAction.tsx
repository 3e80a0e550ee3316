import { limits } from "@porchlight/domain/limits";
import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import type { ReactNode } from "react";
import { IconAction } from "@/components/IconAction";
import { useToast } from "@/components/useToast";
import { useMe } from "@/features/session/session";
import { useServices } from "@/providers/services";
import { useArticles } from "../useArticles";
import type { SaveChange } from "./saveChanges";
import { changeSaved, useSavedIds } from "./savedArticles";

export function SaveAction({ id }: { id: string }): ReactNode {
  const services = useServices();
  const toast = useToast();
  const { authId, status } = useMe();
  const { articles } = useArticles();
  const savedIds = useSavedIds();
  const saved = savedIds.includes(id);

  function send(change: SaveChange): void {
    changeSaved(services, authId, change).catch(() => toast("That didn’t save. Try again.", "error"));
  }

  function toggle(): void {
    if (status === "suspended") return toast("Saved can’t change while your account is suspended.", "error");
    if (!saved && savedIds.length >= limits.savedArticles) {
      // An article that was withdrawn has no row to remove it from, so it gives up its place.
      const withdrawn = savedIds.find((savedId) => articles?.every((article) => article.id !== savedId));
      if (!withdrawn)
        return toast(`Saved holds ${limits.savedArticles} articles. Remove one first.`, "error");
      send({ id: withdrawn, saved: false });
    }
    send({ id, saved: !saved });
    toast(saved ? "Removed from Saved" : "Added to Saved");
  }

  return (
    <IconAction
      icon={BookmarkSimpleIcon}
      label={saved ? "Remove from Saved" : "Save article"}
      color={saved ? "action" : "ink"}
      weight={saved ? "fill" : "regular"}
      onPress={toggle}
    />
  );
}
