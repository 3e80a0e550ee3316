import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { Column } from "@/components/Layout";
import { useOnline } from "@/lib/useOnline";

export function OfflineNote(): ReactNode {
  if (useOnline()) return null;
  return (
    <Column padding="sm">
      <Banner icon={WifiSlashIcon} title="Reconnecting…" message="Nothing new can reach you until then." />
    </Column>
  );
}
