// Usage: node checkNativeModules.mjs <codegen output directory>
// Fails when a Kotlin or Objective-C module lacks a method of its generated spec.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { argv } from 'node:process';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');

function readSources(directory, suffix) {
  return readdirSync(directory, { recursive: true })
    .filter(filePath => filePath.endsWith(suffix))
    .map(filePath => readFileSync(path.join(directory, filePath), 'utf8'));
}

const removeWhitespace = text => text.replace(/\s/g, '');

const kotlinSources = readSources(path.join(APP_DIRECTORY, 'android/app/src'), '.kt');
const objectiveCSources = readSources(path.join(APP_DIRECTORY, 'ios/Gatefold'), '.mm');
const [specHeader] = readSources(path.join(argv[2], 'build/generated/ios'), 'GatefoldSpecs.h');

for (const fileName of readdirSync(path.join(APP_DIRECTORY, 'src/device/native/specs'))) {
  const specName = `${path.parse(fileName).name}Spec`;
  const kotlinSource = kotlinSources.find(source => source.includes(`: ${specName}(`));
  const objectiveCSource = objectiveCSources.find(source => source.includes(`<${specName}`));
  assert.ok(kotlinSource ?? objectiveCSource, `${specName} has no implementation`);

  if (kotlinSource) {
    const [javaSpec] = readSources(argv[2], `${path.sep}${specName}.java`);
    for (const [, methodName] of javaSpec.matchAll(/public abstract \w+ (\w+)\(/g)) {
      assert.ok(
        kotlinSource.includes(`override fun ${methodName}(`),
        `${specName}.${methodName} has no Kotlin implementation`,
      );
    }
  }
  if (objectiveCSource) {
    const [protocol] = specHeader.match(new RegExp(`@protocol ${specName} .*?@end`, 's'));
    for (const [signature] of protocol.matchAll(/^- [^;]+/gm)) {
      assert.ok(
        removeWhitespace(objectiveCSource).includes(removeWhitespace(signature)),
        `${specName} has no Objective-C implementation of ${signature}`,
      );
    }
  }
}
