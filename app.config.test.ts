import { execSync } from 'node:child_process';

type ManifestElement = { $: Record<string, string> };

/** Returns the app config together with the native files that `expo prebuild` would write. */
function introspectConfig(appVariant?: string) {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: __dirname,
    encoding: 'utf8',
    env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { config, androidManifest: android.manifest.manifest, expoPlist: ios.expoPlist };
}

function listPermissions(manifest: { 'uses-permission': ManifestElement[] }, status: 'requested' | 'removed') {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove' ? 'removed' : 'requested') === status)
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
}

describe('release configuration', () => {
  let release: ReturnType<typeof introspectConfig>;

  beforeAll(() => {
    release = introspectConfig();
  });

  it('requests no permission', () => {
    expect(listPermissions(release.androidManifest, 'requested')).toEqual([]);
  });

  it.each(['INTERNET', 'ACCESS_NETWORK_STATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes the %s permission that libraries declare',
    (permission) => {
      expect(listPermissions(release.androidManifest, 'removed')).toContain(permission);
    },
  );

  it('disables Android Auto Backup', () => {
    expect(release.androidManifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('disables over-the-air updates on Android', () => {
    expect(release.androidManifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('disables over-the-air updates on iOS', () => {
    expect(release.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  it('declares no tracking and no collected data in the iOS privacy manifest', () => {
    expect(release.config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('development configuration', () => {
  it('requests the INTERNET permission, to reach Metro', () => {
    const { androidManifest } = introspectConfig('development');

    expect(listPermissions(androidManifest, 'requested')).toContain('INTERNET');
  });
});
