import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import lockfile from '../../../../package-lock.json';

const APP = join(__dirname, '../../..');
const APP_ID = /^[a-z]+(\.[a-z][a-z\d]*)+$/;

/** The config after every plugin, with the native files that `expo prebuild` would write. */
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      cwd: APP,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const native = config._internal.modResults[Platform.OS];

test('the icon and the splash image exist', () => {
  const [, splash] = config.plugins.find(
    ([name]) => name === 'expo-splash-screen',
  );
  const { foregroundImage } = config.android.adaptiveIcon;
  for (const image of [config.icon, foregroundImage, splash.image])
    expect(readFileSync(join(APP, image), 'latin1')).toMatch(/^\x89PNG/);
});

function checkIos({ infoPlist, entitlements }) {
  const isPermissionText = (key: string) => key.endsWith('UsageDescription');
  const textsIn = (language: string) =>
    jest.requireActual(join(APP, config.locales[language])).ios;

  test('it has its name and id, and stays light', () => {
    expect(config.ios.bundleIdentifier).toMatch(APP_ID);
    expect(infoPlist).toMatchObject({
      CFBundleDisplayName: 'Care Home Messaging',
      UIUserInterfaceStyle: 'Light',
    });
  });

  test('it explains the camera, the local network and the photos, in both languages, and nothing else', () => {
    const keys = Object.keys(infoPlist).filter(isPermissionText).sort();
    expect(keys).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'de']);
    expect(infoPlist).toMatchObject(textsIn('en'));
    expect(Object.keys(textsIn('de')).sort()).toEqual(keys);
    for (const key of keys) expect(textsIn('de')[key]).not.toBe(infoPlist[key]);
  });

  test('it uses scenes, without which iOS 27 stops it at launch', () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication,
    ).toEqual([
      expect.objectContaining({
        UISceneDelegateClassName: expect.stringContaining('SceneDelegate'),
      }),
    ]);
  });

  test('it may work in the background, and has no push entitlement', () => {
    expect(infoPlist.UIBackgroundModes).toContain('processing');
    expect(infoPlist.UIBackgroundModes).not.toContain('remote-notification');
    expect(entitlements).toEqual({});
  });

  test('it allows no plain http to the internet, and no backup of its records', () => {
    expect(
      infoPlist.NSAppTransportSecurity?.NSAllowsArbitraryLoads,
    ).toBeFalsy();
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
  });
}

/** What the manifests of the installed packages add in a build. */
const permissionsOfLibraries = () =>
  Object.keys(lockfile.packages)
    .map(path => join(APP, '..', path, 'android/src/main/AndroidManifest.xml'))
    .filter(
      manifest => manifest.includes('node_modules') && existsSync(manifest),
    )
    .flatMap(manifest => [
      ...readFileSync(manifest, 'utf8').matchAll(
        /<uses-permission[^>]*android:name="(.*?)"/g,
      ),
    ])
    .map(([, name]) => name);

function checkAndroid({ manifest: { manifest }, strings }) {
  const [{ $: application }] = manifest.application;
  const declared = manifest['uses-permission'].map(({ $ }) => $);

  test('it has its name and id, and stays light', () => {
    expect(config.android.package).toMatch(APP_ID);
    const values = strings.resources.string.map(({ $, _ }) => [$.name, _]);
    expect(Object.fromEntries(values)).toMatchObject({
      app_name: 'Care Home Messaging',
      expo_system_ui_user_interface_style: 'light',
    });
  });

  test('it allows no backup and no plain http', () => {
    expect(application['android:allowBackup']).toBe('false');
    expect(application['android:usesCleartextTraffic']).not.toBe('true');
  });

  test('with those of its libraries, it has only permissions that it uses', () => {
    const merged = new Set(permissionsOfLibraries());
    for (const { 'android:name': name, 'tools:node': rule } of declared)
      if (rule === 'remove') merged.delete(name);
      else merged.add(name);

    expect([...merged].sort()).toEqual(
      [
        'ACCESS_NETWORK_STATE',
        'CAMERA',
        'DETECT_SCREEN_CAPTURE',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ].map(name => `android.permission.${name}`),
    );
    expect(declared).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
      }),
    );
  });
}

Platform.select({ ios: checkIos, android: checkAndroid })(native);
