import type { TextInputProps } from "react-native";

/** On a phone's keyboard, Return makes a new line. */
export function enterToSend(_send: () => void): TextInputProps["onKeyPress"] {
  return undefined;
}
