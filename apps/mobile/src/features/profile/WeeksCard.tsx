import { helpingWeeksQuery } from "@porchlight/client/helpingTime";
import { limits } from "@porchlight/domain/limits";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Skeleton } from "@/components/Skeleton";
import { useMe } from "@/features/session/session";
import { useClient } from "@/providers/services";
import { minutesFigure } from "./helpingWords";
import { NotLoaded } from "./NotLoaded";
import { TitledCard } from "./TitledCard";
import { CHART_HEIGHT, WeekBars } from "./WeekBars";

export function WeeksCard(): ReactNode {
  const weeks = useQuery(helpingWeeksQuery(useClient(), useMe()));
  const latest = weeks.data?.at(-1);
  return (
    <TitledCard
      title={`Last ${limits.helpingWeeks} weeks`}
      // A week off is not pointed out.
      aside={latest?.chats ? `${minutesFigure(latest.seconds)} min this week` : "Minutes by week"}
    >
      {weeks.data ? (
        <WeekBars weeks={weeks.data} />
      ) : (
        <NotLoaded query={weeks}>
          <Skeleton height={CHART_HEIGHT} corner="control" />
        </NotLoaded>
      )}
    </TitledCard>
  );
}
