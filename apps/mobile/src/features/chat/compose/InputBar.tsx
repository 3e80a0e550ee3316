import type { ChatView } from "@porchlight/domain/activity";
import { limits } from "@porchlight/domain/limits";
import { type RefusalReason, refusalText } from "@porchlight/domain/refusal";
import { lengthOf, tidyText } from "@porchlight/domain/text";
import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import { type ReactNode, useState } from "react";
import { type TextInput, View } from "react-native";
import { Composer } from "react-native-gifted-chat";
import { IconAction } from "@/components/IconAction";
import { InlineError } from "@/components/InlineError";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useClockKnown, useHasPassed } from "@/lib/useCountdown";
import { themedStyles } from "@/theme/themedStyles";
import { sizes, space } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { messenger } from "../messenger";
import { useConnected } from "../useConnected";
import { enterToSend } from "./enterToSend";
import { HelperPrompts } from "./HelperPrompts";
import { UrgentHelpButton } from "@/features/crisis/UrgentHelpButton";

const COUNT_FROM = 0.9 * limits.messageLength;

type Props = { chat: ChatView; peerAtRisk: boolean; onSent: () => void };

export function InputBar({ chat, peerAtRisk, onSent }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [input, setInput] = useState<TextInput | null>(null);
  const [text, setText] = useState(() => messenger().draft());
  const [refusal, setRefusal] = useState<RefusalReason | null>(null);
  const [focused, setFocused] = useState(false);
  const connected = useConnected();
  const clockKnown = useClockKnown();
  const timeUp = useHasPassed(chat.endsAt) && clockKnown;
  const open = connected && !timeUp;
  const length = lengthOf(tidyText(text));

  function change(next: string): void {
    setText(next);
    setRefusal(null);
    messenger().type(next);
  }

  function fill(reply: string): void {
    const typed = messenger().draft().trimEnd();
    change(typed ? `${typed} ${reply}` : reply);
    input?.focus();
  }

  function send(): void {
    const typed = messenger().draft();
    if (!open || !typed.trim()) return;
    const refused = messenger().send(typed);
    setRefusal(refused);
    input?.focus();
    if (refused) return;
    setText("");
    onSent();
  }

  const inputProps = {
    ref: setInput,
    placeholder: "Message",
    placeholderTextColor: colors.muted,
    editable: open,
    "aria-disabled": !open,
    onChangeText: change,
    onKeyPress: enterToSend(send),
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
    style: styles.input,
  };
  return (
    <Column gap="sm" style={styles.bar}>
      {chat.side === "helper" && (
        <HelperPrompts topicId={peerAtRisk ? null : chat.topicId} disabled={!open} onPick={fill} />
      )}
      {(refusal || length >= COUNT_FROM) && (
        <Row style={styles.notes}>
          <Column grow>
            <InlineError message={refusal && `Not sent. ${refusalText[refusal]}`} />
          </Column>
          <Text variant="caption" tabular color={length > limits.messageLength ? "alarm" : "muted"}>
            {length.toLocaleString("en-US")} / {limits.messageLength.toLocaleString("en-US")}
          </Text>
        </Row>
      )}
      <Row gap="xs" align="flex-end" style={styles.controls}>
        <UrgentHelpButton />
        <View style={[styles.field, focused && open && styles.focused, !open && styles.closed]}>
          <Composer text={text} textInputProps={inputProps} />
        </View>
        <IconAction
          icon={PaperPlaneRightIcon}
          label="Send"
          variant={open && length > 0 ? "solid" : "second"}
          disabled={!open || length === 0}
          onPress={send}
        />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { paddingBottom: space.sm },
  notes: { paddingHorizontal: space.lg },
  controls: { paddingLeft: space.xs, paddingRight: space.md },
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    marginRight: space.xs,
    borderRadius: sizes.touch / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    overflow: "hidden",
  },
  focused: { borderColor: colors.action },
  closed: { opacity: 0.6 },
  input: {
    minHeight: sizes.touch,
    maxHeight: 3 * sizes.touch,
    paddingTop: sizes.touch / 4,
    paddingBottom: sizes.touch / 4,
    paddingHorizontal: space.lg,
    color: colors.ink,
  },
}));
