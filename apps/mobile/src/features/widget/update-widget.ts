import type { WidgetPublisher } from '../../services/widget-publisher';
import { getFeed } from '../feed/feed-store';
import { buildWidgetSnapshot } from './widget-snapshot';

/** Publishes the current feed. Never rejects: the next sync repeats a failed update. */
export async function updateWidget(widgetPublisher: WidgetPublisher): Promise<void> {
  try {
    await widgetPublisher.publishSnapshot(buildWidgetSnapshot(getFeed()));
  } catch (error) {
    console.warn('widget update failed', error);
  }
}
