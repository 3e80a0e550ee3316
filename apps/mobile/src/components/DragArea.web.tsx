import { SECOND_MS } from "@porchlight/domain/limits";
import { type ReactNode, useRef } from "react";
import { type GestureResponderEvent, View } from "react-native";
import type { DragAreaProps } from "./DragArea";

// The responder system is enough for one vertical drag, and saves the 55 kB of gesture-handler's web build.

export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ flex: 1 }}>{children}</View>;
}

/** Stops the browser from scrolling or selecting text during a drag. */
const draggableStyle: object = { touchAction: "none", userSelect: "none" };

export function DragArea({ enabled, onDrag, onRelease, style, ...viewProps }: DragAreaProps): ReactNode {
  const dragStart = useRef({ pageY: 0, time: 0 });

  function startDrag(event: GestureResponderEvent): void {
    dragStart.current = { pageY: event.nativeEvent.pageY, time: event.timeStamp };
  }

  function getTranslationY(event: GestureResponderEvent): number {
    return event.nativeEvent.pageY - dragStart.current.pageY;
  }

  function releaseDrag(event: GestureResponderEvent): void {
    const translationY = getTranslationY(event);
    const elapsedSeconds = Math.max(1, event.timeStamp - dragStart.current.time) / SECOND_MS;
    onRelease(translationY, translationY / elapsedSeconds);
  }

  return (
    <View
      {...viewProps}
      style={[style, enabled && draggableStyle]}
      onStartShouldSetResponder={() => enabled}
      onResponderGrant={startDrag}
      onResponderMove={(event) => onDrag(getTranslationY(event))}
      onResponderRelease={releaseDrag}
      onResponderTerminate={() => onRelease(0, 0)}
    />
  );
}
