import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import privacyManifest from './privacy-manifest.json';

const APPLICATION_ID = 'com.dollardocket.app';
const LIGHT_BACKGROUND_COLOR = '#F4F3EF';
const DARK_BACKGROUND_COLOR = '#0C0D11';

const WIDGET = {
  name: 'TopStories',
  label: 'Top stories',
  description: 'The three most important money stories right now.',
};

const IOS_WIDGET_OPTIONS = {
  bundleIdentifier: `${APPLICATION_ID}.widget`,
  groupIdentifier: `group.${APPLICATION_ID}`,
  widgets: [
    {
      name: WIDGET.name,
      displayName: WIDGET.label,
      description: WIDGET.description,
      ios: { supportedFamilies: ['systemMedium', 'systemLarge'], contentMarginsDisabled: true },
    },
  ],
};

const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  widgets: [
    {
      ...WIDGET,
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      previewImage: './assets/widget-preview.png',
      // An hourly redraw from storage replaces the update time with a date after midnight.
      updatePeriodMillis: 3_600_000,
    },
  ],
};

export default {
  name: 'Dollar Docket',
  slug: 'dollar-docket',
  scheme: 'dollardocket',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    // Applies to iPhones only. Expo enables all four orientations for iPads.
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
    privacyManifests: privacyManifest,
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A cloud backup would upload private watch terms and copy the device token to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFFFFF',
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Plugins modify native files in reverse order, so these two see the results of the others.
    './plugins/with-minimal-capabilities',
    './plugins/with-widget-privacy-manifest',
    ['./plugins/with-async-storage-size', { sizeMegabytes: 100 }],
    'expo-router',
    'expo-background-task',
    'expo-web-browser',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#A87400' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-widgets', IOS_WIDGET_OPTIONS],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  ],
} satisfies ExpoConfig;
