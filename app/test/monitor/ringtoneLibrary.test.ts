import { describe, expect, test, vi } from 'vitest';

import { RingtoneLibrary } from '../../src/state/RingtoneLibrary';
import { phoneIn } from '../TestPhone';

const URI = 'file:///tones/5d41.mp3';
const MB = 2 ** 20;
const denied = () => Promise.reject(new Error('Denied'));

async function libraryPicking(picked = {}, canPlay = async () => true) {
  const phone = await phoneIn('ringing');
  const files = new Set();
  const keep = async () => files.add(URI) && URI;
  const device = {
    pickFile: async () => picked && { name: 'Bell.mp3', size: 20 * MB, keep, ...picked },
    pickSystemSound: async () => ({ uri: 'content://media/7', name: 'Argon' }),
    canPlay: vi.fn(canPlay),
    discard: async (uri) => files.delete(uri),
  };
  const tones = () => phone.state.settings.ringtones;
  return { phone, files, device, tones, library: new RingtoneLibrary(phone.monitor, device) };
}

describe('adding a tone', () => {
  test('keeps a file once, under its own name, across a restart', async () => {
    const { phone, library, tones } = await libraryPicking({
      name: '朝の ベル.mp3'.normalize('NFD'),
    });
    await library.addFile();
    expect(await library.addFile()).toEqual({ uri: URI });
    await phone.restart();
    expect(tones()).toEqual([{ uri: URI, name: '朝の ベル.mp3' }]);
  });

  test("takes one of the phone's own sounds", async () => {
    const { library, tones } = await libraryPicking();
    expect(await library.addSystemSound()).toEqual({ uri: 'content://media/7' });
    expect(tones()).toMatchObject([{ name: 'Argon' }]);
  });

  test.each([
    ['backing out', null, undefined, null],
    ['an empty file', { size: 0 }, undefined, { refusal: 'empty' }],
    ['a file over 20 MB', { size: 20 * MB + 1 }, undefined, { refusal: 'tooLarge' }],
    ['a file that cannot be read', { keep: denied }, undefined, { refusal: 'unreadable' }],
    ['a file that is not audio', {}, async () => false, { refusal: 'notAudio' }],
    ['a file that breaks the player', {}, denied, { refusal: 'notAudio' }],
  ])('leaves nothing behind after %s', async (_, picked, canPlay, outcome) => {
    const { library, files, tones } = await libraryPicking(picked, canPlay);
    expect(await library.addFile()).toEqual(outcome);
    expect([...files, ...tones()]).toEqual([]);
  });

  test('never deletes a kept file because a second pick of it failed', async () => {
    const { library, files, device } = await libraryPicking();
    await library.addFile();
    device.canPlay.mockResolvedValue(false);
    await library.addFile();
    expect([...files]).toEqual([URI]);
  });
});

describe('removing a tone', () => {
  test('sends whatever used it back to the default, and ends no ring', async () => {
    const { phone, library, files, tones } = await libraryPicking();
    await library.addFile();
    phone.edit('a', { ringtoneUri: URI });
    phone.monitor.changeSettings({ ringtoneUri: URI });
    await library.remove(URI);
    expect(phone.ring.toneUri).toBe('belfry:carillon');
    expect([...files, ...tones()]).toEqual([]);
  });

  test('keeps the file while the removal cannot be saved', async () => {
    const { phone, library, files } = await libraryPicking();
    await library.addFile();
    phone.disk.refuses = () => true;
    await library.remove(URI);
    expect([...files]).toEqual([URI]);
  });
});
