import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { LICENCE } from './licence';

test('About shows the text of the LICENSE file', () => {
  expect(LICENCE).toBe(readFileSync(join(import.meta.dirname, '../../../LICENSE'), 'utf8').trim());
});
