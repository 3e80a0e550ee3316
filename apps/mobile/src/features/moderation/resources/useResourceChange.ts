import type { Client } from "@porchlight/client/client";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useClient } from "@/providers/services";

/** A call that changes a resource. The moderator's own Resources tab is refreshed after it. */
export function useResourceChange<Input>(
  change: (client: Client, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const client = useClient();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => change(client, input),
    onSuccess: () => void queries.invalidateQueries({ queryKey: ["content", "resources"] }),
  });
}
