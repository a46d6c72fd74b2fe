import { randomUUID } from 'expo-crypto';

import { playHaptic } from '../../ui/haptics';
import { showSaveFailure, showToast } from '../../ui/toast-store';
import { openWatchForm } from './open-watch-form';
import { findDraftError, saveWatch, type WatchDraft } from './watch-store';

/** Adds a watch for the outlet `sourceName`, without notifications, and reports the result. */
export function watchSource(sourceName: string): void {
  const draft: WatchDraft = {
    id: randomUUID(),
    term: sourceName,
    matchType: 'company',
    matchField: 'source',
    notify: false,
  };
  const errorMessage = findDraftError(draft);
  if (errorMessage !== undefined) {
    showToast(errorMessage);
    return;
  }
  saveWatch(draft).then(() => {
    playHaptic('success');
    showToast(`Watching ${sourceName}`, {
      label: 'Edit',
      onPress: () => openWatchForm({ id: draft.id }),
    });
  }, showSaveFailure);
}
