/** A phone or tablet is worth a try: it says so when it cannot place the call. */
export function canDial(): boolean {
  return true;
}
