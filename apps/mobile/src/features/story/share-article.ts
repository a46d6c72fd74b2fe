import type { SystemUi } from '../../services/system-ui';
import { showToast } from '../../ui/toast-store';
import type { DisplayedArticle } from './displayed-article';

export function shareArticle(
  systemUi: SystemUi,
  { headline, sourceName, url }: DisplayedArticle,
): void {
  systemUi
    .shareLink(`${headline} (${sourceName})`, url)
    .catch(() => showToast("Couldn't share this story."));
}
