import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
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
    return { name, codegenConfig, files: readdirSync(dir, { recursive: true }) };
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
