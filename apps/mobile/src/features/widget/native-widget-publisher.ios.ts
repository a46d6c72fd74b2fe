import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { createWidget } from 'expo-widgets';

import type { WidgetPublisher } from '../../services/widget-publisher';
import { buildWidgetProps } from './ios/widget-props';
import { renderWidgetLayout } from './ios/widget-layout';
import { buildWidgetContent, WIDGET_NAME } from './widget-content';

export function createNativeWidgetPublisher(): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, renderWidgetLayout);
  return {
    publishSnapshot: (snapshot) => {
      const now = new Date();
      // WidgetKit shows the midnight entry, whose label includes the date, without running the app.
      const entryDates = [now, startOfDay(addDays(now, 1))];
      widget.updateTimeline(
        entryDates.map((date) => ({
          date,
          props: buildWidgetProps(buildWidgetContent(snapshot, date)),
        })),
      );
      return Promise.resolve();
    },
  };
}
