import {API_URL} from '../support/addresses';
import {setSwitches} from '../support/devServer';
import {test} from '../support/fixtures';
import {
  captureScreen,
  failRequests,
  holdRequests,
  pressButton,
  waitForText,
} from './steps';

test.use({isSignedIn: false});

test('sign-in', async ({page, device}) => {
  await waitForText(page, 'Continue with Google');
  await captureScreen(page, 'sign-in');

  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, 'Continue with Google');
  const popup = await popupPromise;
  await captureScreen(page, 'sign-in-waiting');
  await popup.close();

  await device.goOffline();
  await pressButton(page, 'Continue with Google');
  await waitForText(page, "Can't reach");
  await captureScreen(page, 'sign-in-failed');
});

test('expired sign-in', async ({page, device, session}) => {
  await device.signIn(session);
  await waitForText(page, 'Start a trip');
  await setSwitches({api401: true});
  await page.reload();
  await waitForText(page, 'sign-in expired');
  await captureScreen(page, 'sign-in-expired');
});

test('deleted account', async ({page, device, session, request}) => {
  await device.signIn(session);
  await waitForText(page, 'Start a trip');
  await request.delete(`${API_URL}/account`, {
    headers: {Authorization: `Bearer ${session.tokens.accessToken}`},
  });
  await waitForText(page, 'Your account was deleted');
  await captureScreen(page, 'sign-in-account-deleted');
});

test('launch', async ({page, device, session}) => {
  await failRequests(page, '/account', {status: 500, code: 'internal_error'});
  const releaseRequests = await holdRequests(page, '/account');
  await device.signIn(session);
  await captureScreen(page, 'launch');

  releaseRequests();
  await waitForText(page, 'Retry');
  await captureScreen(page, 'launch-failed');
});
