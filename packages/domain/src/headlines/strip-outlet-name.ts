import { foldText } from '../text/fold-text';

export interface OutletIdentity {
  /** Empty, or equal to `hostname`, when the aggregator knows no name. */
  outletName: string;
  hostname: string;
}

const SEPARATOR = /((?:^| )(?:[-|\u2013\u2014\u2022\u00b7\u00bb]|--|::) )/;

/** A short label after a longer headline, such as the section in "… | Local News". */
const TRAILING_LABEL = /(?<=[^|]{20}) \|(?: [^ |]+){1,3}$/;

export function hasOutletName({ outletName, hostname }: OutletIdentity): boolean {
  return outletName !== '' && outletName !== hostname;
}

/** Reduces "The Example Times", " - example-times" and "ExampleTimes" to one comparable key. */
function getNameKey(name: string): string {
  return foldText(name)
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/^(?:www)?(?:the)?/, '');
}

function listOutletKeys({ outletName, hostname }: OutletIdentity): string[] {
  const siteName = hostname.split('.').at(-2) ?? '';
  return [outletName, hostname, siteName].map(getNameKey).filter((key) => key !== '');
}

/**
 * Removes the outlet's name or hostname, where a separator sets it apart. After the headline, the
 * rest of the title goes with it, as in " | Example Times | Business".
 */
export function stripOutletName(title: string, outlet: OutletIdentity): string {
  if (!SEPARATOR.test(title)) return title === outlet.outletName ? '' : title;

  const outletKeys = listOutletKeys(outlet);
  // Segments have even indexes, and separators have odd indexes.
  const parts = title.split(SEPARATOR);
  for (let index = 2; index < parts.length; index += 2) {
    const candidateNames = new Set([parts[index] ?? '', parts.slice(index).join('')]);
    if ([...candidateNames].some((name) => outletKeys.includes(getNameKey(name)))) {
      const headline = parts.slice(0, index - 1).join('');
      return parts[index - 1] === ' | ' ? headline.replace(TRAILING_LABEL, '') : headline;
    }
  }
  if (outletKeys.includes(getNameKey(parts[0] ?? ''))) return parts.slice(2).join('');
  return hasOutletName(outlet) ? title : title.replace(TRAILING_LABEL, '');
}
