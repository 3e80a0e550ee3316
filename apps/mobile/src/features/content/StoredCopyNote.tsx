import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { useOnline } from "@/lib/useOnline";
import { space } from "@/theme/tokens";

/** Says so when a list is the device's own copy because the server is out of reach. */
export function StoredCopyNote({ failed }: { failed: boolean }): ReactNode {
  const online = useOnline();
  if (online && !failed) return null;
  return (
    <Badge
      role="status"
      tone="lamp"
      icon={WifiSlashIcon}
      label={`${online ? "Can’t connect" : "Offline"}. Showing what’s on this device.`}
      style={{ paddingTop: space.xs, paddingBottom: space.sm }}
    />
  );
}
