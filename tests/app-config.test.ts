import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import packageJson from '@/package.json';

type ManifestElement = { $: Record<string, string> };

type NativeConfig = {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: {
    manifest: {
      manifest: {
        'uses-permission': ManifestElement[];
        application: [ManifestElement & { service: ManifestElement[] }];
      };
    };
  };
};

const PROJECT_DIRECTORY = join(__dirname, '..');

/** Runs the config plugins, as `expo prebuild` does, without writing the native projects. */
function introspectConfig(): NativeConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' },
  );
  return (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

const { ios, android } = introspectConfig();
const { 'uses-permission': permissions, application } = android.manifest.manifest;

function listPermissions(state: 'requested' | 'removed'): string[] {
  return permissions
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'removed'))
    .map(({ $ }) => String($['android:name']).replace('android.permission.', ''));
}

describe('iOS', () => {
  it('plays audio in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it.each([
    'NSMicrophoneUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
  ])('does not declare %s', (key) => {
    expect(ios.infoPlist).not.toHaveProperty(key);
  });

  it('asks for approximate location only', () => {
    expect(ios.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });
});

describe('Android', () => {
  it('declares the media playback service', () => {
    const serviceTypes = application[0].service.map(({ $ }) => $['android:foregroundServiceType']);
    expect(serviceTypes).toEqual(['mediaPlayback']);
  });

  it('may run that service in the foreground', () => {
    expect(listPermissions('requested')).toEqual(
      expect.arrayContaining(['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK']),
    );
  });

  it.each([
    'RECORD_AUDIO',
    'ACCESS_FINE_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
  ])('removes %s, even when a library declares it', (permission) => {
    expect(listPermissions('removed')).toContain(permission);
    expect(listPermissions('requested')).not.toContain(permission);
  });

  it('disables backup', () => {
    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  it('compiles expo-audio from source patched to pause when headphones are removed', () => {
    const playerPath =
      'node_modules/expo-audio/android/src/main/java/expo/modules/audio/AudioPlayer.kt';
    const playerSource = readFileSync(join(PROJECT_DIRECTORY, playerPath), 'utf8');
    expect(playerSource).toContain('.setHandleAudioBecomingNoisy(true)');
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-audio');
  });
});
