import { countOpenCases, type QueueFilter } from "@porchlight/client/moderation";
import { limits, MINUTE_MS } from "@porchlight/domain/limits";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Chip } from "@/components/Chip";
import { getRadioTabIndex } from "@/components/getRadioTabIndex";
import { Row } from "@/components/Layout";
import { useMe } from "@/features/session/session";
import { useClient } from "@/providers/services";
import { space } from "@/theme/tokens";

type Props = {
  filter: QueueFilter;
  onChange: (filter: QueueFilter) => void;
  /** A count cannot be listened to, so it is taken again whenever these change. */
  listedIds: string[];
};

export function QueueFilters({ filter, onChange, listedIds }: Props): ReactNode {
  const client = useClient();
  const { campusId } = useMe();
  const { data: open = 0 } = useQuery({
    queryKey: ["openCases", campusId, listedIds],
    queryFn: () => countOpenCases({ client, campusId }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    refetchInterval: MINUTE_MS,
  });
  const count = open > limits.queueCount ? `${limits.queueCount}+` : open;
  const filters = [
    ["open", open > 0 ? `Open ${count}` : "Open"],
    ["reports", "Reports"],
    ["flags", "Flags"],
    ["closed", "Closed"],
  ] as const;
  const filterValues = filters.map(([value]) => value);
  return (
    <Row role="radiogroup" aria-label="Show" gap="xs" wrap>
      {filters.map(([value, label]) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          selected={value === filter}
          tabIndex={getRadioTabIndex(value, filterValues, filter)}
          onPress={() => onChange(value)}
          style={{ flexGrow: 1, justifyContent: "center", paddingHorizontal: space.sm }}
        />
      ))}
    </Row>
  );
}
