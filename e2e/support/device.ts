import type {Page} from '@playwright/test';
import {jwtDecode} from 'jwt-decode';

import type {CameraSettings} from '../../dev/preview/fakeCamera';
import {buildScanFrames} from '../../dev/preview/scanFrames';
import type {BarcodeRead} from '../../src/platform/platform';
import {PREVIEW_URL} from './addresses';
import type {Session} from './devServer';

/** One phone: a page that runs the preview, and the controls of its fakes. */
export class Device {
  constructor(readonly page: Page) {}

  /** Starts the app, or restarts it with its keychain and storage intact. */
  async launchApp() {
    await this.page.goto('/');
  }

  /** Starts the app signed in, with camera access granted. */
  async signIn({tokens}: Session) {
    await this.launchApp();
    await this.page
      .getByRole('button', {name: 'Continue with Google'})
      .waitFor();
    await this.page.evaluate(
      async ({secret, userId}) => {
        await window.preview.storage.setMany({'v1:userId': userId});
        await window.preview.keychain.setSecret(secret);
      },
      {
        secret: JSON.stringify(tokens),
        userId: jwtDecode<{sub: string}>(tokens.accessToken).sub,
      },
    );
    await this.setCamera({permission: 'granted', areSamplesVisible: false});
    await this.launchApp();
  }

  async setCamera(settings: Partial<CameraSettings>) {
    await this.page.evaluate(
      changes => window.preview.updateCameraSettings(changes),
      settings,
    );
  }

  /** Waits until the camera is on, then reports `frames` in order. */
  async reportFrames(frames: BarcodeRead[][]) {
    await this.page.waitForFunction(() => window.preview.isCameraActive());
    await this.page.evaluate(
      reads => window.preview.reportFrames(reads),
      frames,
    );
  }

  async scanBarcode(code: string) {
    await this.reportFrames(buildScanFrames(code));
  }

  /** Airplane mode. The app's own files still load, so it can restart. */
  async goOffline() {
    await this.page.route(`${PREVIEW_URL}/**`, async route =>
      route.fulfill({response: await route.fetch()}),
    );
    // Chromium treats a fulfilled page as remote and blocks it from localhost.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  /** react-native-web derives AppState from the document's visibility. */
  async setAppState(appState: 'active' | 'background') {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'active' ? 'visible' : 'hidden',
    );
  }

  /** Picks `calendarDate` (YYYY-MM-DD) in the open date picker. */
  async pickDate(calendarDate: string) {
    const date = new Date(`${calendarDate}T00:00`);
    const calendar = this.page.getByRole('group', {name: 'Calendar'});
    await calendar.getByLabel('Year').selectOption(String(date.getFullYear()));
    await calendar.getByLabel('Month').selectOption({index: date.getMonth()});
    await calendar.getByText(String(date.getDate()), {exact: true}).click();
  }
}
