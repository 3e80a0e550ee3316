import { SECOND_MS } from "@porchlight/domain/limits";
import { type ReactNode, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useOnline } from "@/lib/useOnline";

const SLOW_MS = 8 * SECOND_MS;

type Props = { label: string; attempt: { isPending: boolean; submittedAt: number }; onPress: () => void };

/** Spins while a request is out, offers a retry when it is slow, and waits for a connection. */
export function PatientButton({ label, attempt: { isPending, submittedAt }, onPress }: Props): ReactNode {
  const online = useOnline();
  const [slowAttempt, setSlowAttempt] = useState<number | null>(null);
  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setSlowAttempt(submittedAt), SLOW_MS);
    return () => clearTimeout(timer);
  }, [isPending, submittedAt]);

  const slow = isPending && slowAttempt === submittedAt;
  return (
    <>
      {(slow || !online) && (
        <Text role="status" variant="caption" color="lamp" center>
          {online ? "This is taking longer than usual." : "You’re offline. Connect to go on."}
        </Text>
      )}
      <Button label={label} busy={isPending} disabled={!online} onPress={onPress} />
      {slow && online && <Button label="Try again" variant="second" onPress={onPress} />}
    </>
  );
}
