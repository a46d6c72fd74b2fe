import type { WidgetPublisher } from '../../services/widget-publisher';

/**
 * Registers the home screen widget with the operating system's widget library. Call it once, while
 * the entry module loads: Android can start the app without an activity, only to draw the widget.
 */
export function createNativeWidgetPublisher(): WidgetPublisher;
