import { Platform } from "react-native";

/**
 * In a browser a radio group is one tab stop: the checked option, or the first if none is checked.
 * On iOS and Android every option stays focusable, because the system moves the focus between them.
 */
export function getRadioTabIndex<Value>(
  option: Value,
  options: readonly Value[],
  checkedOption: Value | null | undefined,
): 0 | -1 | undefined {
  if (Platform.OS !== "web") return undefined;
  const tabStop = options.find((candidate) => candidate === checkedOption) ?? options[0];
  return option === tabStop ? 0 : -1;
}
