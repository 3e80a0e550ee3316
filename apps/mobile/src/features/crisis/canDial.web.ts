/** A browser never says that a tel: link went nowhere, so only a phone's browser is trusted with one. */
export function canDial(): boolean {
  return /iPhone|Android.+Mobile/.test(navigator.userAgent);
}
