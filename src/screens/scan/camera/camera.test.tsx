import {fireEvent, screen} from '@testing-library/react-native';

import {
  getCamera,
  reportFrames,
  setAppState,
  showKeyboard,
} from '../../../testing/deviceEvents';
import {buildSecondProduct, TEST_UPC} from '../../../testing/factories';
import {createFakePlatform} from '../../../testing/fakePlatform';
import {
  advanceTime,
  enterBarcode,
  getField,
  openTab,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';
import {renderProductDetail} from '../../../testing/userFlows';

describe('availability', () => {
  it('asks for permission when the user turns the camera on', async () => {
    const platform = createFakePlatform({permission: 'not_requested'});
    await renderApp({platform});

    await pressControl('Turn on camera');

    expect(platform.cameraState.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('offers the system settings when permission is denied', async () => {
    const platform = createFakePlatform({permission: 'denied'});
    await renderApp({platform});

    await pressControl('Open settings');

    expect(platform.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{permission: 'not_requested'}, 'Scan with your camera'],
    [{permission: 'denied'}, 'Camera is off'],
    [{hasDevice: false}, 'No camera found'],
  ] as const)(
    'with %j shows "%s" and the manual field',
    async (cameraState, expectedText) => {
      await renderApp({platform: createFakePlatform(cameraState)});

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(getField('Barcode')).toBeOnTheScreen();
      expect(screen.queryByTestId('camera')).toBeNull();
    },
  );

  it('can be restarted after a camera error', async () => {
    await renderApp();
    fireEvent(getCamera(), 'error', new Error('Camera is in use'));

    await pressControl('Restart camera');

    expect(getCamera()).toHaveProp('isActive', true);
  });
});

describe('activity', () => {
  it.each([
    ['on another tab', () => openTab('Search')],
    ['behind Product Detail', () => enterBarcode()],
    ['in the background', () => setAppState('background')],
  ])('is off %s', async (_situation, leaveScanTab) => {
    await renderApp();

    await leaveScanTab();

    expect(getCamera()).toHaveProp('isActive', false);
  });

  it('is on again in the foreground', async () => {
    await renderApp();
    await setAppState('background');

    await setAppState('active');

    expect(getCamera()).toHaveProp('isActive', true);
  });

  it('is on again after "Scan next"', async () => {
    await renderProductDetail();

    await pressControl('Scan next');

    expect(getCamera()).toHaveProp('isActive', true);
  });
});

describe('torch', () => {
  it('is turned on by its switch', async () => {
    await renderApp();

    await pressControl('Torch', 'switch');

    expect(getCamera()).toHaveProp('isTorchOn', true);
  });

  it('has no switch on a camera without one', async () => {
    await renderApp({platform: createFakePlatform({hasTorch: false})});

    expect(screen.queryByLabelText('Torch')).toBeNull();
  });
});

describe('frames', () => {
  it('opens the listing when two frames agree', async () => {
    await renderApp();

    await reportFrames(TEST_UPC, 2);

    expect(screen.getByTestId('product-detail')).toBeOnTheScreen();
  });

  it('plays a light haptic on the read and a success haptic on the result', async () => {
    const {platform} = await renderApp();

    await reportFrames(TEST_UPC, 2);

    expect(jest.mocked(platform.triggerHaptic).mock.calls).toEqual([
      ['light'],
      ['success'],
    ]);
  });

  it('makes one lookup for 30 frames of one code', async () => {
    const {server} = await renderApp();
    server.suspendRoute('GET /products/by-upc/*');

    await reportFrames(TEST_UPC, 30);

    expect(server.listRequests('GET /products/by-upc/*')).toHaveLength(1);
    expect(server.listRequests('POST /products/batch')).toEqual([]);
  });

  it('does not reopen a code that is still in view on return', async () => {
    await renderApp();
    await reportFrames(TEST_UPC, 2);
    await advanceTime(5000);
    await pressControl('Scan next');

    await reportFrames(TEST_UPC, 5);

    expect(screen.queryByTestId('product-detail')).toBeNull();
  });

  it('reopens a code that left the view and came back', async () => {
    await renderApp();
    await reportFrames(TEST_UPC, 2);
    await pressControl('Scan next');
    await advanceTime(5000);

    await reportFrames(TEST_UPC, 2);

    expect(screen.getByTestId('product-detail')).toBeOnTheScreen();
  });

  it('ignores frames while the keyboard hides the scan frame', async () => {
    const {server} = await renderApp();
    await showKeyboard();

    await reportFrames(TEST_UPC, 2);

    expect(server.listRequests('GET /products/by-upc/*')).toEqual([]);
  });

  it('shows an error when two frames agree on a wrong check digit', async () => {
    await renderApp();

    await reportFrames('036000291453', 2);

    expect(screen.getByText('Unreadable code, try again.')).toBeOnTheScreen();
  });

  it('makes one request for a label read as UPC-A and later as EAN-13', async () => {
    const {server} = await renderApp({products: [buildSecondProduct()]});
    await reportFrames('050000463916', 2, 'upc-a');
    await pressControl('Scan next');
    await advanceTime(5000);

    await reportFrames('0050000463916', 2, 'ean-13');

    expect(screen.getByTestId('product-detail')).toBeOnTheScreen();
    expect(server.listRequests('GET /products/by-upc/*')).toHaveLength(1);
  });
});
