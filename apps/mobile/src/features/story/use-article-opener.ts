import { useState } from 'react';

import { useServices } from '../../services/app-services';
import { openArticle } from './open-article';

interface ArticleOpener {
  isOpening: boolean;
  /** Does nothing while `isOpening`. */
  openUrl: () => void;
}

export function useArticleOpener(url: string): ArticleOpener {
  const { articleBrowser } = useServices();
  // The list recycles rows, so the state holds the URL and not a flag.
  const [openingUrl, setOpeningUrl] = useState<string | null>(null);
  const isOpening = openingUrl === url;

  function openUrl(): void {
    if (isOpening) return;
    setOpeningUrl(url);
    void openArticle(articleBrowser, url).finally(() => setOpeningUrl(null));
  }

  return { isOpening, openUrl };
}
