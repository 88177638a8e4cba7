import {expect, test as baseTest} from '@playwright/test';

import type {MarketplaceId} from '../../src/types/api.generated';
import {Device} from './device';
import {createSession, resetSwitches, type Session} from './devServer';

interface Options {
  /** Whether `page` starts signed in. */
  isSignedIn: boolean;
  /** The marketplace of the user's seller link; unlinked if undefined. */
  linkedMarketplaceId: MarketplaceId | undefined;
}

interface Fixtures {
  /** The session of a user created for this test. */
  session: Session;
  /** The phone that shows `page`. */
  device: Device;
  /** Another phone, signed in as the same user. */
  secondDevice: Device;
}

export const test = baseTest.extend<Options & Fixtures>({
  isSignedIn: [true, {option: true}],
  linkedMarketplaceId: [undefined, {option: true}],

  session: async ({linkedMarketplaceId}, provide) => {
    await provide(await createSession({linkedMarketplaceId}));
  },

  device: [
    async ({page, isSignedIn, session}, provide) => {
      const device = new Device(page);
      if (isSignedIn) {
        await device.signIn(session);
      } else {
        await device.launchApp();
      }
      await provide(device);
      await page.unrouteAll({behavior: 'ignoreErrors'});
      await resetSwitches();
      expect(await page.pageErrors(), 'uncaught errors').toEqual([]);
    },
    {auto: true},
  ],

  secondDevice: async ({browser, session}, provide) => {
    const device = new Device(await browser.newPage());
    await device.signIn(await createSession({email: session.email}));
    await provide(device);
    await device.page.unrouteAll({behavior: 'ignoreErrors'});
    await device.page.close();
  },
});

export {expect};
