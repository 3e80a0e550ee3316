import type { Role } from "react-native";

/** Phones already press any focused control from a keyboard. */
export function keyboardPress(_role: Role, _press: () => void): object {
  return {};
}
