import type { ArticleBrowser } from '@dollar-docket/mobile/src/services/article-browser';
import type { NetworkMonitor } from '@dollar-docket/mobile/src/services/network-monitor';
import type { SystemUi } from '@dollar-docket/mobile/src/services/system-ui';

export const previewArticleBrowser: ArticleBrowser = {
  // A page cannot read the response of another origin, so the preview treats every host as reachable.
  probeUrl: () => Promise.resolve(true),
  openUrl: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
};

export const previewSystemUi: SystemUi = {
  confirmAction: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
  shareLink: (text, url) =>
    Promise.resolve(void window.prompt('Share this story', `${text} ${url}`)),
  setColorScheme: (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? 'light dark' : colorScheme;
  },
};

/**
 * A browser reports no connection on a computer without a network, where `apiUrl`
 * still answers.
 */
export function createPreviewNetworkMonitor(apiUrl: string): NetworkMonitor {
  async function isOnline(): Promise<boolean> {
    if (navigator.onLine) return true;
    return fetch(`${apiUrl}/health`, { mode: 'no-cors' }).then(
      () => true,
      () => false,
    );
  }

  return {
    isOnline,
    addListener: (listener) => {
      const controller = new AbortController();
      for (const eventType of ['online', 'offline']) {
        window.addEventListener(eventType, () => void isOnline().then(listener), {
          signal: controller.signal,
        });
      }
      return () => controller.abort();
    },
  };
}
