import type { ReactNode } from "react";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { Appear } from "@/components/Appear";
import { themedStyles } from "@/theme/themedStyles";
import { motionMs, radius, space } from "@/theme/tokens";
import { useChatState } from "../messenger";

const pulse = {
  animationName: { from: { opacity: 0.35 }, to: { opacity: 1 } },
  animationDuration: 2 * motionMs.calm,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

/** Follows the peer's typing by itself, so that the list is not drawn again for it. */
export function PeerTyping({ username }: { username: string }): ReactNode {
  const styles = useStyles();
  const still = useReducedMotion();
  if (!useChatState((state) => state.peerTyping)) return null;
  return (
    <Appear accessible role="img" aria-label={`${username} is typing`} style={styles.bubble}>
      {[0, 1, 2].map((dot) => (
        <Animated.View
          key={dot}
          style={[styles.dot, !still && { ...pulse, animationDelay: dot * motionMs.quick }]}
        />
      ))}
    </Appear>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    alignSelf: "flex-start",
    flexDirection: "row",
    gap: space.xs,
    marginTop: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full, backgroundColor: colors.muted },
}));
