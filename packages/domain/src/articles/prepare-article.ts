import { getHostname } from 'tldts';
import { z } from 'zod';

import { extractAmount } from '../amounts/extract-amount';
import { categorizeHeadline, type HeadlineDropReason } from '../categories/categorize-headline';
import { isEnglishHeadline } from '../headlines/is-english-headline';
import { sanitizeHeadline } from '../headlines/sanitize-headline';
import { sanitizeText } from '../headlines/sanitize-text';
import { getRetentionCutoff } from '../stories/story';
import type { Article } from './article';
import { identifyOutlet } from './identify-outlet';
import { normalizeUrl } from './normalize-url';

const MAX_TITLE_LENGTH = 600;
const MAX_OUTLET_NAME_LENGTH = 253;
const MAX_HOSTNAME_LENGTH = 253;

const recordSchema = z.object({
  date: z.unknown().optional(),
  url: z.string().regex(/^\s*https?:\/\//i),
  domain: z.string().max(MAX_HOSTNAME_LENGTH).nullish(),
  outletName: z.string().max(MAX_OUTLET_NAME_LENGTH).nullish(),
  title: z.string().max(MAX_TITLE_LENGTH),
  lang: z.string().trim(),
});
const dateSchema = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.date(),
  // A time without an offset is UTC, whatever the server's time zone.
  z.iso.datetime({ local: true }).transform((date) => `${date}Z`),
]);
const ENGLISH_LANGUAGE_TAG = /^en(?:$|[-_])/i;

/** Only `invalid` marks a malformed record; the others mark news that the feed does not carry. */
export type DropReason = 'invalid' | 'not_english' | 'expired' | HeadlineDropReason;

export type PreparedArticle =
  { status: 'accepted'; article: Article } | { status: 'dropped'; reason: DropReason };

/** Returns `now` for a missing, unparseable or future `date`. */
function parsePublishedAt(date: unknown, now: Date): Date {
  const result = dateSchema.safeParse(date);
  return result.success && Date.parse(result.data) < now.getTime() ? new Date(result.data) : now;
}

function dropRecord(reason: DropReason): PreparedArticle {
  return { status: 'dropped', reason };
}

/**
 * Converts one parsed line of the GDELT Article List into an article first seen at `now`.
 * Most records are off-topic, so URL, date and outlet parsing follow categorization.
 */
export function prepareArticle(record: unknown, now: Date): PreparedArticle {
  const { success, data: fields } = recordSchema.safeParse(record);
  if (!success) return dropRecord('invalid');
  if (!ENGLISH_LANGUAGE_TAG.test(fields.lang)) return dropRecord('not_english');

  const hostname =
    sanitizeText(fields.domain ?? '').toLowerCase() || (getHostname(fields.url) ?? '');
  const outletIdentity = { hostname, outletName: sanitizeText(fields.outletName ?? '') };
  const headline = sanitizeHeadline(fields.title, outletIdentity);
  const categorization = categorizeHeadline(headline, hostname);
  if (categorization.status === 'dropped') return categorization;
  if (!isEnglishHeadline(headline)) return dropRecord('not_english');

  const url = normalizeUrl(fields.url);
  const outlet = identifyOutlet(outletIdentity);
  if (url === null || outlet === null) return dropRecord('invalid');

  const publishedAt = parsePublishedAt(fields.date, now);
  if (publishedAt < getRetentionCutoff(now)) return dropRecord('expired');

  const amount = extractAmount(headline);
  return {
    status: 'accepted',
    article: {
      url,
      ...outlet,
      headline,
      publishedAt,
      firstSeenAt: now,
      category: categorization.category,
      matchedKeywords: categorization.matchedKeywords,
      amountText: amount?.amountText ?? null,
      amountUsd: amount?.amountUsd ?? null,
    },
  };
}
