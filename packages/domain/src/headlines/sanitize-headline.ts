import { sanitizeText } from './sanitize-text';

export interface OutletIdentity {
  outletName: string;
  hostname: string;
}

/** Returns `title` as plain text without the outlet suffix and editorial prefixes. */
export function sanitizeHeadline(title: string, outlet: OutletIdentity): string {
  const headline = ` ${sanitizeText(title)}`;
  const suffix = [` - ${outlet.outletName}`, ` | ${outlet.outletName}`].find((candidate) =>
    headline.endsWith(candidate),
  );
  return headline
    .slice(0, headline.length - (suffix?.length ?? 0))
    .replace(/^ exclusive ?[|:]/i, '')
    .trim();
}
