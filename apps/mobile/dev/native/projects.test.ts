import { isTooOld } from '@mendalong/shared/contracts/appVersion';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { describe, expect, it } from 'vitest';
import { version } from '../../package.json';

const APP_DIR = resolve(import.meta.dirname, '../..');

function matchesIn(file, pattern) {
  const text = readFileSync(resolve(APP_DIR, file), 'utf8');
  return [...text.matchAll(pattern)].map(([, match]) => match);
}

function filesUnder(dir, pattern) {
  return readdirSync(join(APP_DIR, dir), { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => join(APP_DIR, dir, file));
}

const androidXml = filesUnder('android/app/src', /\.xml$/);
const iosXml = filesUnder('ios/Mendalong', /\.(plist|entitlements|xcprivacy|storyboard)$/);

it('has only well-formed XML in both projects', async () => {
  const parsed = Promise.all([...androidXml, ...iosXml].map((path) => XML.readXMLAsync({ path })));

  await expect(parsed).resolves.not.toContain(null);
});

it.each([
  ['android/app/src/main/jni/CMakeLists.txt', /PRIVATE (\S+\.cpp)/g, 'android/app/src/main/jni'],
  ['ios/Mendalong.xcodeproj/project.pbxproj', /path = (\S+\.cpp);/g, 'ios'],
])('has all of the app’s C++ in %s', (file, pattern, baseDir) => {
  const compiled = matchesIn(file, pattern).map((path) => join(APP_DIR, baseDir, path));

  expect(compiled).toEqual(filesUnder('cpp', /\.cpp$/));
});

describe('the version that the app sends', () => {
  it.each([
    ['android/app/build.gradle', /versionName "(.*)"/g],
    ['ios/Mendalong.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.*);/g],
  ])('is the one in %s', (file, pattern) => {
    expect(new Set(matchesIn(file, pattern))).toEqual(new Set([version]));
  });

  it('is one that the server takes', () => {
    expect(isTooOld(version)).toBe(false);
  });
});

describe('the iOS project', () => {
  it('refers only to files that exist', () => {
    const references = IOSConfig.XcodeUtils.getPbxproj(APP_DIR).pbxFileReferenceSection();
    const paths = Object.values(references)
      .flatMap(({ path }) => path?.replaceAll('"', '') ?? [])
      .filter((path) => path.startsWith('Mendalong/'));

    expect(paths).toContain('Mendalong/PrivacyInfo.xcprivacy');
    expect(paths.filter((path) => !existsSync(join(APP_DIR, 'ios', path)))).toEqual([]);
  });

  it('permits the background task that the library schedules', () => {
    const library = dirname(
      createRequire(import.meta.url).resolve('expo-background-task/package.json')
    );
    const listed = (key) =>
      matchesIn(
        'ios/Mendalong/Info.plist',
        new RegExp(`${key}</key>\\s*<array>\\s*<string>(.*)<`, 'g')
      );

    expect(listed('UIBackgroundModes')).toEqual(['processing']);
    expect(listed('BGTaskSchedulerPermittedIdentifiers')).toEqual(
      matchesIn(join(library, 'ios/BackgroundTaskConstants.swift'), /WorkerIdentifier = "(.*)"/g)
    );
  });

  it('declares that its encryption is exempt from export documents', () => {
    const declared = /ITSAppUsesNonExemptEncryption<\/key>\s*<(\w+)\/>/g;

    expect(matchesIn('ios/Mendalong/Info.plist', declared)).toEqual(['false']);
  });

  it.each(['en', 'es'])('has every usage text in %s', (language) => {
    const asked = matchesIn('ios/Mendalong/Info.plist', /<key>(\w+UsageDescription)</g);
    const worded = matchesIn(`ios/Mendalong/${language}.lproj/InfoPlist.strings`, /^"(\w+)"/gm);

    expect(worded).toEqual(asked);
  });
});

describe('the Android project', () => {
  it('refers only to pictures and rules that exist', () => {
    const named = androidXml.flatMap((file) => matchesIn(file, /@((?:drawable|xml)\/\w+)/g));
    // AppCompat brings those that start with abc_.
    const own = named.filter((name) => !name.includes('/abc_'));

    expect(own.filter((name) => !androidXml.join().includes(`res/${name}.xml`))).toEqual([]);
  });

  it('has every text in Spanish', () => {
    const namesIn = (folder) =>
      matchesIn(`android/app/src/main/res/${folder}/strings.xml`, /name="(\w+)">/g);

    expect(namesIn('values-es')).toEqual(namesIn('values'));
  });

  it('drops the permission to read photos, which Google Play keeps for gallery apps', () => {
    const removed = /name="android\.permission\.(\w+)" tools:node="remove"/g;

    expect(matchesIn('android/app/src/main/AndroidManifest.xml', removed)).toContain(
      'READ_MEDIA_IMAGES'
    );
  });

  it('keeps its data out of backups', async () => {
    const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
    const path = await AndroidConfig.Paths.getAndroidManifestAsync(APP_DIR);

    const application = getMainApplicationOrThrow(await readAndroidManifestAsync(path));

    expect(application.$['android:allowBackup']).toBe('false');
  });
});

describe('a release build', () => {
  function check(apiUrl) {
    const env = { ...process.env, EXPO_PUBLIC_API_URL: apiUrl };
    return spawnSync('node', ['scripts/check-api-url.js'], { cwd: APP_DIR, env, encoding: 'utf8' });
  }

  it('takes an https address', () => {
    expect(check('https://care.example.org').status).toBe(0);
  });

  it.each(['http://care.example.org', 'care.example.org', 'https://care.example.org/', ''])(
    'refuses the address "%s", and names the setting',
    (apiUrl) => {
      expect(check(apiUrl)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('EXPO_PUBLIC_API_URL'),
      });
    }
  );
});
