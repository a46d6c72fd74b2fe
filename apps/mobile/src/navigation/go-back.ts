import { router } from 'expo-router';

/** Returns to the previous screen, or to the feed if a deep link left no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
