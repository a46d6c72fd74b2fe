import type { ExpoConfig } from 'expo/config';

import { version } from '../../apps/mobile/package.json';

export default {
  name: 'Dollar Docket',
  slug: 'dollar-docket-dev',
  scheme: 'dollardocket',
  version,
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { output: 'single', favicon: '../../apps/mobile/assets/icon.png' },
} satisfies ExpoConfig;
