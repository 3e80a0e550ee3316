import type { TextInputProps } from "react-native";

/** Safari ends a composition before the Enter that confirms it, and marks that key only by this code. */
const COMPOSING = 229;

/** Enter sends, Shift+Enter makes a new line, and an Enter that picks a word in an input method does neither. */
export function enterToSend(send: () => void): TextInputProps["onKeyPress"] {
  return (event) => {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (key !== "Enter" || shiftKey || isComposing || keyCode === COMPOSING) return;
    event.preventDefault();
    send();
  };
}
