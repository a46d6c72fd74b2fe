import { z } from 'zod';

import { createPersistedValue } from '../../storage/persisted-value';

export const themeSetting = createPersistedValue(
  'theme',
  z.enum(['system', 'light', 'dark']),
  'system',
);
