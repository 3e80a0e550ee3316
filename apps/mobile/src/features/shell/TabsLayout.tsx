import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabStrip, tabs } from "./TabStrip";

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabStrip {...props} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
