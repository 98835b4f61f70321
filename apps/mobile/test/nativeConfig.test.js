import { execFileSync } from 'node:child_process';
import path from 'node:path';
import germanTexts from '../src/i18n/de/permissions.json';
import englishTexts from '../src/i18n/en/permissions.json';

// Runs every config plugin in memory, as `expo prebuild` does on disk.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.dirname(__dirname),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ),
);
const { ios, android } = config._internal.modResults;

describe('iOS', () => {
  it('has the scene manifest that the iOS 27 SDK requires', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('describes only the permissions that the app uses, in both languages', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual(englishTexts.ios);
    expect(Object.keys(germanTexts.ios).sort()).toEqual([
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has no background mode and no entitlement', () => {
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
    expect(ios.entitlements).toEqual({});
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;

  function listPermissions({ isBlocked }) {
    return manifest['uses-permission']
      .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
      .sort();
  }

  // Before Android 10, expo-image-picker needs WRITE_EXTERNAL_STORAGE to take a photo.
  it('declares only the permissions that the app uses', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks the unused permissions of the libraries’ own manifests', () => {
    expect(listPermissions({ isBlocked: true })).toEqual(
      expect.arrayContaining(['ACCESS_WIFI_STATE', 'READ_EXTERNAL_STORAGE']),
    );
  });

  it('declares no service', () => {
    expect(manifest.application[0].service ?? []).toEqual([]);
  });
});

it('sets one build number for both stores', () => {
  expect(config.android.versionCode).toBeGreaterThan(0);
  expect(ios.infoPlist.CFBundleVersion).toBe(String(config.android.versionCode));
});
