import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Chip } from "@/components/Chip";
import { getRadioTabIndex } from "@/components/getRadioTabIndex";
import { Row } from "@/components/Layout";
import { SkeletonRows } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { topicGlyph } from "@/components/topicGlyph";
import { useTopics } from "@/features/session/useTopics";
import { sizes } from "@/theme/tokens";
import { toggled } from "./toggled";

/** In points at the default font scale. In a narrower window, two columns have no room for icons. */
const MIN_WINDOW_WIDTH_FOR_ICONS = 350;

type Props = {
  value: readonly string[];
  onChange: (topicIds: string[]) => void;
  /** Lets only one be chosen. */
  single?: boolean;
  disabled?: boolean;
};

/** The grid of topics, with its own loading, offline, error and empty states. */
export function TopicPicker({ value, onChange, single, disabled }: Props): ReactNode {
  const { data: topics, isError, isPaused, refetch } = useTopics();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICONS;
  const retry = { label: "Try again", onPress: () => void refetch() };

  if (!topics && isPaused) return <StatusView kind="offline" />;
  if (!topics && isError) return <StatusView kind="error" title="The topics didn’t load" action={retry} />;
  if (!topics) return <SkeletonRows label="Loading topics" />;
  if (topics.length === 0) {
    return (
      <StatusView
        title="No topics yet"
        message="Your campus is still being set up. Check back soon."
        action={retry}
      />
    );
  }

  const topicIds = topics.map(({ id }) => id);
  // A topic that an editor has removed cannot be seen, so it must not count as chosen.
  const chosen = value.filter((id) => topicIds.includes(id));
  return (
    <Row wrap align="stretch" role={single ? "radiogroup" : "group"} aria-label="Topics">
      {topics.map(({ id, label }) => (
        <Chip
          key={id}
          tile
          role={single ? "radio" : "checkbox"}
          label={label}
          icon={hasIcons ? topicGlyph(id) : undefined}
          selected={chosen.includes(id)}
          tabIndex={single ? getRadioTabIndex(id, topicIds, chosen[0]) : undefined}
          disabled={disabled}
          onPress={() => onChange(single ? [id] : toggled(chosen, id))}
          style={{ flexGrow: 1, flexBasis: sizes.tile * fontScale, minWidth: "40%" }}
        />
      ))}
    </Row>
  );
}
