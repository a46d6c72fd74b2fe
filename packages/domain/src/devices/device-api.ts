import { z } from 'zod';

import { CATEGORY_KEYS } from '../categories/category';
import { parseStories } from '../stories/feed';
import { MAX_WATCH_COUNT, watchSchema } from '../watches/watch';

export const NOTIFY_MODES = ['off', 'all', 'main', 'categories'] as const;

export type NotifyMode = (typeof NOTIFY_MODES)[number];

/** PostgreSQL returns a UUID in lower case, so ids are compared in that form. */
const idSchema = z.guid().toLowerCase();

/** The body of `PUT /device`. */
export const deviceRegistrationSchema = z.object({
  deviceId: idSchema,
  pushToken: z.string().regex(/^[!-~]{8,256}$/, 'expected 8 to 256 visible ASCII characters'),
  mode: z.enum(NOTIFY_MODES),
  categories: z.array(z.enum(CATEGORY_KEYS)).max(CATEGORY_KEYS.length),
  watches: z
    .array(watchSchema.pick({ term: true, matchField: true }).extend({ id: idSchema }))
    .max(MAX_WATCH_COUNT)
    .refine(
      (watches) => new Set(watches.map((watch) => watch.id)).size === watches.length,
      'expected distinct ids',
    ),
});

export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

/** One element of `messages` in the body of `GET /device/messages`. */
export const pushMessageSchema = z
  .object({
    id: z.string(),
    messageType: z.enum(['digest', 'watch']),
    title: z.string(),
    body: z.string(),
    watchId: z.string().nullable(),
    stories: z.array(z.unknown()),
    createdAt: z.iso.datetime(),
  })
  .transform((message) => ({
    ...message,
    stories: parseStories(message.stories, message.createdAt),
  }));

export type PushMessage = z.infer<typeof pushMessageSchema>;
