import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TabPage } from "@/features/shell/TabsLayout";
import { TabStrip } from "@/features/shell/TabStrip";
import { useWide } from "@/lib/useWide";
import { sections } from "./sections";

/** A phone has the sections under the thumb; a wide window has them in each section's header. */
export function SectionTabs(): ReactNode {
  const wide = useWide();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={(props) =>
        wide ? <View style={{ height: props.insets.bottom }} /> : <TabStrip {...props} items={sections} />
      }
    >
      {sections.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
