import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['{app,contract,dev,server}/**/*.test.ts'], testTimeout: 60_000 },
});
