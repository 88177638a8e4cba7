import {screen} from '@testing-library/react-native';

import {failStorage} from './testing/deviceEvents';
import {buildItem, buildList, buildParameters} from './testing/factories';
import {createFakePlatform} from './testing/fakePlatform';
import {installFakeServer} from './testing/fakeServer';
import {
  getField,
  openTab,
  pressControl,
  renderApp,
  type RenderOptions,
} from './testing/renderApp';
import {openDefaultList, renderProductDetail} from './testing/userFlows';

describe('launch', () => {
  it('shows the launch screen while the keychain is read', async () => {
    const platform = createFakePlatform();
    jest
      .mocked(platform.keychain.getSecret)
      .mockReturnValue(new Promise(() => {}));

    await renderApp({platform});

    expect(screen.getByLabelText('Opening Aisleworth')).toBeOnTheScreen();
  });

  it('shows an error, and not sign-in, when a storage read fails', async () => {
    const app = await renderApp();
    failStorage(app, 'getMany');

    await app.restartApp();

    expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
    expect(screen.queryByText('Continue with Google')).toBeNull();
  });

  it('offers sign-in when the keychain cannot be read', async () => {
    const platform = createFakePlatform();
    jest
      .mocked(platform.keychain.getSecret)
      .mockRejectedValueOnce(new Error('Decryption failed'));

    await renderApp({platform});

    expect(screen.getByText('Continue with Google')).toBeOnTheScreen();
  });

  it('opens on Retry when the first account request found no network', async () => {
    const server = installFakeServer();
    server.setReachable(false);
    await renderApp({server});
    server.setReachable(true);

    await pressControl('Retry');

    expect(screen.getByRole('tab', {name: 'Scan'})).toBeSelected();
  });
});

describe('cold start with no network', () => {
  async function restartOffline(options: RenderOptions) {
    const {server, restartApp} = await renderApp(options);
    server.setReachable(false);
    await restartApp();
  }

  it('shows the stored lists', async () => {
    await restartOffline({lists: [buildList()], items: [buildItem()]});

    await openDefaultList();

    expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
  });

  it('shows the stored parameters', async () => {
    await restartOffline({parameters: buildParameters({minProfit: '4.25'})});

    await openTab('Settings');

    expect(getField('Minimum profit')).toHaveDisplayValue('$4.25');
  });

  it('stays signed in with an expired access token', async () => {
    const {server, restartApp} = await renderApp();
    server.setReachable(false);
    jest.setSystemTime(new Date(2027, 0, 10));

    await restartApp();

    expect(screen.getByRole('tab', {name: 'Scan'})).toBeSelected();
  });
});

describe('error boundary', () => {
  const renderError = new Error('Camera failed to render');
  let consoleError: jest.SpyInstance;

  // React logs every error that a boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => consoleError.mockRestore());

  async function renderCrashingApp() {
    const BarcodeCamera = jest.fn<null, []>(() => {
      throw renderError;
    });
    const app = await renderApp({
      platform: {...createFakePlatform(), BarcodeCamera},
    });
    return {...app, BarcodeCamera};
  }

  it('replaces a screen that throws with a message', async () => {
    await renderCrashingApp();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('passes the error to the crash reporter', async () => {
    const {platform} = await renderCrashingApp();

    expect(platform.crashReporter.reportError).toHaveBeenCalledWith(
      renderError,
    );
  });

  it('returns to the app, still signed in', async () => {
    const {BarcodeCamera} = await renderCrashingApp();
    BarcodeCamera.mockReturnValue(null);

    await pressControl('Back to Aisleworth');

    expect(screen.getByRole('tab', {name: 'Scan'})).toBeSelected();
  });
});

it('records navigation breadcrumbs without route parameters', async () => {
  const {platform} = await renderProductDetail();

  expect(
    jest.mocked(platform.crashReporter.recordNavigation).mock.calls,
  ).toEqual([['Scan'], ['ProductDetail']]);
});
