import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import appConfig from '../../../app.json';
import packageJson from '../../../package.json';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let projectDirectory;

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listPermissions(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(
    ([element, name]) => ({
      name,
      isRemoved: element.includes('tools:node="remove"'),
    }),
  );
}

// `expo prebuild` generates the native projects from app.json, and needs no phone toolchain.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'hourmend-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync('npm', ['run', 'expo', '--', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('the Android release requests no permission', () => {
  expect(
    listPermissions(readGeneratedFile(MAIN_MANIFEST)).filter(({ isRemoved }) => !isRemoved),
  ).toEqual([]);
});

test('the Android release removes every permission that a dependency declares', () => {
  const declaredNames = Object.keys(packageJson.dependencies)
    .map((name) => path.join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => listPermissions(readFileSync(manifestPath, 'utf8')))
    .map(({ name }) => name);
  const removedNames = listPermissions(readGeneratedFile(MAIN_MANIFEST)).map(({ name }) => name);

  expect(declaredNames).toContain('android.permission.INTERNET');
  expect(removedNames).toEqual(expect.arrayContaining(declaredNames));
});

test('Android backup is off', () => {
  expect(readGeneratedFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
});

test('Android excludes the database from a device-to-device transfer', () => {
  const [, resourcePath] = /dataExtractionRules="@(.+?)"/.exec(readGeneratedFile(MAIN_MANIFEST));
  expect(readGeneratedFile(`android/app/src/main/res/${resourcePath}.xml`)).toMatch(
    /<device-transfer>\s*<exclude domain="file" path="\." \/>/,
  );
});

test.each(['debug', 'debugOptimized'])('the Android %s build can reach Metro', (sourceSet) => {
  const manifest = readGeneratedFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  expect(manifest).toContain('android:name="android.permission.INTERNET" tools:node="replace"');
});

test('iOS excludes the database directory from backup before React Native starts', () => {
  expect(readGeneratedFile('ios/Hourmend/AppDelegate.swift')).toMatch(
    /excludeDatabaseFromBackup\(\).*startReactNative.*"SQLite".*isExcludedFromBackup = true/s,
  );
});

test('the app and the package have the same version', () => {
  expect(appConfig.expo.version).toBe(packageJson.version);
});
