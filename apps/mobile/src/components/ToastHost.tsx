import { OverlayProvider } from "@gluestack-ui/overlay";
import { createToastHook, ToastProvider } from "@gluestack-ui/toast";
import { type ReactNode, useEffect } from "react";
import { ToastCard } from "./ToastCard";
import { usePendingToast } from "./useToast";

// The library's enter and exit animations need a driver that browsers lack, so ToastCard animates itself.
const useToastQueue = createToastHook(({ children }: { children: ReactNode }) => children, undefined);

function ToastPresenter(): null {
  const { show } = useToastQueue();
  const toast = usePendingToast();
  useEffect(() => {
    if (!toast) return;
    usePendingToast.setState(null);
    show({
      id: "latest",
      placement: "top",
      duration: null,
      render: () => <ToastCard key={Date.now()} {...toast} />,
    });
  }, [show, toast]);
  return null;
}

/** Renders toasts above its earlier siblings. It wraps no screen, so it can load after them. */
export function ToastHost(): ReactNode {
  return (
    <OverlayProvider>
      <ToastProvider>
        <ToastPresenter />
      </ToastProvider>
    </OverlayProvider>
  );
}
