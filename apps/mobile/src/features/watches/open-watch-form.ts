import { router } from 'expo-router';

/** `id` selects the watch to edit. `term` prefills a new watch. */
export type WatchFormParams = Partial<Record<'id' | 'term', string>>;

export function openWatchForm(params: WatchFormParams): void {
  router.navigate({ pathname: '/watch-form', params });
}
