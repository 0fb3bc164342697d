import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '../src/ports/Ringtones';
import { documentFile, writeWhole } from './documents';

/** A kept file's URI holds its name alone, since iOS moves the app's folder on every update. */
const KEPT = 'kept:';

/** iOS picks its decoder by a file's extension, which a picked file may lack or have wrong. */
const SIGNATURES = Object.entries({
  wav: /^RIFF/,
  flac: /^fLaC/,
  ogg: /^OggS/,
  aiff: /^FORM/,
  caf: /^caff/,
  m4a: /^[^]{4}ftyp/,
  aac: /^\xff[\xf0\xf1\xf8\xf9]/,
});

async function nameFor(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  const hex = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  const start = String.fromCharCode(...bytes.subarray(0, 8));
  const extension = SIGNATURES.find(([, signature]) => signature.test(start))?.[0] ?? 'mp3';
  return `${hex}.${extension}`;
}

async function keep(file: File): Promise<string> {
  const bytes = await file.bytes();
  const name = await nameFor(bytes);
  // Even if there is a copy already, so that picking the file again mends a broken one.
  await writeWhole(name, bytes);
  return KEPT + name;
}

const keptFile = (uri: string): File | null =>
  uri.startsWith(KEPT) ? documentFile(uri.slice(KEPT.length)) : null;

/** Where a kept file is today. Any other URI comes back unchanged. */
export const locateTone = (uri: string): string => keptFile(uri)?.uri ?? uri;

export async function pickFile(): Promise<PickedFile | null> {
  // Android's picker would copy a file of any size, on the main thread, before it can be refused.
  const copyToCacheDirectory = Platform.OS !== 'android';
  // Older versions of Android do not class OGG files as audio.
  const type = ['audio/*', 'application/ogg'];
  const picked = (await getDocumentAsync({ type, copyToCacheDirectory })).assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  return { name: picked.name, size: picked.size ?? file.size, keep: () => keep(file) };
}

export function discard(uri: string): Promise<void> {
  return new Promise((resolve) => {
    const file = keptFile(uri);
    if (file?.exists) file.delete();
    resolve();
  });
}
