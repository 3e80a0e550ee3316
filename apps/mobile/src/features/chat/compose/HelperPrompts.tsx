import type { Prompt } from "@porchlight/domain/content";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import { type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Icon } from "@/components/Icon";
import { IconAction } from "@/components/IconAction";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { usePrompts } from "@/features/content/usePrompts";
import { themedStyles } from "@/theme/themedStyles";
import { radius, sizes, space } from "@/theme/tokens";
import { promptsFor } from "./promptsFor";

/** With less height than this above the keyboard, the strip gives its room to the messages. */
const ROOM_FOR_STRIP = 450;

type Props = {
  /** Null once the talk has turned to a crisis, where the topic's small talk would jar. */
  topicId: string | null;
  disabled: boolean;
  onPick: (reply: string) => void;
};

function PromptWords({ prompt, strong }: { prompt: Prompt; strong?: boolean }): ReactNode {
  return (
    <>
      <Text variant="caption" strong={strong}>
        {prompt.text}
      </Text>
      {prompt.authorCredential && (
        <Text variant="tiny" color="muted">
          {prompt.authorCredential}
        </Text>
      )}
    </>
  );
}

/** The facilitator strip and the suggested replies, which only a helper sees. */
export function HelperPrompts({ topicId, disabled, onPick }: Props): ReactNode {
  const styles = useStyles();
  const { data: prompts = [] } = usePrompts();
  const [turn, setTurn] = useState(0);
  const [used, setUsed] = useState<string[]>([]);
  const { height, fontScale } = useWindowDimensions();
  const availableHeight = height - useKeyboardState((keyboard) => keyboard.height);

  const ideas = promptsFor(prompts, "facilitator", topicId);
  const idea = ideas[turn % ideas.length];
  const replies = promptsFor(prompts, "suggested_reply", topicId).sort(
    (a, b) => used.lastIndexOf(a.id) - used.lastIndexOf(b.id),
  );
  return (
    <>
      {idea && availableHeight >= ROOM_FOR_STRIP * fontScale && (
        <Row role="group" aria-label="Conversation idea" gap="md" style={styles.strip}>
          <Icon icon={LightbulbIcon} color="lamp" />
          <Column grow gap="xxs" aria-live="polite" style={styles.idea}>
            <PromptWords prompt={idea} />
          </Column>
          <IconAction
            icon={ArrowsClockwiseIcon}
            label="Another idea"
            color="muted"
            disabled={ideas.length < 2}
            onPress={() => setTurn(turn + 1)}
          />
        </Row>
      )}
      {replies.length > 0 && (
        <ScrollView
          horizontal
          role="group"
          aria-label="Suggested replies"
          tabIndex={disabled ? 0 : undefined}
          keyboardShouldPersistTaps="always"
          style={styles.scroller}
          contentContainerStyle={styles.replies}
        >
          {replies.map((reply) => (
            <Touchable
              key={reply.id}
              disabled={disabled}
              style={styles.reply}
              onPress={() => {
                // A used reply goes to the back, so the next ones come into view.
                setUsed([...used, reply.id]);
                onPick(reply.text);
              }}
            >
              <PromptWords prompt={reply} strong />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  strip: {
    marginHorizontal: space.md,
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: tints.lamp,
  },
  idea: { paddingVertical: space.sm },
  scroller: { flexGrow: 0 },
  replies: { gap: space.sm, paddingHorizontal: space.md },
  reply: {
    minHeight: sizes.touch,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    outlineOffset: -space.xxs,
  },
}));
