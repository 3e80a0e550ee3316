import { type ReactNode, type Ref, useId, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { themedStyles } from "@/theme/themedStyles";
import { fieldFontSize, radius, sizes, space } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { type Glyph, Icon } from "./Icon";
import { InlineError } from "./InlineError";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

type Props = Omit<TextInputProps, "style"> & {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Shown as "44 / 140". Typing is never cut off, so nothing pasted is lost. */
  counter?: { count: number; max: number };
  icon?: Glyph;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  counter,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Row>
          <Text variant="label" grow>
            {label}
          </Text>
          {counter && (
            <Text variant="caption" tabular color={counter.count > counter.max ? "alarm" : "muted"}>
              {counter.count} / {counter.max}
            </Text>
          )}
        </Row>
      )}
      <Row
        gap="none"
        style={[styles.box, icon && styles.withIcon, focused && styles.focused, !!error && styles.invalid]}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          placeholderTextColor={colors.muted}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </Row>
      <InlineError id={noteId} message={error} />
      {hint && !error ? (
        <Text id={noteId} variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  withIcon: { paddingLeft: space.md },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.alarm, outlineColor: colors.alarm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch + space.xs,
    padding: space.md,
    fontSize: fieldFontSize,
    color: colors.ink,
    // The box around it shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.header, textAlignVertical: "top" },
}));
