import { z } from 'zod';

import { foldText } from '../text/fold-text';

export const MAX_WATCH_COUNT = 50;
export const MIN_WATCH_TERM_LENGTH = 2;
export const MAX_WATCH_TERM_LENGTH = 60;

export const WATCH_MATCH_TYPES = ['word', 'name', 'company'] as const;

/** Replaces each run of whitespace and control characters with one space, and trims the result. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** The rule for a term, shared by the watch form and `PUT /device`. Users see its messages. */
export const watchTermSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .max(MAX_WATCH_TERM_LENGTH, `Use at most ${MAX_WATCH_TERM_LENGTH} characters`)
  .refine(
    (term) => foldText(term).length >= MIN_WATCH_TERM_LENGTH,
    `Enter at least ${MIN_WATCH_TERM_LENGTH} characters`,
  );

export const watchSchema = z.object({
  id: z.string(),
  term: watchTermSchema,
  /** Affects only the label. */
  matchType: z.enum(WATCH_MATCH_TYPES),
  matchField: z.enum(['headline', 'source']).default('headline'),
  notify: z.boolean(),
  createdAt: z.iso.datetime(),
  lastViewedAt: z.iso.datetime(),
  serverSubscribed: z.boolean(),
});

export type Watch = z.infer<typeof watchSchema>;

/** The fields of a watch that determine which stories it matches. */
export type WatchCriteria = Pick<Watch, 'term' | 'matchField'>;
