import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { replay } from './replay';
import { scenariosSchema } from './scenario';

const folder = join(import.meta.dirname, 'scenarios');

describe.each(readdirSync(folder))('%s', (file) => {
  const scenarios = scenariosSchema.parse(JSON.parse(readFileSync(join(folder, file), 'utf8')));

  test.each(scenarios)('$name', async (scenario) => {
    const checks = await replay(scenario);
    expect(checks).toHaveLength(scenario.steps.filter((step) => step.expect).length);
    expect(checks.filter((check) => check.mismatches.length > 0)).toEqual([]);
  });
});

test('an outcome that differs from the expected one is named', async () => {
  const [check] = await replay({
    name: 'wrong on purpose',
    alarms: [{ id: 'a', upperLimit: 100 }],
    steps: [
      { at: 0, price: 101 },
      { at: 1, expect: { states: { a: 'active' }, vibrating: true } },
    ],
  });
  expect(check.mismatches).toEqual(['states is {"a":"ringing"}, not {"a":"active"}']);
});
