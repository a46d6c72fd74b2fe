import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';

import type { Clock } from '../clock';
import type { FeedState, FeedStore } from './feed-store';

/** Files appear every quarter hour, but single quarter hours are sometimes missing. */
const MAX_SILENCE_MS = millisecondsInHour;

export interface Health {
  status: 'ok' | 'starting' | 'database_down' | 'aggregator_down' | 'aggregator_silent';
  lastIngestedAt: string | null;
  storyCount: number;
}

function getStatus({ hasRefreshFailed, ingestion }: FeedState, now: Date): Health['status'] {
  if (hasRefreshFailed) return 'database_down';
  if (ingestion.lastRunAt === null) return 'starting';
  if (ingestion.consecutiveFailureCount > 0) return 'aggregator_down';
  const silenceMs = now.getTime() - (ingestion.lastIngestedAt?.getTime() ?? 0);
  return silenceMs > MAX_SILENCE_MS ? 'aggregator_silent' : 'ok';
}

/** Answers 200 with every status, because the instance can serve the feed in all of them. */
export function registerHealthRoute(
  server: FastifyInstance,
  feedStore: FeedStore,
  clock: Clock,
): void {
  server.get('/health', (_request, reply): Health => {
    const state = feedStore.getState();
    reply.header('cache-control', 'no-store');
    return {
      status: getStatus(state, clock.getCurrentTime()),
      lastIngestedAt: state.ingestion.lastIngestedAt?.toISOString() ?? null,
      storyCount: state.storyCount,
    };
  });
}
