import type { Feed } from '@dollar-docket/domain/stories/feed';
import { scoreStory } from '@dollar-docket/domain/stories/importance';
import { sortByImportance } from '@dollar-docket/domain/stories/ranking';
import type { UnscoredStory } from '@dollar-docket/domain/stories/story';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** The default quality, 11, takes seconds for a full feed. */
const BROTLI_QUALITY = 6;

const compressWithBrotli = promisify(brotliCompress);
const compressWithGzip = promisify(gzip);

export type ContentEncoding = 'br' | 'gzip' | 'identity';

/** A complete `GET /feed` response, which is the same for every reader. */
export interface FeedSnapshot {
  /** A weak validator, because all encodings share it. */
  etag: string;
  bodies: Record<ContentEncoding, Buffer>;
}

/** Scores and ranks `stories` at `now`, and compresses the result off the main thread. */
export async function buildFeedSnapshot(
  stories: readonly UnscoredStory[],
  lastIngestedAt: Date | null,
  now: Date,
): Promise<FeedSnapshot> {
  const feed: Feed = {
    stories: sortByImportance(stories.map((story) => scoreStory(story, now))),
    generatedAt: now.toISOString(),
    lastIngestedAt: lastIngestedAt?.toISOString() ?? null,
  };
  const body = Buffer.from(JSON.stringify(feed));
  const [brotliBody, gzipBody] = await Promise.all([
    compressWithBrotli(body, { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
    compressWithGzip(body),
  ]);
  return {
    etag: `W/"${hash('sha256', body, 'base64url')}"`,
    bodies: { br: brotliBody, gzip: gzipBody, identity: body },
  };
}
