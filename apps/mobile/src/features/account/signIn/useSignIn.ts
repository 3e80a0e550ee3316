import { mailSignInLink, signInWithCode } from "@porchlight/client/signIn";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useClient, useServices } from "@/providers/services";
import { type SentLink, storeSentLink } from "./sentLink";

export function useMailLink(onSent: (sent: SentLink) => void): UseMutationResult<SentLink, Error, string> {
  const { client, config } = useServices();
  return useMutation({
    async mutationFn(typedAddress) {
      const address = await mailSignInLink(client, typedAddress, config.signInUrl, config.phoneApp);
      const sent = { address, sentAt: client.clock.now() };
      await storeSentLink(sent);
      return sent;
    },
    onSuccess: onSent,
  });
}

/** On success the session changes, and the gate moves on from Sign in. */
export function useRedeemCode(): UseMutationResult<string, Error, { address: string; code: string }> {
  const client = useClient();
  return useMutation({
    mutationFn: ({ address, code }) => signInWithCode(client, address, code),
    onSuccess: () => storeSentLink(null),
  });
}
