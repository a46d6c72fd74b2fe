import type { ArticleBrowser } from '@dollar-docket/mobile/src/services/article-browser';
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
