import { defineConfig } from 'vitest/config';

// Each test builds and installs the whole package, so they run apart from the rest: `npm run test:install`.
export default defineConfig({
  test: { include: ['server/test/install/*.slow.ts'], testTimeout: 1_800_000, hookTimeout: 300_000 },
});
