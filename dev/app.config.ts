import type { ExpoConfig } from 'expo/config';

import { version } from '../app/package.json';

export default {
  name: 'Belfry',
  slug: 'belfry-dev',
  version,
  platforms: ['web'],
  web: { favicon: '../app/assets/icons/app.png' },
} satisfies ExpoConfig;
