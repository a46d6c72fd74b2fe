import { foldText } from '../text/fold-text';

export interface OutletIdentity {
  /** Empty, or equal to `hostname`, when the aggregator knows no name. */
  outletName: string;
  hostname: string;
}

const SEGMENT_SEPARATOR = /(?:^| )(?:[-|\u2013\u2014\u2022\u00b7\u00bb]|--|::) /g;

/** Reduces "The Example Times", "example-times" and "ExampleTimes" to one comparable key. */
function getNameKey(name: string): string {
  return foldText(name)
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/^(?:www)?(?:the)?/, '');
}

function listOutletKeys({ outletName, hostname }: OutletIdentity): string[] {
  const labels = hostname.split('.').slice(0, -1);
  return [outletName, hostname, ...labels].map(getNameKey).filter((key) => key !== '');
}

/**
 * Removes the suffix that starts with the outlet's name or hostname, as in " - Example Times" and
 * " | Example Times | Business". Any other text after a dash belongs to the headline.
 */
export function stripOutletName(title: string, outlet: OutletIdentity): string {
  const separators = [...title.matchAll(SEGMENT_SEPARATOR)];
  if (separators.length === 0) return title;

  const outletKeys = listOutletKeys(outlet);
  const suffixSeparator = separators.find((separator, separatorIndex) => {
    const startIndex = separator.index + separator[0].length;
    const nextSegment = title.slice(startIndex, separators[separatorIndex + 1]?.index);
    return [nextSegment, title.slice(startIndex)].some((text) =>
      outletKeys.includes(getNameKey(text)),
    );
  });
  return title.slice(0, suffixSeparator?.index);
}
