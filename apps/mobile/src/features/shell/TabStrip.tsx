import type { BottomTabBarProps } from "expo-router/js-tabs";
import { BookOpenIcon } from "phosphor-react-native/src/icons/BookOpen";
import { HouseIcon } from "phosphor-react-native/src/icons/House";
import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy";
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle";
import type { ReactNode } from "react";
import { type AccessibilityProps, Platform, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { themedStyles } from "@/theme/themedStyles";
import { radius, sizes, space } from "@/theme/tokens";

export const tabs = [
  { name: "index", label: "Home", icon: HouseIcon },
  { name: "content", label: "Content", icon: BookOpenIcon },
  { name: "resources", label: "Resources", icon: LifebuoyIcon },
  { name: "profile", label: "Profile", icon: UserCircleIcon },
];

type Props = BottomTabBarProps & { items?: readonly (typeof tabs)[number][] };

/** iOS maps the "tab" role to no trait, so VoiceOver would read a tab as plain text. */
function getTabAccessibilityProps(label: string, index: number, tabCount: number): AccessibilityProps {
  if (Platform.OS !== "ios") return { role: "tab" };
  return { role: "button", "aria-label": `${label}, tab, ${index + 1} of ${tabCount}` };
}

export function TabStrip({ state, navigation, insets, items = tabs }: Props): ReactNode {
  const styles = useStyles();

  function open(name: string): void {
    // Lists hear this event and scroll to their top.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {items.map(({ name, label, icon }, index) => {
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? "action" : "muted";
          return (
            <Touchable
              key={name}
              {...getTabAccessibilityProps(label, index, items.length)}
              aria-selected={selected}
              onPress={() => open(name)}
              style={styles.tab}
            >
              <Icon icon={icon} size={24} color={color} weight={selected ? "fill" : "regular"} />
              <Text variant="tiny" color={color} strong={selected} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.canvas },
  tabs: {
    width: "100%",
    maxWidth: sizes.column,
    alignSelf: "center",
    flexDirection: "row",
    padding: space.xs,
  },
  tab: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    borderRadius: radius.control,
  },
}));
