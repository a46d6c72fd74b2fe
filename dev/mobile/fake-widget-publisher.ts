import type { WidgetPublisher } from '@dollar-docket/mobile/src/services/widget-publisher';

/**
 * Logs the widget's headlines, because Expo Go and the browser preview have no
 * home screen widget.
 */
export const fakeWidgetPublisher: WidgetPublisher = {
  publishSnapshot: ({ stories }) => {
    console.info(
      'Widget headlines:',
      stories.map((story) => story.headline),
    );
    return Promise.resolve();
  },
};
