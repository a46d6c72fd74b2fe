import { CATEGORIES } from '@dollar-docket/domain/categories/category';
import type { Story } from '@dollar-docket/domain/stories/story';
import { isSameDay } from 'date-fns/isSameDay';

import { formatDate, formatTimestamp } from '../../format/format-time';
import type { WidgetSnapshot } from '../../services/widget-publisher';
import { splitHeadline, type HeadlineSegments } from '../story/split-headline';

/** Equals the widget's name in app.config.ts. */
export const WIDGET_NAME = 'TopStories';

export interface WidgetRow {
  url: string;
  headline: HeadlineSegments;
  /** The category and the source, for a widget that is tall enough. */
  details: string;
  accessibilityLabel: string;
}

/** The text of the widget. It has no relative time, which would freeze while the app is closed. */
export interface WidgetContent {
  updateLabel: string;
  rows: WidgetRow[];
}

function formatUpdateLabel(updatedAt: string, now: Date): string {
  const formatTime = isSameDay(updatedAt, now) ? formatTimestamp : formatDate;
  return `Updated ${formatTime(updatedAt, now)}`;
}

function buildWidgetRow(story: Story): WidgetRow {
  const categoryLabel = CATEGORIES[story.category].label;
  return {
    url: `dollardocket://story/${encodeURIComponent(story.id)}`,
    headline: splitHeadline(story),
    details: `${categoryLabel} · ${story.sourceName}`,
    accessibilityLabel: `${story.headline}. ${categoryLabel}. ${story.sourceName}`,
  };
}

export function buildWidgetContent(
  { stories, updatedAt }: WidgetSnapshot,
  now: Date,
): WidgetContent {
  return {
    updateLabel: updatedAt === null ? '' : formatUpdateLabel(updatedAt, now),
    rows: stories.map(buildWidgetRow),
  };
}
