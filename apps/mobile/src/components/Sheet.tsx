import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { themedStyles } from "@/theme/themedStyles";
import { sizes, space } from "@/theme/tokens";
import { Appear } from "./Appear";
import { Column } from "./Layout";
import { SheetModal } from "./SheetModal";
import { SheetPanel } from "./SheetPanel";

// Closing on a browser's touch would let the click that follows land on the page beneath.
const tapEvent: string = Platform.OS === "web" ? "onClick" : "onTouchEnd";

type Props = {
  open: boolean;
  onClose: () => void;
  title: string;
  children?: ReactNode;
  /** Stays in view while the rest scrolls, if the window has room. */
  footer?: ReactNode;
};

/** Rises from the bottom of a phone and sits in the middle of a wide window. */
export function Sheet({ open, onClose, title, children, footer }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const floating = useWindowDimensions().width > sizes.column;
  const isFooterSticky = !useIsCompactHeight();
  const [footerHeight, setFooterHeight] = useState(0);
  // A modal would stay above a screen that opens over its own, such as a match offer.
  const focused = useIsFocused();
  if (!open || !focused) return null;
  return (
    <SheetModal label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Appear from={0} style={StyleSheet.absoluteFill}>
          <View style={styles.scrim} {...{ [tapEvent]: () => onClose() }} />
        </Appear>
        <View style={[styles.frame, { paddingTop: insets.top + space.xl }, floating && styles.middle]}>
          <Appear from={space.xxxl} style={styles.shrink}>
            <SheetPanel title={title} floating={floating} onClose={onClose}>
              <KeyboardAwareScrollView
                tabIndex={0}
                bottomOffset={(isFooterSticky ? footerHeight : 0) + insets.bottom + space.xl}
                style={styles.scroller}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}
              >
                {children}
                {!isFooterSticky && footer && <Column gap="sm">{footer}</Column>}
              </KeyboardAwareScrollView>
              {isFooterSticky && footer && (
                <Column
                  gap="sm"
                  style={styles.footer}
                  onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                >
                  {footer}
                </Column>
              )}
            </SheetPanel>
          </Appear>
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const useStyles = themedStyles(({ colors, veils }) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: veils.scrim },
  frame: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  middle: { justifyContent: "center", alignItems: "center", paddingBottom: space.xl },
  shrink: { flexShrink: 1 },
  scroller: { outlineColor: colors.action, outlineOffset: -space.xxs },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
