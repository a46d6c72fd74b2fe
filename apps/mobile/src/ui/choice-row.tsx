import type { ReactElement } from 'react';

import { playHaptic } from './haptics';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

const INDICATOR_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isChecked, onPress, ...rowProps }: ChoiceRowProps): ReactElement {
  const icons = INDICATOR_ICONS[rowProps.role];
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      trailing={
        <Icon
          name={isChecked ? icons.checked : icons.unchecked}
          size={24}
          color={isChecked ? 'starSelected' : 'chartBar'}
        />
      }
    />
  );
}
