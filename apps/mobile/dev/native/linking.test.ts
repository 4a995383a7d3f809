import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { dependencies } from '../../package.json';

const APP_DIR = resolve(import.meta.dirname, '../..');
const load = createRequire(import.meta.url);

const libraries = Object.keys(dependencies)
  .filter((name) => name !== 'react-native')
  .map((name) => {
    // Some packages do not export their package.json, so it cannot simply be resolved.
    const places = load.resolve.paths(name).map((modules) => join(modules, name));
    const dir = places.find(existsSync);
    const { codegenConfig } = load(join(dir, 'package.json'));
    return { name, dir, codegenConfig, files: readdirSync(dir, { recursive: true }) };
  });

function librariesWith(pattern) {
  return libraries
    .filter(({ files }) => files.some((file) => pattern.test(file)))
    .map(({ name }) => name);
}

function run(...command) {
  return execFileSync('npx', command, { cwd: APP_DIR, encoding: 'utf8' });
}

/** By the commands that the Podfile and settings.gradle run. */
function autolinked(platform) {
  const ask = (command) =>
    JSON.parse(run('expo-modules-autolinking', command, '--json', '--platform', platform));
  return [
    ...Object.keys(ask('react-native-config').dependencies),
    ...ask('resolve').modules.map(({ packageName }) => packageName),
  ];
}

it('links every library that has iOS code', () => {
  const native = librariesWith(/^(ios\/)?[^/]+\.podspec$/);

  expect(native).toContain('@kingstinct/react-native-healthkit');
  expect(autolinked('ios')).toEqual(expect.arrayContaining(native));
});

// The App Store refuses an upload whose code names one of these with no text, even if it never runs.
const USAGE_KEYS = {
  NSBluetoothAlwaysUsageDescription: /CBCentralManager|CBPeripheralManager|BleAdapter/,
  NSCalendarsFullAccessUsageDescription: /EKEventStore/,
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSContactsUsageDescription: /CNContactStore/,
  NSFaceIDUsageDescription: /LAContext/,
  NSHealthShareUsageDescription: /HKHealthStore/,
  NSHealthUpdateUsageDescription: /HKHealthStore/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSMicrophoneUsageDescription: /AVAudioRecorder|requestRecordPermission/,
  NSMotionUsageDescription: /CMMotionActivityManager|CMPedometer/,
  NSPhotoLibraryAddUsageDescription: /PHAssetCreationRequest|UIImageWriteToSavedPhotosAlbum/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSSpeechRecognitionUsageDescription: /SFSpeechRecognizer/,
};

it('has a usage text for each protected part of iOS that a library names, and for no other', () => {
  const sources = libraries.flatMap(({ dir, files }) =>
    files
      .filter((file) => /\.(swift|mm?)$/.test(file))
      .map((file) => readFileSync(join(dir, file), 'utf8'))
  );
  const plist = readFileSync(join(APP_DIR, 'ios/Mendalong/Info.plist'), 'utf8');

  const needed = Object.entries(USAGE_KEYS)
    .filter(([, api]) => sources.some((source) => api.test(source)))
    .map(([key]) => key);

  expect(plist.match(/\w+UsageDescription/g)).toEqual(needed);
});

it('links every library that has Android code', () => {
  const native = librariesWith(/^android\/build\.gradle(\.kts)?$/);

  expect(native).toContain('react-native-health-connect');
  expect(autolinked('android')).toEqual(expect.arrayContaining(native));
});

it.each(['ios', 'android'])('generates %s code from every library’s specification', (platform) => {
  const output = mkdtempSync(join(tmpdir(), 'mendalong-codegen-'));
  onTestFinished(() => rmSync(output, { recursive: true }));

  run('react-native', 'codegen', '--platform', platform, '--outputPath', output);

  const generated = readdirSync(output, { recursive: true }).join();
  const specifications = libraries.flatMap(({ codegenConfig }) => codegenConfig?.name ?? []);
  expect(specifications.filter((name) => !generated.includes(name))).toEqual([]);
});
