const SHOWN = 3;

/** A list on one short line. */
export function firstFew(labels: string[]): string {
  const more = labels.length - SHOWN;
  return [...labels.slice(0, SHOWN), ...(more > 0 ? [`${more}\u00a0more`] : [])].join(" · ");
}
