let resolveFirstScreenPainted: () => void;

/** Work that the first screen does not need waits for this, so that it does not delay startup. */
export const firstScreenPainted = new Promise<void>((resolve) => {
  resolveFirstScreenPainted = resolve;
});

export function notifyScreenMounted(): void {
  // A timer set from an animation frame callback fires after that frame is painted.
  requestAnimationFrame(() => setTimeout(resolveFirstScreenPainted));
}
