import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { goBack } from '../../navigation/go-back';
import { useServices } from '../../services/app-services';
import { playHaptic } from '../../ui/haptics';
import { SAVE_FAILURE_MESSAGE } from '../../ui/toast-store';
import type { WatchFormParams } from './open-watch-form';
import { findDraftError, saveWatch, watches, type WatchDraft } from './watch-store';

const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: "Your changes to this watch haven't been saved.",
  confirmLabel: 'Discard',
};

interface WatchForm {
  draft: WatchDraft;
  errorMessage: string | undefined;
  isSaving: boolean;
  updateDraft: (changes: Partial<WatchDraft>) => void;
  submitDraft: () => Promise<void>;
}

function createDraft(params: WatchFormParams): WatchDraft {
  const watch = params.id === undefined ? undefined : watches.getRecords().get(params.id);
  return {
    id: watch?.id ?? randomUUID(),
    term: watch?.term ?? params.term ?? '',
    matchType: watch?.matchType ?? 'word',
    matchField: watch?.matchField ?? 'headline',
    notify: watch?.notify ?? false,
  };
}

/** Holds the form's state. Closes the form after saving, and asks before discarding changes. */
export function useWatchForm(params: WatchFormParams): WatchForm {
  const { systemUi } = useServices();
  const navigation = useNavigation();
  const [initialDraft] = useState(() => createDraft(params));
  const [draft, setDraft] = useState(initialDraft);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>('editing');

  usePreventRemove(status !== 'saved' && !shallow(draft, initialDraft), ({ data }) => {
    void systemUi.confirmAction(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
  useEffect(() => {
    if (status === 'saved') goBack();
  }, [status]);

  function updateDraft(changes: Partial<WatchDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
    setErrorMessage(undefined);
  }

  async function submitDraft(): Promise<void> {
    const draftError = findDraftError(draft);
    setErrorMessage(draftError);
    if (draftError !== undefined || status !== 'editing') return;
    setStatus('saving');
    try {
      await saveWatch(draft);
      playHaptic('success');
      setStatus('saved');
    } catch {
      setErrorMessage(SAVE_FAILURE_MESSAGE);
      setStatus('editing');
    }
  }

  return { draft, errorMessage, isSaving: status === 'saving', updateDraft, submitDraft };
}
