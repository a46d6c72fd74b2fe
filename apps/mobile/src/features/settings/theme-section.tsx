import type { ReactElement } from 'react';

import { ChoiceRow } from '../../ui/choice-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { showSaveFailure } from '../../ui/toast-store';
import { themeSetting } from './theme-store';

const THEME_OPTIONS = [
  { theme: 'system', title: 'System', icon: 'contrast' },
  { theme: 'light', title: 'Light', icon: 'sunny' },
  { theme: 'dark', title: 'Dark', icon: 'moon' },
] as const;

export function ThemeSection(): ReactElement {
  const selectedTheme = themeSetting.useValue();
  return (
    <Section title="Theme">
      <RowGroup>
        {THEME_OPTIONS.map(({ theme, title, icon }) => (
          <ChoiceRow
            key={theme}
            role="radio"
            title={title}
            icon={icon}
            isChecked={theme === selectedTheme}
            onPress={() => void themeSetting.update(() => theme).catch(showSaveFailure)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
