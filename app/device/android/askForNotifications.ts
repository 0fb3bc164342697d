import { requestPermissionsAsync } from 'expo-notifications';

import { documentFile } from '../documents';

export async function askForNotifications(): Promise<void> {
  // Android would ask twice, and the library reports "denied" before the question as well as after.
  const answered = documentFile('asked-for-notifications');
  if (answered.exists) return;
  await requestPermissionsAsync();
  answered.write('');
}
