const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

const AMOUNT_UNITS = [
  { suffix: 'T', size: 1e12 },
  { suffix: 'B', size: 1e9 },
  { suffix: 'M', size: 1e6 },
  { suffix: 'K', size: 1e3 },
];

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatStoryCount(storyCount: number): string {
  return formatCount(storyCount, 'story', 'stories');
}

export function formatNewStoryCount(storyCount: number): string {
  return formatCount(storyCount, 'new story', 'new stories');
}

/** Returns three significant digits, as in "$27.6M". Hermes on iOS has no compact notation. */
export function formatCompactAmount(amountUsd: number): string {
  const roundedAmount = Number(amountUsd.toPrecision(3));
  const unit = AMOUNT_UNITS.find(({ size }) => roundedAmount >= size);
  if (unit) return `$${formatNumber(roundedAmount / unit.size)}${unit.suffix}`;
  return `$${Number.isInteger(amountUsd) ? amountUsd : amountUsd.toFixed(2)}`;
}
