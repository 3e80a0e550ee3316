import { type Href, useIsFocused } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactNode, use, useState } from "react";
import { Platform, type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/lib/goBack";
import { IsScreenFocusedContext } from "@/lib/useAnnouncement";
import { useHardwareBack } from "@/lib/useHardwareBack";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { usePageTitle } from "@/lib/usePageTitle";
import { useScreenFocus } from "@/lib/useScreenFocus";
import { themedStyles } from "@/theme/themedStyles";
import { sizes, space, type SpaceName } from "@/theme/tokens";
import { Divider } from "./Divider";
import { Column } from "./Layout";
import { ScreenHeader } from "./ScreenHeader";

type Props = {
  /** Names the header and the browser's tab, so it never holds anything private. */
  title: string;
  /** "bar" has a back button, "large" is a tab's title. */
  header?: "bar" | "large" | "none";
  /** Where Back leads when there is no history, or what it does instead, or false for no button. */
  back?: Href | (() => void) | false;
  /** In place of the header's title. */
  headerContent?: ReactNode;
  /** At the header's far end. */
  actions?: ReactNode;
  /** Stays near the thumb and above the keyboard, if the window has room. */
  footer?: ReactNode;
  /** False for a body that scrolls by itself, such as a list; it then gets no padding. */
  scroll?: boolean;
  refreshControl?: ScrollViewProps["refreshControl"];
  gap?: SpaceName;
  /** Uses the whole window in place of the centered column. */
  wide?: boolean;
  children?: ReactNode;
};

export function Screen({
  title,
  header = "bar",
  back = "/",
  headerContent,
  actions,
  footer,
  scroll = true,
  refreshControl,
  gap = "lg",
  wide,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const isFooterSticky = !useIsCompactHeight() || !scroll;
  const [footerHeight, setFooterHeight] = useState(0);
  const [windowHeight, setWindowHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  usePageTitle(title);
  const screenRef = useScreenFocus();

  const bottom = aboveTabs ? 0 : insets.bottom;
  const column = !wide && styles.column;
  const onBack =
    back === false || header !== "bar" ? undefined : typeof back === "function" ? back : () => goBack(back);
  useHardwareBack(onBack);

  const page = (
    <View
      role="main"
      ref={screenRef}
      style={[
        styles.page,
        {
          paddingTop: insets.top,
          paddingBottom: bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header !== "none" && (
        <View style={column}>
          <ScreenHeader
            title={title}
            large={header === "large"}
            onBack={onBack}
            content={headerContent}
            actions={actions}
          />
        </View>
      )}
      {header === "bar" && <Divider />}
      {scroll ? (
        <KeyboardAwareScrollView
          // In a browser, a page with no controls could not otherwise be scrolled from the keyboard.
          tabIndex={Platform.OS === "web" ? 0 : undefined}
          bottomOffset={(isFooterSticky ? footerHeight : 0) + space.xxxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          onLayout={(event) => setWindowHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          style={styles.fill}
          contentContainerStyle={styles.stretch}
        >
          <Column gap={gap} style={[styles.body, header === "large" && styles.underLargeTitle, column]}>
            {children}
          </Column>
          {!isFooterSticky && footer && <Column style={[styles.footer, column]}>{footer}</Column>}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, column]}>{children}</View>
      )}
      {isFooterSticky && footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          {contentHeight > windowHeight + 1 && <Divider />}
          <Column
            style={[styles.footer, column]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </View>
  );
  return <IsScreenFocusedContext value={isFocused}>{page}</IsScreenFocusedContext>;
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
  column: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
  fill: { flex: 1, outlineColor: colors.action, outlineOffset: -space.xxs },
  stretch: { flexGrow: 1 },
  body: { flexGrow: 1, padding: space.lg },
  underLargeTitle: { paddingTop: space.xs },
  footer: { padding: space.lg, paddingTop: space.md, backgroundColor: colors.canvas },
}));
