import type { Watch } from '@dollar-docket/domain/watches/watch';
import { MAX_WATCH_MATCH_COUNT } from '@dollar-docket/domain/watches/watch-matches';

import { formatStoryCount } from '../../format/format-number';
import type { IconName } from '../../ui/icon';

interface WatchTypeAppearance {
  label: string;
  icon: IconName;
}

export const WATCH_TYPES: Record<Watch['matchType'] | 'source', WatchTypeAppearance> = {
  word: { label: 'Word', icon: 'text' },
  name: { label: 'Name', icon: 'person' },
  company: { label: 'Company', icon: 'business' },
  source: { label: 'Source', icon: 'newspaper' },
};

export function getWatchType({
  matchField,
  matchType,
}: Pick<Watch, 'matchField' | 'matchType'>): WatchTypeAppearance {
  return WATCH_TYPES[matchField === 'source' ? 'source' : matchType];
}

function describeMatchCount(matchCount: number): string {
  if (matchCount === 0) return 'No stories yet';
  const storyCount = formatStoryCount(matchCount);
  return matchCount < MAX_WATCH_MATCH_COUNT ? storyCount : `Latest ${storyCount}`;
}

/** Returns, for example, "Company · 6 stories". */
export function describeWatch(watch: Watch, matchCount: number): string {
  return `${getWatchType(watch).label} · ${describeMatchCount(matchCount)}`;
}
