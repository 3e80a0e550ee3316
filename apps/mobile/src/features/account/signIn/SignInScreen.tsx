import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { Screen } from "@/components/Screen";
import { useClient } from "@/providers/services";
import { AddressStep } from "./AddressStep";
import { CodeStep } from "./CodeStep";
import { OpenedLinkStep } from "./OpenedLinkStep";
import { recallSentLink, type SentLink, storeSentLink } from "./sentLink";

export function SignInScreen(): ReactNode {
  const { clock } = useClient();
  const [openedCode] = [useLocalSearchParams().oobCode].flat();
  const [sent, setSent] = useState<SentLink | null>();
  const [lastAddress, setLastAddress] = useState("");

  useEffect(() => void recallSentLink(clock.now()).then(setSent), [clock]);

  function awaitCode(link: SentLink): void {
    if (openedCode) router.replace("/sign-in");
    setSent(link);
  }

  function changeAddress(): void {
    setLastAddress(sent?.address ?? "");
    setSent(null);
    void storeSentLink(null);
  }

  if (sent === undefined) return <Screen title="Sign in" back="/welcome" />;
  if (openedCode) return <OpenedLinkStep key={openedCode} code={openedCode} sent={sent} onSent={awaitCode} />;
  if (sent) return <CodeStep sent={sent} onSent={awaitCode} onChangeAddress={changeAddress} />;
  return <AddressStep lastAddress={lastAddress} onSent={awaitCode} />;
}
