import '../test/device/natives';

import { getDocumentAsync } from 'expo-document-picker';
import { expect, test, vi } from 'vitest';

import { disk, Paths } from '../test/device/fakeFileSystem';
import { discard, locateTone, pickFile } from './toneFiles';

const ORIGINAL = 'content://documents/audio%3A1';

async function pick(content: string, name = 'song.mp3') {
  disk.files.set(ORIGINAL, Buffer.from(content, 'latin1'));
  vi.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: ORIGINAL, name }] });
  return (await pickFile())!;
}

const keep = async (content: string, name?: string) => (await pick(content, name)).keep();
const copies = () => [...disk.files.keys()].filter((uri) => uri !== ORIGINAL);

test('backing out of the picker gives nothing', async () => {
  vi.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('a file tells its name and size before anything is copied', async () => {
  expect(await pick('ID3 song', '朝の 鐘.mp3')).toMatchObject({ name: '朝の 鐘.mp3', size: 8 });
  expect(copies()).toEqual([]);
});

test('a sound is stored once whatever it is called, and its name never becomes a path', async () => {
  const uri = await keep('ID3 song', '../backup.json');
  expect(uri).toMatch(/^kept:[0-9a-f]{64}\.mp3$/);
  expect(await keep('ID3 song')).toBe(uri);
  expect(copies()).toEqual([locateTone(uri)]);
  expect(await keep('ID3 another')).not.toBe(uri);
  expect(disk.files.get(locateTone(uri))!.toString()).toBe('ID3 song');
});

test.each([
  ['mp3', '\xff\xfb\x90\x00'],
  ['aac', '\xff\xf1\x50\x80'],
  ['m4a', '\0\0\0\nftypM4A '],
  ['ogg', 'OggS\0'],
  ['wav', 'RIFF\0\0\0\0WAVE'],
  ['flac', 'fLaC\0'],
])('a misnamed %s file gets its true extension', async (extension, start) => {
  expect((await keep(start, 'tone.txt')).split('.').at(-1)).toBe(extension);
});

test("a kept tone is found after an update has moved the app's folder", async () => {
  const uri = await keep('ID3 song');
  const before = locateTone(uri);
  Paths.document = 'file:///moved/';
  expect(locateTone(uri)).toBe(before.replace('documents', 'moved'));
});

test('a file that cannot be read or stored is refused, and leaves nothing behind', async () => {
  const file = await pick('ID3 song');
  disk.isFull = true;
  await expect(file.keep()).rejects.toThrow('full');
  disk.files.delete(ORIGINAL);
  await expect(file.keep()).rejects.toThrow('No such file');
  expect(copies()).toEqual([]);
});

test('only a kept copy can be discarded, and twice does no harm', async () => {
  const uri = await keep('ID3 song');
  for (const each of [uri, uri, ORIGINAL, 'belfry:siren']) await discard(each);
  expect([...disk.files.keys()]).toEqual([ORIGINAL]);
});
