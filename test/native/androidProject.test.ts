import path from 'node:path';
import { expect, test } from 'vitest';
import { extractMatches, listAppFiles, listMissingPaths, readAppFile } from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main/java';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const manifest = readAppFile('android/app/src/main/AndroidManifest.xml');
const buildScript = readAppFile('android/app/build.gradle');
const kotlinSource = listAppFiles(SOURCE_DIRECTORY).map(readAppFile).join('\n');
const resourcePaths = listAppFiles(RESOURCE_DIRECTORY);
const resourceXml = resourcePaths
  .filter(filePath => filePath.endsWith('.xml'))
  .map(readAppFile)
  .join('\n');

test.each(extractMatches(manifest, /android:name="\.([\w.]+)"/g))(
  'defines the manifest component %s',
  relativeName => {
    const classPath = `com.gatefold.app.${relativeName}`.replaceAll('.', '/');
    const { dir: packageDirectory, name: className } = path.posix.parse(classPath);
    const source = readAppFile(`${SOURCE_DIRECTORY}/${classPath}.kt`);
    expect(source).toContain(`package ${packageDirectory.replaceAll('/', '.')}\n`);
    expect(source).toContain(`class ${className} `);
  },
);

test('defines every project symbol that Kotlin imports', () => {
  const definedNames = [
    'R',
    ...extractMatches(kotlinSource, /^(?:class|object|fun) (?:\w+\.)?(\w+)/gm),
    ...listAppFiles('src/device/native/specs').map(filePath => `${path.parse(filePath).name}Spec`),
  ];
  const importedNames = extractMatches(kotlinSource, /^import com\.gatefold\.[\w.]+\.(\w+)$/gm);
  expect(importedNames.filter(name => !definedNames.includes(name))).toEqual([]);
});

test('defines every resource that XML, Kotlin and notifications reference', () => {
  const definedResources = [
    ...resourcePaths.map(filePath => filePath.replace(/.*\/([a-z]+)[^/]*\/(\w+)\.\w+$/, '$1/$2')),
    ...extractMatches(resourceXml, /<((?:string|color|style) name="\w+)/g).map(element =>
      element.replace(' name="', '/'),
    ),
  ];
  const presenterSource = readAppFile('src/device/native/notificationPresenter.ts');
  const references = [
    ...extractMatches(manifest + resourceXml, /[">]@(\w+\/\w+)/g),
    ...extractMatches(kotlinSource, /\bR\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
    ...extractMatches(presenterSource, /smallIcon: '(\w+)'/g).map(name => `drawable/${name}`),
  ];
  expect(references.filter(reference => !definedResources.includes(reference))).toEqual([]);
});

test('translates every string into Spanish', () => {
  const listStringNames = (directory: string): string[] =>
    extractMatches(
      readAppFile(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`),
      /<string name="(\w+)">/g,
    );
  expect(listStringNames('values-es')).toEqual(listStringNames('values'));
});

test('declares the permissions that the adapters and services require', () => {
  const adapterSource = readAppFile('src/device/native/androidPermissionManager.ts');
  const requiredPermissions = [
    ...extractMatches(adapterSource, /android\.permission\.(\w+)/g),
    ...extractMatches(kotlinSource, /FOREGROUND_SERVICE_TYPE_(\w+)/g).map(
      type => `FOREGROUND_SERVICE_${type}`,
    ),
    'FOREGROUND_SERVICE',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ];
  expect(
    extractMatches(manifest, /<uses-permission android:name="android\.permission\.(\w+)" \/>/g),
  ).toEqual(requiredPermissions.sort());
});

test('limits the accessibility service to key events', () => {
  const configuration = readAppFile(`${RESOURCE_DIRECTORY}/xml/sos_accessibility_service.xml`);
  expect(configuration).toContain('canRequestFilterKeyEvents="true"');
  expect(configuration).toContain('accessibilityFlags="flagRequestFilterKeyEvents"');
  expect(configuration).toContain('canRetrieveWindowContent="false"');
  expect(configuration).not.toContain('accessibilityEventTypes');
});

test('starts the Headless JS tasks by the names that JavaScript exports', () => {
  expect(extractMatches(kotlinSource, /TASK_NAME = "(\w+)"/g)).toEqual(
    extractMatches(readAppFile('src/device/native/taskNames.ts'), /TASK_NAME = '(\w+)'/g),
  );
});

test('registers every Turbo Module in the package', () => {
  expect(extractMatches(kotlinSource, /NAME to ::(\w+)/g)).toEqual(
    extractMatches(kotlinSource, /^class (\w+Module)\b/gm),
  );
});

test('resolves every path in the Gradle files', () => {
  const relativePathPattern = /["'](\.\.\/[^"']+)["']/g;
  expect(
    listMissingPaths(
      'android',
      extractMatches(
        readAppFile('android/settings.gradle') + readAppFile('android/build.gradle'),
        relativePathPattern,
      ),
    ),
  ).toEqual([]);
  expect(listMissingPaths('android/app', extractMatches(buildScript, relativePathPattern))).toEqual(
    [],
  );
});

test('disables backup, and keeps cleartext and the debug keystore out of a release', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  expect(buildScript).not.toContain('signingConfigs.debug');
});
