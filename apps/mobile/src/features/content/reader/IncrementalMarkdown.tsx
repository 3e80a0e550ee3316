import { type ReactNode, startTransition, useEffect, useState } from "react";
import { Column } from "@/components/Layout";
import { splitMarkdown } from "./splitMarkdown";
import { TypesetMarkdown } from "./TypesetMarkdown";

/** Leaves time for a paint and for input between two sections. */
const SECTION_INTERVAL_MS = 100;

/** Mounts one section at a time, so that a long article opens as fast as a short one. */
export function IncrementalMarkdown({ markdown }: { markdown: string }): ReactNode {
  return <MarkdownSections sections={splitMarkdown(markdown)} />;
}

function MarkdownSections({ sections }: { sections: string[] }): ReactNode {
  const [mountedCount, setMountedCount] = useState(1);
  useEffect(() => {
    if (mountedCount >= sections.length) return;
    const timer = setTimeout(
      () => startTransition(() => setMountedCount(mountedCount + 1)),
      SECTION_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [mountedCount, sections.length]);

  return (
    <Column gap="lg">
      {sections.slice(0, mountedCount).map((section, index) => (
        <TypesetMarkdown key={index} markdown={section} />
      ))}
    </Column>
  );
}
