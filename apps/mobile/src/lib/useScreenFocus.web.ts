import { useIsFocused } from "expo-router";
import { type RefObject, useEffect, useRef } from "react";
import type { View } from "react-native";

/** True if the focus is on an autofocused field of `screen`, in an open sheet or on a visible tab. */
function hasValidFocus(screen: HTMLElement): boolean {
  const { activeElement } = document;
  if (!activeElement || getComputedStyle(activeElement).visibility === "hidden") return false;
  const isRendered = activeElement.getClientRects().length > 0;
  const isInSheetOrTabList = activeElement.closest("[role=dialog], [role=tablist]") !== null;
  return isRendered && (screen.contains(activeElement) || isInSheetOrTabList);
}

function focusHeading(screen: HTMLElement): void {
  const heading = screen.querySelector<HTMLElement>("[role=heading]") ?? screen;
  heading.tabIndex = -1;
  // A heading is not a control, so it gets no focus ring.
  heading.style.outline = "none";
  heading.focus({ preventScroll: true });
}

/**
 * A browser drops the focus when its element is hidden. This moves it to the heading of a new screen, and
 * restores it on a screen that the user returns to. Attach the returned ref to the screen's root view.
 */
export function useScreenFocus(): RefObject<View | null> | undefined {
  const screenRef = useRef<View>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);
  const isActive = useIsFocused();

  useEffect(() => {
    const screen: unknown = screenRef.current;
    if (!isActive || !(screen instanceof HTMLElement)) return;

    const recordFocus = ({ target }: FocusEvent): void => {
      if (target instanceof HTMLElement) lastFocusedRef.current = target;
    };
    screen.addEventListener("focusin", recordFocus);

    // One frame later, the previous screen's sheets have released their focus traps.
    const frameId = requestAnimationFrame(() => {
      if (hasValidFocus(screen)) return;
      lastFocusedRef.current?.focus({ preventScroll: true });
      if (!hasValidFocus(screen)) focusHeading(screen);
    });
    return () => {
      cancelAnimationFrame(frameId);
      screen.removeEventListener("focusin", recordFocus);
    };
  }, [isActive]);

  return screenRef;
}
