import { execa } from 'execa';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';

import { APP_DIRECTORY, COMMAND_TIMEOUT_MS, prebuildProject } from './prebuild-project';

const { AndroidConfig } = createRequire(import.meta.url)('expo/config-plugins');

let projectDirectory;
let manifest;

function getSourcePath(filePath) {
  return join(projectDirectory, 'android/app/src/main', filePath);
}

beforeAll(async () => {
  projectDirectory = await prebuildProject('android');
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getSourcePath('AndroidManifest.xml'),
  );
  return () => rmSync(projectDirectory, { recursive: true });
});

test('declares the TopStories widget provider', () => {
  const { receiver } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  expect(receiver).toMatchObject([
    {
      $: { 'android:name': '.widget.TopStories' },
      'meta-data': [{ $: { 'android:resource': '@xml/widgetprovider_topstories' } }],
    },
  ]);
});

test.each([
  'android:resizeMode="horizontal|vertical"',
  'android:previewImage="@drawable/topstories_preview"',
  'android:updatePeriodMillis="3600000"',
])('configures the widget with %s', (attribute) => {
  expect(readFileSync(getSourcePath('res/xml/widgetprovider_topstories.xml'), 'utf8')).toContain(
    attribute,
  );
});

test.each([
  'java/com/dollardocket/app/widget/TopStories.java',
  'res/drawable/topstories_preview.png',
  'res/drawable-xxxhdpi/notification_icon.png',
  'res/drawable-night-xxxhdpi/splashscreen_logo.png',
  'res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
])('generates %s', (filePath) => {
  expect(existsSync(getSourcePath(filePath))).toBe(true);
});

test('registers the dollardocket URL scheme', () => {
  expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('dollardocket');
});

test('requests network, notification and vibration permissions, and blocks the unused ones', () => {
  const permissions = manifest.manifest['uses-permission'].map(({ $: attributes }) => [
    attributes['android:name'],
    attributes['tools:node'] === 'remove' ? 'blocked' : 'requested',
  ]);

  expect(Object.fromEntries(permissions)).toEqual({
    'android.permission.INTERNET': 'requested',
    'android.permission.POST_NOTIFICATIONS': 'requested',
    'android.permission.VIBRATE': 'requested',
    'android.permission.READ_EXTERNAL_STORAGE': 'blocked',
    'android.permission.SYSTEM_ALERT_WINDOW': 'blocked',
    'android.permission.WRITE_EXTERNAL_STORAGE': 'blocked',
    'com.google.android.c2dm.permission.RECEIVE': 'blocked',
  });
});

test('excludes the app data from cloud backups', () => {
  expect(AndroidConfig.AllowBackup.getAllowBackupFromManifest(manifest)).toBe(false);
});

test('raises the size limit of the AsyncStorage database', () => {
  expect(readFileSync(join(projectDirectory, 'android/gradle.properties'), 'utf8')).toMatch(
    /^AsyncStorage_db_size_in_MB=100$/m,
  );
});

test(
  'does not link expo-widgets, which conflicts with the Android widget library',
  async () => {
    const { stdout } = await execa(
      'expo-modules-autolinking',
      ['resolve', '--platform', 'android', '--json'],
      { cwd: APP_DIRECTORY, preferLocal: true },
    );
    const packageNames = JSON.parse(stdout).modules.map((module) => module.packageName);

    expect(packageNames).toContain('expo-notifications');
    expect(packageNames).not.toContain('expo-widgets');
  },
  COMMAND_TIMEOUT_MS,
);
