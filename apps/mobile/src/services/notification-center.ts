import type { PushMessage } from '@dollar-docket/domain/devices/device-api';
import { z } from 'zod';

/** 'undetermined' means that the user has not been asked. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('feed') }),
  z.object({ screen: z.enum(['story', 'watch']), id: z.string() }),
]);

/** The screen that a tap on a notification opens. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface LocalNotification extends Pick<
  PushMessage,
  'id' | 'messageType' | 'title' | 'body'
> {
  target: NotificationTarget;
}

/** The notification functions of the operating system. */
export interface NotificationCenter {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt, unless the user has already given a final answer. */
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  presentNotification: (notification: LocalNotification) => Promise<void>;
  /**
   * Calls `listener` once for each tap, including the one that launched the app. Returns a
   * function that removes it.
   */
  addTapListener: (listener: (target: NotificationTarget) => void) => () => void;
}
