import type { ChatView } from "@porchlight/domain/activity";
import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { formatCountdown, useSecondsLeft } from "@/lib/useCountdown";
import { EXTRA_MINUTES } from "./menuChoices";
import type { Extend } from "./useExtend";

// Hidden from screen readers, which would read the whole banner again each second.
function SecondsToAnswer({ expiresAt }: { expiresAt: number }): ReactNode {
  return (
    <Text aria-hidden variant="caption" color="muted" tabular>
      {formatCountdown(useSecondsLeft(expiresAt))}
    </Text>
  );
}

/** An open ask for more time, as the one who asked or the one who is asked sees it. */
export function ExtendAsk({ chat, extend }: { chat: ChatView; extend: Extend }): ReactNode {
  const { username } = chat.peer;
  const ask = chat.extend?.outcome === "pending" ? chat.extend : null;
  const countdown = ask && <SecondsToAnswer expiresAt={ask.expiresAt} />;
  if (!ask || ask.by === chat.side)
    return (
      <Banner
        title={`You asked for ${EXTRA_MINUTES} more minutes`}
        message={`Waiting for ${username}. You can keep talking.`}
        trailing={countdown}
      />
    );
  return (
    <Banner title={`${username} asks for ${EXTRA_MINUTES} more minutes`} trailing={countdown}>
      <InlineError message={extend.error} />
      <Row>
        <Button
          label="Not now"
          variant="second"
          compact
          grow
          busy={extend.sending === "decline"}
          onPress={() => extend.answer("decline")}
        />
        <Button
          label="Agree"
          compact
          grow
          busy={extend.sending === "agree"}
          onPress={() => extend.answer("agree")}
        />
      </Row>
    </Banner>
  );
}
