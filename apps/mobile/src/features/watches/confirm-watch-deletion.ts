import type { Watch } from '@dollar-docket/domain/watches/watch';

import type { SystemUi } from '../../services/system-ui';
import { showSaveFailure } from '../../ui/toast-store';
import { deleteWatch } from './watch-store';

/** Deletes `watch` if the user confirms. Calls `onConfirm` before the watch disappears. */
export async function confirmWatchDeletion(
  systemUi: SystemUi,
  watch: Watch,
  onConfirm?: () => void,
): Promise<void> {
  const isConfirmed = await systemUi.confirmAction({
    title: `Delete “${watch.term}”?`,
    message: 'The stories this watch collected will be removed. Starred stories stay in Saved.',
    confirmLabel: 'Delete',
  });
  if (!isConfirmed) return;
  onConfirm?.();
  await deleteWatch(watch.id).catch(showSaveFailure);
}
