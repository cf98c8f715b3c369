import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { version } from '../package.json';

type ManifestNode = { $: Record<string, string> };

function runExpo(tool: 'cli' | 'autolinking', command: string, env: Record<string, string> = {}) {
  const args = [require.resolve(`expo/bin/${tool}`), ...command.split(' '), '--json'];
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const options = { env: { ...process.env, ...offline, ...env }, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(process.execPath, args, options));
}

/** What a build would get, once every config plugin has run. */
function introspect(keys: { android: string; ios: string }) {
  const { _internal, ...config } = runExpo('cli', 'config --type introspect', {
    GOOGLE_MAPS_ANDROID_KEY: keys.android,
    GOOGLE_MAPS_IOS_KEY: keys.ios,
  });
  const { android, ios } = _internal.modResults;
  return { config, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

const { config, manifest, infoPlist } = introspect({ android: '', ios: '' });

describe('the Android manifest', () => {
  it('asks for what a ride needs, and for no microphone, background location or overlay', () => {
    const asked = (manifest['uses-permission'] as ManifestNode[])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('allows no cloud backup and adds no media service', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(manifest.application[0].service ?? []).toEqual([]);
  });

  it('gives the ride notification an icon of its own', () => {
    expect(JSON.stringify(manifest)).toContain('@drawable/location_foreground_service_icon');
  });
});

describe('the iOS build', () => {
  it('records and beeps in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
  });

  it('gives its own reasons, and none for the microphone or for location at all times', () => {
    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Velotrend /),
      NSMotionUsageDescription: expect.stringMatching(/^Velotrend /),
    });
  });

  it('shows the app folder in Files', () => {
    expect(infoPlist).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  it('links the module that keeps rides out of iCloud', () => {
    expect(runExpo('autolinking', 'resolve --platform apple').modules).toContainEqual(
      expect.objectContaining({ appDelegateSubscribers: ['NoCloudBackupSubscriber'] }),
    );
  });
});

it("is a portrait app with the package's version, which can read the phone's scheme", () => {
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  expect(infoPlist).toMatchObject({
    CFBundleShortVersionString: version,
    UIUserInterfaceStyle: 'Automatic',
  });
});

it('names only pictures that exist', () => {
  const pictures = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g) ?? [];
  expect(new Set(pictures).size).toBe(5);
  expect(pictures.filter((picture) => !existsSync(picture))).toEqual([]);
});

it('passes on the Google Maps keys of the environment, and says which it has', () => {
  const keyed = introspect({ android: 'android-key', ios: 'ios-key' });
  expect(keyed.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
  expect(keyed.infoPlist.GMSApiKey).toBe('ios-key');
  expect(keyed.config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: true });
  expect(config.extra.hasGoogleMapsKey).toEqual({ android: false, ios: false });
});
