/** Proofpoint writes its escapes as -3D (version 2) or *3D (version 3). */
function unwrapProofpoint(text: string): string {
  return text
    .replace(/\/v2\/url\?u=([^&]+)/, (_, link: string) => link.replaceAll("-", "%").replaceAll("_", "/"))
    .replace(/\/v3\/__(.+)__;/, (_, link: string) => `${link.replaceAll("*", "%")}&`);
}

/** Each wrapper escapes the link once more, so "=" may arrive as %3D, %253D or %25253D. */
function unwrap(text: string): string {
  const unescape = (escaped: string): string =>
    escaped.replace(/%(?:25)*([0-7][0-9a-f])/gi, (_, hex: string) => decodeURIComponent(`%${hex}`));
  return unescape(unwrapProofpoint(unescape(text)));
}

/** The one-time code in a pasted code, a sign-in link, or a link that a mail scanner has wrapped. */
export function findSignInCode(pasted: string): string | null {
  const joined = pasted.replace(/[\s\u200b]/g, "");
  const found =
    // Mail programs break long links across lines; the "&" shows where such a code ends.
    /oobCode=([\w-]+)&/.exec(unwrap(joined)) ??
    /oobCode=([\w-]+)/.exec(unwrap(pasted)) ??
    /^["'“‘<]*([\w-]{20,})["'”’>.]*$/.exec(joined);
  return found?.[1] ?? null;
}
