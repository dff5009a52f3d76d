import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

const { android, ios } = JSON.parse(
  execSync('npm run -s expo -- config --type introspect --json', { encoding: 'utf8' }),
)._internal.modResults;
const { manifest } = android.manifest;
const declarations = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].map(
  ({ $ }) => $,
);

const getShortName = (name: string) => name.replace('android.permission.', '');

function findDeclaration(shortName: string) {
  return declarations.find(
    (declaration) => getShortName(declaration['android:name']) === shortName,
  );
}

function readLibraryPermissions() {
  return readdirSync('node_modules')
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

test('merged with its libraries, the Android app has exactly these permissions', () => {
  const requestedNames = [
    ...declarations.map((declaration) => declaration['android:name']),
    ...readLibraryPermissions(),
  ];
  const mergedNames = requestedNames
    .map(getShortName)
    .filter((name) => findDeclaration(name)?.['tools:node'] !== 'remove');

  expect(new Set(mergedNames)).toEqual(
    new Set([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]),
  );
});

test('the Bluetooth scan is declared as never for location', () => {
  expect(findDeclaration('BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe('neverForLocation');
});

test.each(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])('%s ends at Android 11', (name) => {
  expect(findDeclaration(name)['android:maxSdkVersion']).toBe('30');
});

test('the Android app declares no service', () => {
  expect(manifest.application[0].service ?? []).toEqual([]);
});

test('the iOS app has exactly these usage descriptions', () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    // The development client adds this, with a build phase that strips it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

test('the iOS app has no background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});
