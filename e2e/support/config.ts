import path from 'node:path';

import {defineConfig} from '@playwright/test';
import which from 'which';

import {API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL} from './addresses';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
const PREVIEW_BUILD_TIMEOUT_MS = 600_000;

interface ConfigOptions {
  /** The Python module that runs the server. */
  serverModule?: string;
  chromiumArgs?: string[];
}

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? which.sync('chromium', {nothrow: true});
  if (!executablePath) {
    throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set.');
  }
  return executablePath;
}

/**
 * Runs tests against a production build of the preview and a dev server with
 * a temporary database. `serverSettings` are the server's environment variables.
 */
export function createPlaywrightConfig(
  serverSettings: Record<string, string>,
  {serverModule = 'e2e.server', chromiumArgs = []}: ConfigOptions = {},
) {
  const env = {
    PORT: String(API_PORT),
    PREVIEW_PORT: String(PREVIEW_PORT),
    PUBLIC_URL: API_URL,
  };
  return defineConfig({
    // The dev server's switches apply to every request.
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    timeout: 60_000,
    expect: {timeout: 15_000},
    reporter: 'list',
    outputDir: path.join(PROJECT_ROOT, 'test-results', String(API_PORT)),
    use: {
      baseURL: PREVIEW_URL,
      viewport: {width: 390, height: 844},
      locale: 'en-US',
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        // Keeps links to Amazon and eBay from leaving the machine.
        args: [
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
          ...chromiumArgs,
        ],
      },
    },
    webServer: [
      {
        name: 'server',
        command: `server/.venv/bin/python -m ${serverModule}`,
        cwd: PROJECT_ROOT,
        env: {...env, ...serverSettings, PYTHONPATH: 'server'},
        url: `${API_URL}/health`,
        gracefulShutdown: {signal: 'SIGINT', timeout: 15_000},
      },
      {
        name: 'preview',
        command: 'npm run dev:preview -- --production',
        cwd: PROJECT_ROOT,
        env,
        url: PREVIEW_URL,
        timeout: PREVIEW_BUILD_TIMEOUT_MS,
      },
    ],
  });
}
