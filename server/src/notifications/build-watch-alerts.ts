import { formatMessageBody } from '@dollar-docket/domain/notifications/message-body';
import { sortByTime } from '@dollar-docket/domain/stories/ranking';
import { createWatchMatcher } from '@dollar-docket/domain/watches/match-watch';
import type { WatchCriteria } from '@dollar-docket/domain/watches/watch';
import { addDays } from 'date-fns/addDays';

import type { OutgoingMessage } from './push-sender';
import type { StoryResolver } from './story-resolver';

const ALERT_RETENTION_DAYS = 7;

export interface WatchQueue extends WatchCriteria {
  deviceId: string;
  watchId: string;
  storyIds: string[];
}

type AlertContent = Pick<OutgoingMessage, 'title' | 'body' | 'storyIds'>;

/** Omits a story if a correction has removed the term since the story was queued. */
function buildAlertContent(queue: WatchQueue, resolveStories: StoryResolver): AlertContent {
  const findMatchingSource = createWatchMatcher(queue);
  const matches = sortByTime(resolveStories(queue.storyIds)).flatMap((story) => {
    const source = findMatchingSource(story);
    return source ? { storyId: story.id, headline: source.headline ?? story.headline } : [];
  });
  return {
    title: `Watch: ${queue.term}`,
    body: formatMessageBody(matches.map((match) => match.headline)),
    storyIds: matches.map((match) => match.storyId),
  };
}

/** Returns one alert for each queue that has a matching story. */
export function buildWatchAlerts(
  queues: readonly WatchQueue[],
  resolveStories: StoryResolver,
  now: Date,
): OutgoingMessage[] {
  const expiresAt = addDays(now, ALERT_RETENTION_DAYS);
  // The watches of a popular term have equal queues, so their content is built once.
  const contentCache = new Map<string, AlertContent>();

  return queues.flatMap((queue) => {
    const { deviceId, watchId, matchField, term, storyIds } = queue;
    const cacheKey = [matchField, term, ...storyIds].join('\n');
    const content = contentCache.get(cacheKey) ?? buildAlertContent(queue, resolveStories);
    contentCache.set(cacheKey, content);
    if (content.storyIds.length === 0) return [];
    return { deviceId, messageType: 'watch', watchId, ...content, createdAt: now, expiresAt };
  });
}
