// Checks the release bundles that check-bundles exported into the given folder.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const SHIPPED = /^(\/(app|contract|node_modules)\/|\0polyfill:)/;
const TESTS = /^\/(app|contract)\/(.*\/)?(test\/|[^/]+\.test\.)/;

const readJson = (path) => JSON.parse(readFileSync(join(process.argv[2], path), 'utf8'));
const { fileMetadata } = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  assert(sources.includes('/app/device/startOnPhone.ts'), `${platform} lacks the real adapters`);
  const strays = sources.filter((source) => !SHIPPED.test(source) || TESTS.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/ or the tests.`);
}
