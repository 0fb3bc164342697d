import '../test/device/natives';

import { array, assert, asyncProperty, nat } from 'fast-check';
import { expect, test } from 'vitest';

import { backupFile } from './backupFile';
import { disk, resetDisk } from '../test/device/fakeFileSystem';

test('the backup is the text last written, in one file', async () => {
  expect(await backupFile.read()).toBeNull();
  await backupFile.write('old');
  await backupFile.write('新しい');
  expect(await backupFile.read()).toBe('新しい');
  expect(disk.files.size).toBe(1);
});

test('kills at any steps of any writes leave the old text or the new one', async () => {
  const survives = asyncProperty(array(nat(8)), async (kills) => {
    resetDisk();
    for (const [index, stepsLeft] of kills.entries()) {
      const old = await backupFile.read();
      disk.stepsLeft = stepsLeft;
      await backupFile.write(`text ${index}`).catch(() => {});
      expect([old, `text ${index}`]).toContain(await backupFile.read());
    }
  });
  await assert(survives, { seed: 1, numRuns: 300 });
});

test('a full disk is reported, and costs nothing of the old backup', async () => {
  await backupFile.write('old');
  disk.isFull = true;
  await expect(backupFile.write('new')).rejects.toThrow('full');
  expect(await backupFile.read()).toBe('old');
});
