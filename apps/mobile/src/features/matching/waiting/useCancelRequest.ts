import { call } from "@porchlight/client/call";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useClient } from "@/providers/services";
import { hearBack } from "../hearBack";

export function useCancelRequest(requestId: string): UseMutationResult<void, Error, void> {
  const client = useClient();
  return useMutation({
    async mutationFn() {
      await call(client, "cancelRequest", { requestId });
      await hearBack(client, ({ activity }) => activity?.request?.id !== requestId);
    },
  });
}
