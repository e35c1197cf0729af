import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { IOSConfig } from 'expo/config-plugins';

import { createTemporaryDirectory, REPOSITORY_DIRECTORY, runCli } from './expoCli';

// Prebuild rewrites package.json, so it runs in a copy. It only generates text and needs no SDK.
const projectDirectory = createTemporaryDirectory();

before(() => {
  for (const name of [
    'app.config.js',
    'app.json',
    'package.json',
    'index.ts',
    'assets',
    'modules',
  ]) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  // EAS Build sets this variable for a remotely incremented build number.
  process.env.EAS_BUILD_IOS_BUILD_NUMBER = '42';
  runCli('expo', ['prebuild', '--no-install'], projectDirectory);
});

const readProjectFile = (relativePath: string) =>
  readFileSync(path.join(projectDirectory, relativePath), 'utf8');
const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
const listMatches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]).sort();

test('Android asks only for the permissions in use', () => {
  assert.deepEqual(
    listMatches(readManifest(), /<uses-permission android:name="android\.permission\.(\w+)"\/>/g),
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ],
  );
});

for (const permission of ['READ_CALENDAR', 'WRITE_CALENDAR']) {
  test(`the Android manifest removes ${permission}`, () => {
    assert.match(readManifest(), new RegExp(`permission\\.${permission}" tools:node="remove"`));
  });
}

test('Android does not ask for location in the background', () => {
  assert.doesNotMatch(readManifest(), /ACCESS_BACKGROUND_LOCATION/);
});

for (const change of ['density', 'fontScale', 'fontWeightAdjustment']) {
  test(`a change of ${change} does not recreate the Android activity`, () => {
    assert.match(readManifest(), new RegExp(`android:configChanges="[^"]*\\b${change}\\b`));
  });
}

test('iOS declares only the background modes in use', () => {
  const plist = readProjectFile('ios/Umbrario/Info.plist');
  const [modes] = listMatches(plist, /UIBackgroundModes<\/key>\s*<array>([^]*?)<\/array>/g);
  assert.deepEqual(listMatches(modes, /<string>(\w+)</g), [
    'audio',
    'fetch',
    'location',
    'processing',
  ]);
});

test('Android opens umbrario:// links', () => {
  assert.match(readManifest(), /<data android:scheme="umbrario"\/>/);
});

test('iOS opens umbrario:// links', () => {
  assert.match(
    readProjectFile('ios/Umbrario/Info.plist'),
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>umbrario</,
  );
});

test('Android does not back up saved positions', () => {
  assert.match(readManifest(), /android:allowBackup="false"/);
});

test('the Android manifest declares the widget provider', () => {
  assert.match(readManifest(), /<receiver android:name="[\w.]+EclipseWidgetProvider"/);
});

test('Android autolinking includes the widget module', () => {
  const modules = runCli(
    'expo-modules-autolinking',
    ['resolve', '--platform', 'android', '--json'],
    projectDirectory,
  );
  assert.match(modules, /EclipseWidgetModule/);
});

test('iOS asks only for the calendar (iOS 16), location while in use and motion', () => {
  assert.deepEqual(
    listMatches(readProjectFile('ios/Umbrario/Info.plist'), /<key>(\w+)UsageDescription</g),
    ['NSCalendars', 'NSLocationWhenInUse', 'NSMotion'],
  );
});

for (const language of ['en', 'es', 'fr']) {
  test(`iOS has every permission text for language ${language}`, () => {
    const strings = readProjectFile(`ios/Umbrario/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(listMatches(strings, /(\w+)UsageDescription/g), [
      'NSCalendars',
      'NSLocationWhenInUse',
      'NSMotion',
    ]);
  });
}

test('the iOS widget extension has its gallery texts in three languages', () => {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
  const { files } = project.pbxResourcesBuildPhaseObj(targetUuid);
  assert.deepEqual(
    files.map(({ comment }: { comment: string }) => comment),
    Array(3).fill('Localizable.strings in Resources'),
  );
});

test('Android does not mirror the app on a phone set to Arabic', () => {
  assert.match(
    readProjectFile('android/app/src/main/res/values/strings.xml'),
    /"ExpoLocalization_supportsRTL"[^>]*>false</,
  );
});

test('iOS may send time-sensitive notifications', () => {
  assert.match(readProjectFile('ios/Umbrario/Umbrario.entitlements'), /time-sensitive/);
});

test('the iOS widget extension holds the widget', () => {
  assert.match(readProjectFile('ios/ExpoWidgetsTarget/index.swift'), /EclipseWidget\(\)/);
});

for (const target of ['Umbrario', 'ExpoWidgetsTarget']) {
  test(`the iOS target ${target} has the build number of EAS`, () => {
    assert.match(
      readProjectFile(`ios/${target}/Info.plist`),
      /CFBundleVersion<\/key>\s*<string>42</,
    );
  });
}

test("the iOS widget's build settings have the build number of EAS", () => {
  assert.match(
    readProjectFile('ios/Umbrario.xcodeproj/project.pbxproj'),
    /CURRENT_PROJECT_VERSION = "?42"?;/,
  );
});

test('iOS uses the scene life cycle, which Xcode 27 requires', () => {
  assert.match(readProjectFile('ios/Umbrario/Info.plist'), /EXExpoAppSceneDelegate/);
  assert.match(readProjectFile('ios/Umbrario/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});
