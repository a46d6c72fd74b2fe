import { readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { parse } from 'plist';
import { beforeAll, expect, test } from 'vitest';

import { prebuildProject } from './prebuild-project';

const { IOSConfig } = createRequire(import.meta.url)('expo/config-plugins');

const APP_GROUP = 'group.com.dollardocket.app';
const APP_TARGET = 'DollarDocket';
const WIDGET_TARGET = 'ExpoWidgetsTarget';

let projectDirectory;
let xcodeProject;
let appInfo;

function readProjectFile(filePath) {
  return readFileSync(join(projectDirectory, 'ios', filePath), 'utf8');
}

beforeAll(async () => {
  projectDirectory = await prebuildProject('ios');
  xcodeProject = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  appInfo = parse(readProjectFile(`${APP_TARGET}/Info.plist`));
  return () => rmSync(projectDirectory, { recursive: true });
});

test('has a WidgetKit extension target', () => {
  const widgetInfo = parse(readProjectFile(`${WIDGET_TARGET}/Info.plist`));

  expect(xcodeProject.pbxTargetByName(WIDGET_TARGET).productType).toContain('app-extension');
  expect(widgetInfo.NSExtension.NSExtensionPointIdentifier).toBe('com.apple.widgetkit-extension');
});

test('offers the TopStories widget in the medium and large families', () => {
  expect(readProjectFile(`${WIDGET_TARGET}/TopStories.swift`)).toContain(
    '.supportedFamilies([.systemMedium, .systemLarge])',
  );
});

test.each([APP_TARGET, WIDGET_TARGET])('entitles %s to the App Group only', (target) => {
  expect(parse(readProjectFile(`${target}/${target}.entitlements`))).toEqual({
    'com.apple.security.application-groups': [APP_GROUP],
  });
  expect(parse(readProjectFile(`${target}/Info.plist`)).ExpoWidgetsAppGroupIdentifier).toBe(
    APP_GROUP,
  );
});

test.each([APP_TARGET, WIDGET_TARGET])('bundles the privacy manifest with %s', (target) => {
  const resourcesPhaseId = xcodeProject
    .pbxTargetByName(target)
    .buildPhases.find((phase) => phase.comment === 'Resources').value;
  const { files } = xcodeProject.hash.project.objects.PBXResourcesBuildPhase[resourcesPhaseId];

  expect(files.map((file) => file.comment)).toContain('PrivacyInfo.xcprivacy in Resources');
});

test('declares no tracking, and the App Group as a reason for UserDefaults', () => {
  const manifest = parse(readProjectFile(`${APP_TARGET}/PrivacyInfo.xcprivacy`));

  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
    NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
  });
});

test('registers the dollardocket URL scheme', () => {
  expect(appInfo.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toContain(
    'dollardocket',
  );
});

test('enables the background task and no remote notification mode', () => {
  expect(appInfo.UIBackgroundModes.toSorted()).toEqual(['fetch', 'processing']);
  expect(appInfo.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test('describes only local network access, which release builds remove', () => {
  const usageKeys = Object.keys(appInfo).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  expect(xcodeProject.writeSync()).toContain('Strip Local Network Keys for Release');
});

test('supports every iPad orientation', () => {
  expect(appInfo['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('follows the system color scheme', () => {
  expect(appInfo.UIUserInterfaceStyle).toBe('Automatic');
});
