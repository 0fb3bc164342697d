import { concurrently } from 'concurrently';

import { OFFLINE_EXPO } from './offlineExpo';

const live = process.argv.includes('--live');
const { PORT = '8787', APP_PORT = '8081' } = process.env;

const proxy = {
  name: 'proxy',
  command: live ? 'npm start -w server' : 'tsx dev/market/main.ts',
  env: { PORT },
};
const app = {
  name: 'app',
  command: `expo start --localhost --port ${Number(APP_PORT)}`,
  cwd: 'dev',
  env: {
    EXPO_PUBLIC_API_URL: `http://localhost:${PORT}`,
    EXPO_PUBLIC_MARKET: live ? 'live' : 'simulated',
    ...OFFLINE_EXPO,
  },
};

concurrently([proxy, app], { killOthersOn: ['failure', 'success'] }).result.catch(() => {
  process.exitCode = 1;
});
