import type { Story } from '@dollar-docket/domain/stories/story';

export interface WidgetSnapshot {
  /** At most three, in display order. */
  stories: Story[];
  /** The time of the news in `stories`, or null if the device has no feed. */
  updatedAt: string | null;
}

/** The native implementations are in features/widget, beside their layouts. */
export interface WidgetPublisher {
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
