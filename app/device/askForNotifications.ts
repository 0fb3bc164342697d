import { requestPermissionsAsync } from 'expo-notifications';

import { documentFile } from './documents';

export async function askForNotifications(): Promise<void> {
  // The library cannot tell: on Android it reports "denied" before the question as well as after.
  const answered = documentFile('asked-for-notifications');
  if (answered.exists) return;
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  answered.write('');
}
