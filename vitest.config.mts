import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Nest's injection needs decorator metadata, which only SWC emits.
  plugins: [swc.vite({ tsconfigFile: `${import.meta.dirname}/server/tsconfig.json` })],
  oxc: false,
  resolve: { alias: { '@': `${import.meta.dirname}/mobile` } },
  test: {
    // The app's own tests run under jest-expo.
    include: ['{contract,server,dev}/**/*.test.ts'],
    globalSetup: 'server/test/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    maxWorkers: 3,
  },
});
