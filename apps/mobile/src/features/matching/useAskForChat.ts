import { call } from "@porchlight/client/call";
import type { CallInput, CallResult } from "@porchlight/domain/calls";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useClient } from "@/providers/services";
import { hearBack } from "./hearBack";

type Ask = Omit<CallInput<"requestChat">, "attemptId">;

/** Stays pending until the request is in the session. Asking twice is harmless: a student holds one request. */
export function useAskForChat(): UseMutationResult<CallResult<"requestChat">, Error, Ask> {
  const client = useClient();
  return useMutation({
    async mutationFn(ask) {
      const answer = await call(client, "requestChat", { ...ask, attemptId: randomUUID() });
      const underWay = [null, "already_waiting", "already_chatting"].includes(answer.refusal);
      if (underWay)
        await hearBack(
          client,
          ({ activity }) => activity?.request?.state === "waiting" || Boolean(activity?.chat),
        );
      return answer;
    },
  });
}
