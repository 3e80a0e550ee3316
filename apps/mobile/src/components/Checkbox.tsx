import { CheckSquareIcon } from "phosphor-react-native/src/icons/CheckSquare";
import { SquareIcon } from "phosphor-react-native/src/icons/Square";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, sizes, space } from "@/theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { label: string; checked: boolean; onChange: (checked: boolean) => void; disabled?: boolean };

export function Checkbox({ label, checked, onChange, disabled }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      {checked ? (
        <Icon icon={CheckSquareIcon} size={26} color="action" weight="fill" />
      ) : (
        <Icon icon={SquareIcon} size={26} color="muted" />
      )}
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
