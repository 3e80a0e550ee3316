import { call } from "@porchlight/client/call";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { SafetyCard } from "@/features/chat/SafetyCard";
import { useClient } from "@/providers/services";

export function CareSheet({ inChat, onRead }: { inChat: boolean; onRead: () => void }): ReactNode {
  const client = useClient();
  // It closes at once. If the server never hears of that, the worst is that it shows again.
  const read = useMutation({
    mutationFn: () => call(client, "acknowledgeNotice", { notice: "care" }),
    onMutate: onRead,
    networkMode: "online",
    retry: 5,
  });

  function openResources(): void {
    read.mutate();
    router.navigate("/resources");
  }

  return (
    <Sheet
      open={read.isIdle}
      title="Checking in on you"
      onClose={() => read.mutate()}
      footer={
        inChat ? (
          <Button label="Back to the chat" variant="second" onPress={read.mutate} />
        ) : (
          <Button label="See campus resources" variant="second" onPress={openResources} />
        )
      }
    >
      <Text>
        It sounds like things may be heavy right now, so a campus moderator sent you these. You’re not in
        trouble for how you feel.
      </Text>
      <SafetyCard />
    </Sheet>
  );
}
