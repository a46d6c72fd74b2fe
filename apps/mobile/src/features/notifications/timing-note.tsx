import type { ReactElement } from 'react';

import { Note } from '../../ui/note';

export function TimingNote(): ReactElement {
  return (
    <Note
      icon="time-outline"
      text="While the app is closed, your device decides when to check, so notifications can arrive hours late."
    />
  );
}
