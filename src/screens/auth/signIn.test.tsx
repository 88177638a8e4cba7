import {act, screen} from '@testing-library/react-native';

import {createFakePlatform} from '../../testing/fakePlatform';
import {buildTokens} from '../../testing/fakeServer';
import {pressControl, renderApp} from '../../testing/renderApp';
import {signIn} from '../../testing/userFlows';

const SIGN_IN_FAILURE = "Couldn't sign you in. Try again.";

async function renderSignIn() {
  const app = await renderApp({isSignedIn: false});
  return {...app, openBrowser: jest.mocked(app.platform.authBrowser.open)};
}

it('opens the Scan tab after sign-in', async () => {
  const app = await renderSignIn();

  await signIn(app);

  expect(screen.getByRole('tab', {name: 'Scan'})).toBeSelected();
});

it('stays signed in after a restart', async () => {
  const app = await renderSignIn();
  await signIn(app);

  await app.restartApp();

  expect(screen.getByRole('tab', {name: 'Scan'})).toBeSelected();
});

it.each([
  ['Continue with Google', 'provider=google'],
  ['Continue with Apple', 'provider=apple'],
])('"%s" opens the browser with %s', async (label, expectedParameter) => {
  const {openBrowser} = await renderSignIn();

  await pressControl(label);

  expect(openBrowser).toHaveBeenCalledWith(
    expect.stringContaining(expectedParameter),
  );
});

it('disables both providers while it waits for the browser', async () => {
  const {openBrowser} = await renderSignIn();
  openBrowser.mockReturnValue(new Promise(() => {}));

  await pressControl('Continue with Google');

  expect(screen.getByLabelText('Waiting for Google…')).toBeDisabled();
  expect(screen.getByLabelText('Continue with Apple')).toBeDisabled();
});

it.each([
  ['closes the browser', null],
  ['declines consent', {error: 'access_denied'}],
])('shows no error when the user %s', async (_action, redirect) => {
  const {openBrowser} = await renderSignIn();
  openBrowser.mockResolvedValue(redirect);

  await pressControl('Continue with Google');

  expect(screen.getByLabelText('Continue with Google')).toBeEnabled();
  expect(screen.queryByText(SIGN_IN_FAILURE)).toBeNull();
});

it.each([
  ['reports a failure', {error: 'sign_in_failed'}],
  ['has another state', {code: 'sign-in-code', state: 'another-state'}],
])('shows a retry message when the redirect %s', async (_case, redirect) => {
  const {openBrowser} = await renderSignIn();
  openBrowser.mockResolvedValue(redirect);

  await pressControl('Continue with Google');

  expect(screen.getByText(SIGN_IN_FAILURE)).toBeOnTheScreen();
});

it('shows a retry message when the server is unreachable', async () => {
  const {server} = await renderSignIn();
  server.setReachable(false);

  await pressControl('Continue with Google');

  expect(
    screen.getByText(
      "Can't reach Aisleworth. Check your connection and try again.",
    ),
  ).toBeOnTheScreen();
});

it('is shown after a reinstall that left tokens in the keychain', async () => {
  const platform = createFakePlatform();
  await platform.keychain.setSecret(JSON.stringify(buildTokens()));

  await renderApp({platform, isSignedIn: false});

  expect(screen.getByText('Continue with Google')).toBeOnTheScreen();
});

it('hides Apple when the server has no settings for it', async () => {
  const app = await renderSignIn();
  app.server.setHandler('GET /auth/providers', () => ({providers: ['google']}));

  await app.restartApp();

  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

it('opens the privacy policy', async () => {
  const {platform} = await renderSignIn();

  await pressControl('Privacy policy');

  expect(platform.openUrl).toHaveBeenCalledWith(
    'https://aisleworth.test/privacy',
  );
});

it("starts linking Amazon when Amazon's login page opens the app", async () => {
  const {platform} = await renderApp();
  const [[reportDeepLink]] = jest.mocked(platform.subscribeToDeepLinks).mock
    .calls;

  await act(async () => reportDeepLink('aisleworth://seller-link'));

  expect(screen.getByText('United States')).toBeOnTheScreen();
});
