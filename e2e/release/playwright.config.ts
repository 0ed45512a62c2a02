import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  tsconfig: '../tsconfig.json',
  globalSetup: './build-release.ts',
  outputDir: '../test-results/release',
  fullyParallel: false,
  workers: 1,
});
