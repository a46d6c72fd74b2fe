import { createWatchMatcher } from '@dollar-docket/domain/watches/match-watch';
import {
  MAX_WATCH_TERM_LENGTH,
  MIN_WATCH_TERM_LENGTH,
  watchTermSchema,
  type WatchCriteria,
} from '@dollar-docket/domain/watches/watch';
import type { ReactElement } from 'react';

import { formatStoryCount } from '../../format/format-number';
import { useAnnouncement } from '../../hooks/use-announcement';
import { Note } from '../../ui/note';
import { useFeed } from '../feed/feed-store';

/**
 * Shows how many cached stories `criteria` matches, or the length limits if its
 * term is invalid.
 */
export function MatchCountNote({ criteria }: { criteria: WatchCriteria }): ReactElement {
  const stories = useFeed()?.stories ?? [];
  const message = watchTermSchema.safeParse(criteria.term).success
    ? `Matches ${formatStoryCount(stories.filter(createWatchMatcher(criteria)).length)} in the feed now`
    : undefined;
  useAnnouncement(message);
  if (message === undefined)
    return <Note text={`${MIN_WATCH_TERM_LENGTH} to ${MAX_WATCH_TERM_LENGTH} characters`} />;
  return <Note icon="eye-outline" text={message} />;
}
