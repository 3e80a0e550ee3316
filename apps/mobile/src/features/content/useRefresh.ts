import { useMutation } from "@tanstack/react-query";
import { useToast } from "@/components/useToast";
import { useOnline } from "@/lib/useOnline";

export type Refresh = { refreshing: boolean; onRefresh: () => void };

/** A refresh that the student asked for, so they are told how it went. */
export function useRefresh(reread: () => Promise<unknown>): Refresh {
  const toast = useToast();
  const online = useOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: () => (online ? reread() : Promise.reject(new Error("Offline"))),
    onSuccess: () => toast("Up to date"),
    onError: () =>
      toast(
        online ? "That didn’t refresh. Try again soon." : "You’re offline. Try again once you’re connected.",
        "error",
      ),
  });
  return { refreshing: isPending, onRefresh: () => isPending || mutate() };
}
