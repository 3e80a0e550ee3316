import type { View } from "react-native";

function follows(later: Node, earlier: Node): boolean {
  return Boolean(earlier.compareDocumentPosition(later) & Node.DOCUMENT_POSITION_FOLLOWING);
}

/** FlashList leaves recycled rows in any order, but Tab and a screen reader go by the document's. */
export function keepReadingOrder(list: View | null): void {
  const rows = Array.from((list as HTMLElement | null)?.querySelectorAll<HTMLElement>("[data-row]") ?? []);
  rows.sort((a, b) => Number(a.dataset.row) - Number(b.dataset.row));
  // A row loses the focus when it is moved, so the others go around that one.
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  const anchor = focused < 0 ? Math.floor(rows.length / 2) : focused;

  function arrange(outward: HTMLElement[], place: (row: HTMLElement, neighbor: HTMLElement) => void): void {
    outward.forEach((row, index) => {
      const neighbor = outward[index - 1];
      if (neighbor) place(row, neighbor);
    });
  }
  arrange(rows.slice(anchor), (row, above) => follows(row, above) || above.after(row));
  arrange(rows.slice(0, anchor + 1).reverse(), (row, below) => follows(below, row) || below.before(row));
}
