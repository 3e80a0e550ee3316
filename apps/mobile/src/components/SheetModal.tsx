import { type ReactNode, useEffect } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { GestureRoot } from "./DragArea";

type Props = { label: string; onClose: () => void; children: ReactNode };

/** The full-window layer that holds a sheet. Back, Escape and VoiceOver's escape gesture call `onClose`. */
export function SheetModal({ label, onClose, children }: Props): ReactNode {
  useEffect(() => {
    // On the web, Modal moves the focus and restores it.
    if (Platform.OS !== "web") Keyboard.dismiss();
  }, []);

  // UIKit refuses a second Modal while one is presented or dismissing, and the refused one blocks all touches.
  // A moderator's notice can open over any sheet, so iOS uses overlays, which stack.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay>
        <GestureRoot collapsable={false} onAccessibilityEscape={() => onClose()}>
          {children}
        </GestureRoot>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      <GestureRoot>{children}</GestureRoot>
    </Modal>
  );
}
