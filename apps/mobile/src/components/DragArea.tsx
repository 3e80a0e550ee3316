import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** Must wrap the app and each Modal for a `DragArea` inside them to receive touches. */
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";

export type DragAreaProps = ViewProps & {
  enabled: boolean;
  onDrag: (translationY: number) => void;
  /** `velocityY` is in points per second. */
  onRelease: (translationY: number, velocityY: number) => void;
};

/** A view that reports vertical drags. */
export function DragArea({ enabled, onDrag, onRelease, ...viewProps }: DragAreaProps): ReactNode {
  const panGesture = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY, velocityY }) => onRelease(translationY, velocityY));
  return (
    <GestureDetector gesture={panGesture}>
      <View {...viewProps} />
    </GestureDetector>
  );
}
