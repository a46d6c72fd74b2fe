import { CATEGORY_KEYS, type CategoryKey } from '@dollar-docket/domain/categories/category';
import { NOTIFY_MODES, type NotifyMode } from '@dollar-docket/domain/devices/device-api';
import { z } from 'zod';

import { createPersistedValue } from '../../storage/persisted-value';

const digestSettingsSchema = z.object({
  notifyMode: z.enum(NOTIFY_MODES),
  notifyCategories: z.array(z.enum(CATEGORY_KEYS)),
});

export const digestSettings = createPersistedValue<z.infer<typeof digestSettingsSchema>>(
  'digest-settings',
  digestSettingsSchema,
  { notifyMode: 'off', notifyCategories: [] },
);

export function setNotifyMode(notifyMode: NotifyMode): Promise<void> {
  return digestSettings.update((settings) => ({ ...settings, notifyMode }));
}

export function setCategoriesSelected(
  categories: readonly CategoryKey[],
  isSelected: boolean,
): Promise<void> {
  return digestSettings.update((settings) => ({
    ...settings,
    notifyCategories: CATEGORY_KEYS.filter((category) =>
      categories.includes(category) ? isSelected : settings.notifyCategories.includes(category),
    ),
  }));
}
