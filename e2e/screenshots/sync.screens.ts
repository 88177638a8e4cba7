import {jwtDecode} from 'jwt-decode';

import {getUserKeyPrefix} from '../../src/services/storage/storageKeys';
import {openTab} from '../support/actions';
import {test} from '../support/fixtures';
import {
  captureScreen,
  failRequests,
  fillField,
  pressButton,
  waitForText,
} from './steps';

test('rejected changes', async ({page, device, session}) => {
  const {sub: userId} = jwtDecode<{sub: string}>(session.tokens.accessToken);
  await page.evaluate(
    key => window.preview.storage.setMany({[key]: '{"seq'}),
    `${getUserKeyPrefix(userId)}outbox:1`,
  );
  await device.launchApp();
  await failRequests(page, '/sync/writes*', {
    status: 409,
    code: 'record_limit_reached',
  });
  await openTab(page, 'Buy Lists');
  await pressButton(page, 'Create a list');
  await fillField(page, 'List name', 'Weekend run');
  await pressButton(page, /^Create/);
  await waitForText(page, "2 changes couldn't sync");
  await captureScreen(page, 'rejected-changes-notice');
  await pressButton(page, 'Review');
  await captureScreen(page, 'rejected-changes');
});
