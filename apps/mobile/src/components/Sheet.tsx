import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/theme/themedStyles";
import { radius, sizes, space } from "@/theme/tokens";
import { Appear } from "./Appear";
import { IconAction } from "./IconAction";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

const DIALOG_WIDTH = 480;

type Props = {
  open: boolean;
  onClose: () => void;
  title: string;
  children?: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
};

/** Rises from the bottom of a phone and sits in the middle of a wide window. */
export function Sheet({ open, onClose, title, children, footer }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const floating = useWindowDimensions().width > sizes.column;
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Appear from={0} style={StyleSheet.absoluteFill}>
        <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
      </Appear>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View
          style={[
            styles.frame,
            floating ? styles.middle : styles.bottom,
            { paddingTop: insets.top + space.xl },
          ]}
        >
          <Appear
            from={space.xxxl}
            style={[styles.sheet, floating ? styles.floating : { paddingBottom: insets.bottom }]}
          >
            <Row style={styles.header}>
              <Text variant="heading" level={2} grow>
                {title}
              </Text>
              <IconAction icon={XIcon} label="Close" color="muted" onPress={onClose} />
            </Row>
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
            {footer && (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </Appear>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, veils }) => ({
  scrim: { flex: 1, backgroundColor: veils.scrim },
  frame: { flex: 1, pointerEvents: "box-none" },
  bottom: { justifyContent: "flex-end" },
  middle: { justifyContent: "center", alignItems: "center", paddingBottom: space.xl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  floating: { width: DIALOG_WIDTH, borderRadius: radius.sheet, borderWidth: 1 },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.sm },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
