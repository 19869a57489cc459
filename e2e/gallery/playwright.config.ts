import { defineConfig } from '@playwright/test';
import base from '../playwright.config';

export default defineConfig(base, {
  testDir: '.',
  timeout: 30 * 60_000,
  use: { actionTimeout: 8_000, screenshot: 'off' },
});
