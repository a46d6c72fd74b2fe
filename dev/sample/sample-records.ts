import { normalizeHeadline } from '@dollar-docket/domain/headlines/normalize-headline';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import { ARTICLE_PATH_PREFIX } from '../stub-aggregator/article-page';
import offTopicHeadlines from './off-topic-headlines.json';
import { OUTLET_NAMES, SAMPLE_STORIES, type SampleStory } from './sample-stories';

const ARTICLE_INTERVAL_MINUTES = 9;

interface SampleRecord {
  date: string;
  url: string;
  domain: string;
  outletName: string;
  title: string;
  lang: 'en';
}

interface SampleOptions {
  now: Date;
  /** The origin at which the reader's device reaches the stub aggregator. */
  articleOrigin: string;
}

function createSlug(text: string): string {
  return normalizeHeadline(text).replace(/\W+/g, '-');
}

function createRecord(
  title: string,
  outletName: string,
  date: Date,
  articleOrigin: string,
): SampleRecord {
  const outletSlug = createSlug(outletName);
  return {
    date: date.toISOString(),
    url: `${articleOrigin}${ARTICLE_PATH_PREFIX}${outletSlug}/${createSlug(title)}`,
    domain: `${outletSlug}.example`,
    outletName,
    title,
    lang: 'en',
  };
}

function getOutletName(outletIndex: number): string {
  const outletName = OUTLET_NAMES[outletIndex % OUTLET_NAMES.length];
  if (!outletName) throw new Error('firstOutlet of a sample story is not in OUTLET_NAMES');
  return outletName;
}

/** Returns one aggregator record per outlet that covers `story`, in date order. */
function createStoryRecords(story: SampleStory, options: SampleOptions): SampleRecord[] {
  const { ageHours, firstOutlet, headlines, reprintCount = 0 } = story;
  const reprints = Array.from({ length: reprintCount }).flatMap(() => headlines.slice(0, 1));
  return [...headlines, ...reprints].map((title, index) => {
    const outletName = getOutletName(OUTLET_NAMES.indexOf(firstOutlet) + index);
    const date = addMinutes(subHours(options.now, ageHours), index * ARTICLE_INTERVAL_MINUTES);
    return createRecord(title, outletName, date, options.articleOrigin);
  });
}

function createAllRecords(options: SampleOptions): SampleRecord[] {
  const storyRecords = Object.values(SAMPLE_STORIES)
    .flat()
    .flatMap((story) => createStoryRecords(story, options));
  const offTopicRecords = offTopicHeadlines.map((title, index) =>
    createRecord(title, getOutletName(index), subHours(options.now, index), options.articleOrigin),
  );
  return [...storyRecords, ...offTopicRecords];
}

/** Returns the records dated in the 30 days up to `options.now`. */
export function createSampleRecords(options: SampleOptions): SampleRecord[] {
  return createAllRecords(options).filter((record) => new Date(record.date) <= options.now);
}

/** Returns the records dated after `options.now`. */
export function createUpcomingRecords(options: SampleOptions): SampleRecord[] {
  return createAllRecords(options).filter((record) => new Date(record.date) > options.now);
}
