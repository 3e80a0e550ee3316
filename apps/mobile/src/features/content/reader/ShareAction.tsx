import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import type { ReactNode } from "react";
import { IconAction } from "@/components/IconAction";
import { useToast } from "@/components/useToast";
import { useServices } from "@/providers/services";
import { shareLink } from "./shareLink";

/** Passes on the article's address in the web app, which says nothing of who shared it. */
export function ShareAction({ id }: { id: string }): ReactNode {
  const { config } = useServices();
  const toast = useToast();

  function share(): void {
    shareLink(`${new URL(config.signInUrl).origin}/article/${encodeURIComponent(id)}`).then(
      (outcome) => outcome === "copied" && toast("Link copied"),
      () => toast("The link couldn’t be shared. Try again.", "error"),
    );
  }

  return <IconAction icon={ExportIcon} label="Share link" onPress={share} />;
}
