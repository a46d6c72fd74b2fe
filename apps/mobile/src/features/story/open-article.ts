import type { ArticleBrowser } from '../../services/article-browser';
import { showToast } from '../../ui/toast-store';
import { useSyncStore } from '../feed/feed-store';

const FAILURE_MESSAGE = 'This article could not be opened.';
const HTTP_URL = /^https?:\/\/[^\s/]/i;

export async function openArticle(articleBrowser: ArticleBrowser, url: string): Promise<void> {
  function openBrowser(): Promise<void> {
    return articleBrowser.openUrl(url).catch(() => showToast(FAILURE_MESSAGE));
  }

  const { isOnline } = useSyncStore.getState();
  if (!HTTP_URL.test(url)) showToast(FAILURE_MESSAGE);
  else if (isOnline && (await articleBrowser.probeUrl(url))) await openBrowser();
  else showToast(FAILURE_MESSAGE, { label: 'Open anyway', onPress: () => void openBrowser() });
}
