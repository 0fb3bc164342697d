import { previewWith } from '@belfry/app/device/TonePlayer';
import type { Ringtone } from '@belfry/app/src/engine/settings';
import type { Ringtones } from '@belfry/app/src/ports/Ringtones';
import { getDocumentAsync } from 'expo-document-picker';

import { canPlay, loopTone } from './speaker';
import { discardFile, keepFile, SYSTEM_SOUNDS } from './toneFiles';

function pickSystemSound(): Promise<Ringtone | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'system-picker';
  dialog.ariaLabel = 'Alarm sound';
  for (const { uri, name } of [...SYSTEM_SOUNDS, { uri: '', name: 'Cancel' }]) {
    const button = dialog.appendChild(document.createElement('button'));
    button.textContent = name;
    button.onclick = () => dialog.close(uri);
  }
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      const sound = SYSTEM_SOUNDS.find(({ uri }) => uri === dialog.returnValue);
      dialog.remove();
      resolve(sound ? { uri: sound.uri, name: sound.name } : null);
    };
  });
}

export const ringtones: Ringtones = {
  async pickFile() {
    const file = (await getDocumentAsync({ type: 'audio/*', base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, size: file.size, keep: () => keepFile(file) } : null;
  },
  pickSystemSound,
  canPlay,
  discard: discardFile,
  ...previewWith(loopTone),
};
