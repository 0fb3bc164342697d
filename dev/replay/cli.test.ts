import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'belfry-replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Runs the command as npm does when it is called from the folder that holds the file. */
function replay(file, content) {
  if (content) writeFileSync(join(folder, file), content);
  const args = ['--import', 'tsx', join(import.meta.dirname, 'cli.ts'), ...(file ? [file] : [])];
  const env = { ...process.env, INIT_CWD: folder };
  return new Promise((resolve) => {
    execFile(process.execPath, args, { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

const crossing = (state, alarms = [{ id: 'a', upperLimit: 100 }]) =>
  JSON.stringify([
    {
      name: 'crossing',
      alarms,
      steps: [
        { at: 0, price: 99 },
        { at: 5, price: 101 },
        { at: 10, expect: { states: { a: state } } },
      ],
    },
  ]);
const OBSERVED =
  '{"name":"crossing","at":10,"states":{"a":"ringing"},"tone":"default","vibrating":true,"requests":2}\n';

describe.concurrent('the replay command', () => {
  test('prints one line for each expectation', async ({ expect }) => {
    const result = await replay('my 価格.json', `\ufeff${crossing('ringing')}`);
    expect(result).toEqual({ code: 0, stdout: OBSERVED, stderr: '' });
  });

  test('prints what it saw, names the mismatch and exits with 1', async ({ expect }) => {
    expect(await replay('wrong.json', crossing('active'))).toEqual({
      code: 1,
      stdout: OBSERVED,
      stderr: 'crossing, at 10 s: states is {"a":"ringing"}, not {"a":"active"}\n',
    });
  });

  test.for([
    ['no file', undefined, undefined, 'Usage'],
    ['a missing file', 'missing.json', undefined, 'Cannot use missing.json'],
    ['a misspelt field', 'typo.json', crossing('off', [{ id: 'a', uper: 1 }]), '"uper"'],
    ['an alarm with no limit', 'bare.json', crossing('off', [{ id: 'a' }]), 'crossing: Invalid'],
  ])('explains %s and exits with 2', async ([, file, content, message], { expect }) => {
    const stderr = expect.stringContaining(message);
    expect(await replay(file, content)).toEqual({ code: 2, stdout: '', stderr });
  });
});
