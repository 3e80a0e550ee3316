import { createToastHook } from "@gluestack-ui/toast";
import type { ReactNode } from "react";
import { ToastCard, type ToastKind } from "./ToastCard";

// The library's own entrance and exit need a driver that browsers lack, so the card comes and goes by itself.
const useToastQueue = createToastHook(({ children }: { children: ReactNode }) => children, undefined);

/** `toast("Saved")` confirms; `toast("That didn't save", "error")` says that something failed. */
export function useToast(): (message: string, kind?: ToastKind) => void {
  const { show } = useToastQueue();
  return (message, kind = "done") => {
    show({
      id: "latest",
      placement: "top",
      duration: null,
      render: () => <ToastCard key={Date.now()} message={message} kind={kind} />,
    });
  };
}
