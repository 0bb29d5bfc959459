// Usage: node checkReleaseBundle.mjs <bundle path>
// Fails when the source map beside the bundle lists a module from dev/, test/ or server/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { argv } from 'node:process';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const { sources } = JSON.parse(readFileSync(`${argv[2]}.map`, 'utf8'));
const modulePaths = sources.map(source => path.relative(ROOT_DIRECTORY, source));

assert.ok(modulePaths.includes('app/index.js'), 'The source map must list app/index.js');
assert.deepEqual(
  modulePaths.filter(modulePath => /^(dev|test|server)\//.test(modulePath)),
  [],
);
