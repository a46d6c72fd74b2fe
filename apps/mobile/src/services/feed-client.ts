import { parseFeed, type Feed } from '@dollar-docket/domain/stories/feed';

import { runWithTimeout } from './run-with-timeout';

export const API_TIMEOUT_MS = 10_000;

export interface FeedClient {
  /** Fetches the newest stories, or those published on the UTC `date` (YYYY-MM-DD). */
  fetchFeed: (date?: string) => Promise<Feed>;
}

export function createFeedClient(apiUrl: string): FeedClient {
  return {
    fetchFeed: (date) =>
      runWithTimeout(API_TIMEOUT_MS, async (signal) => {
        const path = date === undefined ? '/feed' : `/feed?date=${date}`;
        const response = await fetch(apiUrl + path, { signal });
        if (!response.ok) throw new Error(`GET ${path} failed: status=${response.status}`);
        return parseFeed(await response.json());
      }),
  };
}
