import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useAnnouncement } from "@/lib/useAnnouncement";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

/** What went wrong, beside the control that it concerns. Shows nothing without a message. */
export function InlineError({ message, id }: { message: string | null | undefined; id?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row id={id} role="alert" gap="xs" align="flex-start">
      <Icon icon={WarningCircleIcon} color="alarm" size={18} />
      <Text variant="caption" color="alarm" grow>
        {message}
      </Text>
    </Row>
  );
}
