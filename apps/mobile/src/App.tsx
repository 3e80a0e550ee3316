import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { RootProviders } from "@/providers/RootProviders";
import type { Services } from "@/providers/services";

const routes = require.context("./app", true, /\.tsx$/);

export function App({ services }: { services: Services }): ReactNode {
  return (
    <RootProviders services={services}>
      <ExpoRoot context={routes} />
    </RootProviders>
  );
}
