import { execSync } from 'node:child_process';
import { join } from 'node:path';

import { OFFLINE_EXPO } from '../offlineExpo';

export const PAGE_FOLDER = join(__dirname, '../dist');

/** Builds the dev entry as static files, which load faster than Metro serves them. */
export default function exportPage(): void {
  execSync('npx expo export --platform web', {
    stdio: 'pipe',
    cwd: join(__dirname, '..'),
    env: { ...process.env, ...OFFLINE_EXPO, EXPO_PUBLIC_API_URL: undefined },
  });
}
