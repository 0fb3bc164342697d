import { TONE_ASSETS } from '@belfry/app/device/toneAssets';
import { builtInToneOf } from '@belfry/app/src/engine/sound';
import { Asset } from 'expo-asset';

import { usePhone } from './phoneState';

const FOLDER = 'ringtones';

/** Stand-ins for a phone's own sounds: built-in tones at another speed. */
export const SYSTEM_SOUNDS = [
  { uri: 'system:tower', name: 'Clock tower', tone: 'carillon', speed: 0.5 },
  { uri: 'system:chirp', name: 'Chirp', tone: 'pulse', speed: 1.5 },
] as const;

const pathOf = (uri: string): string => `/${FOLDER}/${encodeURIComponent(uri)}`;

export async function keepFile(file: Blob): Promise<string> {
  const digest = new Uint32Array(await crypto.subtle.digest('SHA-1', await file.arrayBuffer()));
  const uri = `kept:${digest.join('-')}`;
  await (await caches.open(FOLDER)).put(pathOf(uri), new Response(file));
  return uri;
}

export async function discardFile(uri: string): Promise<void> {
  await (await caches.open(FOLDER)).delete(pathOf(uri));
}

export async function loseFiles(): Promise<void> {
  await caches.delete(FOLDER);
}

export async function breakFiles(): Promise<void> {
  const folder = await caches.open(FOLDER);
  for (const file of await folder.keys()) await folder.put(file, new Response('not a sound'));
}

export async function openTone(uri: string): Promise<{ bytes: Blob; speed: number }> {
  const system = SYSTEM_SOUNDS.find((sound) => sound.uri === uri);
  const builtIn = builtInToneOf(uri);
  if (!builtIn && usePhone.getState().ringtonesDenied) throw new Error('Reading is denied');
  const tone = builtIn ?? system?.tone;
  const file = tone
    ? await fetch(Asset.fromModule(TONE_ASSETS[tone]).uri)
    : await caches.match(pathOf(uri));
  if (!file) throw new Error('The file is gone');
  return { bytes: await file.blob(), speed: system?.speed ?? 1 };
}
