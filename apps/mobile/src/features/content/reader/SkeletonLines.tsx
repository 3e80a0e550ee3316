import type { ReactNode } from "react";
import { Column } from "@/components/Layout";
import { Skeleton } from "@/components/Skeleton";

const widths = ["100%", "94%", "98%", "90%", "56%"] as const;

export function SkeletonLines(): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading the article">
      {widths.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </Column>
  );
}
