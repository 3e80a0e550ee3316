import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "@/components/Chip";
import { Lantern } from "@/components/Lantern";
import { Column, Row } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useCampus } from "@/features/session/session";
import { useWide } from "@/lib/useWide";
import { sizes, space } from "@/theme/tokens";
import { OfflineNote } from "./OfflineNote";
import { sections } from "./sections";

type Props = {
  section: (typeof sections)[number]["label"];
  /** The children fill the window and scroll by themselves. */
  panes?: boolean;
  children: ReactNode;
};

export function SectionScreen({ section, panes, children }: Props): ReactNode {
  const wide = useWide();
  const campus = useCampus();
  const heading = (
    <>
      <Lantern size={sizes.touch} />
      <Column gap="none" grow>
        <Text variant="heading" level={1}>
          Moderation
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {campus?.name}
        </Text>
      </Column>
    </>
  );
  const tabs = (
    <View role="navigation">
      <Row role="tablist" padding="xs">
        {sections.map(({ label, href }) => (
          <Chip
            key={href}
            role="tab"
            label={label}
            selected={label === section}
            onPress={() => router.navigate(href)}
          />
        ))}
      </Row>
    </View>
  );
  return (
    <Screen
      title={`${section} · Moderation`}
      back={() => router.dismissTo("/")}
      wide
      scroll={false}
      headerContent={heading}
      actions={wide && tabs}
    >
      <OfflineNote />
      {panes ? (
        children
      ) : (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.scroller}>
          <Column gap="xl" padding={wide ? "xl" : "lg"} style={styles.body}>
            {children}
          </Column>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: { outlineOffset: -space.xxs },
  body: { width: "100%", maxWidth: sizes.wide, alignSelf: "center" },
});
