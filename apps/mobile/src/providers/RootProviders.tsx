import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import type { ReactNode } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { GestureRoot } from "@/components/DragArea";
import { ChatKeeper } from "@/features/chat/ChatKeeper";
import { contentCache } from "@/features/content/cache/contentCache";
import { AlertKeeper } from "@/features/alerts/AlertKeeper";
import { DeferredChunkLoader } from "@/features/deferred/DeferredChunkLoader";
import { SessionKeeper } from "@/features/session/SessionKeeper";
import { ThemeScope } from "@/theme/ThemeScope";
import { queryClient } from "./queryClient";
import { type Services, ServicesContext } from "./services";

export function RootProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={contentCache}>
        <SessionKeeper />
        <ChatKeeper />
        <AlertKeeper />
        <GestureRoot>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeScope>
                {children}
                <DeferredChunkLoader />
              </ThemeScope>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureRoot>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
