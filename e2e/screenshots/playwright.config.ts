import {defineConfig} from '@playwright/test';

import e2eConfig from '../playwright.config';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 360, height: 640},
];

export default defineConfig({
  ...e2eConfig,
  testMatch: '*.screens.ts',
  timeout: 180_000,
  use: {...e2eConfig.use, deviceScaleFactor: 2, actionTimeout: 15_000},
  projects: VIEWPORTS.map(viewport => ({
    name: `${viewport.width}x${viewport.height}`,
    use: {viewport},
  })),
});
