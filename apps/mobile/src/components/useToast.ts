import { create } from "zustand";
import type { ToastKind } from "./ToastCard";

/** The toast that `ToastHost` has yet to show. */
export const usePendingToast = create<{ message: string; kind: ToastKind } | null>(() => null);

function showToast(message: string, kind: ToastKind = "done"): void {
  usePendingToast.setState({ message, kind });
}

/** `toast("Saved")` confirms; `toast("That didn't save", "error")` says that something failed. */
export function useToast(): typeof showToast {
  return showToast;
}
