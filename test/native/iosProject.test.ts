import path from 'node:path';
import { expect, test } from 'vitest';
import { extractMatches, listAppFiles, listMissingPaths, readAppFile } from './projectFiles';

const ICON_FONT_DIRECTORY =
  '../node_modules/@react-native-vector-icons/material-design-icons/fonts';

const project = readAppFile('ios/Gatefold.xcodeproj/project.pbxproj');
const infoPlist = readAppFile('ios/Gatefold/Info.plist');
const targetPaths = listAppFiles('ios/Gatefold');
const sourcePaths = targetPaths.filter(filePath => /\.(swift|mm?)$/.test(filePath));
const nativeSource = sourcePaths.map(readAppFile).join('\n');
const fontPaths = listAppFiles('src/assets/fonts').filter(filePath => filePath.endsWith('.ttf'));

const listFileNames = (filePaths: string[]): string[] =>
  filePaths.map(filePath => path.basename(filePath)).sort();

const listStringKeys = (language: string, table: string): string[] =>
  extractMatches(
    readAppFile(`ios/Gatefold/${language}.lproj/${table}.strings`),
    /^"(.+?)" = ".+";$/gm,
  );

test('resolves every file that the Xcode project references', () => {
  expect(
    listMissingPaths('ios', extractMatches(project, / = "?((?:Gatefold|\.\.)\/[^";]+)/g)),
  ).toEqual([]);
});

test('defines every object id that the project and the scheme reference', () => {
  const scheme = readAppFile('ios/Gatefold.xcodeproj/xcshareddata/xcschemes/Gatefold.xcscheme');
  expect(extractMatches(project + scheme, /\b([\dA-F]{24})\b/g)).toEqual(
    extractMatches(project, /^\t\t([\dA-F]{24}) .*= \{/gm),
  );
});

test('compiles every source file', () => {
  expect(extractMatches(project, /\/\* (\S+) in Sources \*\/,/g)).toEqual(
    listFileNames(sourcePaths),
  );
});

test('copies every resource into the app bundle', () => {
  const resourcePaths = targetPaths.filter(filePath =>
    /\.(strings|wav|storyboard|xcprivacy)$/.test(filePath),
  );
  expect(extractMatches(project, /\/\* (\S+) in Resources \*\/,/g)).toEqual(
    expect.arrayContaining(listFileNames([...resourcePaths, ...fontPaths])),
  );
});

test('registers the text fonts and the icon font', () => {
  expect(extractMatches(infoPlist, /<string>(.+\.ttf)</g)).toEqual(
    listFileNames([...fontPaths, ...listAppFiles(ICON_FONT_DIRECTORY)]),
  );
});

test.each(['AppIcon.appiconset', 'SplashLogo.imageset'])('has every image of %s', imageSet => {
  const directory = `ios/Gatefold/Images.xcassets/${imageSet}`;
  const fileNames = extractMatches(
    readAppFile(`${directory}/Contents.json`),
    /"filename": "(.+?)"/g,
  );
  expect(listMissingPaths(directory, fileNames)).toEqual([]);
});

test('maps every Turbo Module class in codegenConfig', () => {
  expect(extractMatches(readAppFile('package.json'), /"(GF\w+Module)"/g)).toEqual(
    extractMatches(nativeSource, /@implementation (\w+Module)/g),
  );
});

test('defines every Info.plist key that native code reads', () => {
  expect(extractMatches(infoPlist, /<key>(Gatefold\w+)/g)).toEqual(
    extractMatches(nativeSource, /InfoDictionaryKey: ?@?"(\w+)"/g),
  );
});

test('defines the scene delegate that Info.plist names', () => {
  expect(extractMatches(nativeSource, /^class (\w+): .*UIWindowSceneDelegate/gm)).toEqual(
    extractMatches(infoPlist, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g),
  );
});

test('describes every permission and declares background location', () => {
  const expectedKeys = [
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  expect(extractMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>\s*<string>\w/g)).toEqual(
    expectedKeys,
  );
  expect(listStringKeys('en', 'InfoPlist')).toEqual(expectedKeys);
  expect(infoPlist).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>location</);
});

test.each(['AppShortcuts', 'InfoPlist', 'Localizable'])(
  'translates %s.strings into Spanish',
  table => {
    expect(listStringKeys('es', table)).toEqual(listStringKeys('en', table));
  },
);
