import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import type { WidgetPublisher } from '../../services/widget-publisher';
import { feedCache, getFeed } from '../feed/feed-store';
import { renderWidgetLayout } from './android/widget-layout';
import { WIDGET_NAME } from './widget-content';
import { buildWidgetSnapshot } from './widget-snapshot';

/** Draws the stored feed when a widget is added or resized, and at each periodic update. */
async function handleWidgetTask({
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  const isHydrated = await feedCache.hydrate();
  if (isHydrated) renderWidget(renderWidgetLayout(buildWidgetSnapshot(getFeed()), widgetInfo));
}

export function createNativeWidgetPublisher(): WidgetPublisher {
  registerWidgetTaskHandler(handleWidgetTask);
  return {
    publishSnapshot: (snapshot) =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderWidgetLayout(snapshot, widgetInfo),
      }),
  };
}
