import type { AppServices } from '../../services/app-services';
import { showSaveFailure, showToast } from '../../ui/toast-store';
import { syncNotifications } from '../notifications/sync-notifications';
import { syncFeed, type SyncTrigger } from './sync-feed';

/** Syncs the feed and notifications, and reports any result that the feed itself does not show. */
export async function refreshFeed(services: AppServices, trigger: SyncTrigger): Promise<void> {
  void syncNotifications(services);
  const result = await syncFeed(services, trigger);
  if (result === 'download_failed') showToast("Couldn't refresh, try again");
  if (result === 'save_failed') showSaveFailure();
  if (result === 'up_to_date' && trigger === 'manual') showToast('Up to date');
}
