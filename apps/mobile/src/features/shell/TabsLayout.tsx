import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { TabStrip, tabs } from "./TabStrip";

const unseen = Platform.select<object>({ web: { visibility: "hidden" } });

/** A browser keeps the other tabs behind this one, where the Tab key would still reach them. */
export function TabPage({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  return <View style={[{ flex: 1 }, !focused && unseen]}>{children}</View>;
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      // "history" drops repeat visits, which desynchronizes it from the browser's own history.
      backBehavior={Platform.OS === "web" ? "fullHistory" : "history"}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={(props) => <TabStrip {...props} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
