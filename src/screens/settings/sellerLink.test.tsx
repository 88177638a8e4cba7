import {screen} from '@testing-library/react-native';

import {sendLiveUpdate} from '../../testing/deviceEvents';
import {
  buildAccount,
  buildProductDetail,
  buildSecondProduct,
  buildSellerLink,
  CANADIAN_SELLER,
  SECOND_UPC,
  UNLINKED_SELLER,
} from '../../testing/factories';
import {
  advanceTime,
  enterBarcode,
  fillField,
  getBottomSheet,
  getField,
  openTab,
  pressControl,
  type RenderedApp,
} from '../../testing/renderApp';
import {
  authorizeSellerLink,
  renderProductDetail,
  renderTab,
} from '../../testing/userFlows';

describe('linking', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderTab('Settings', {
      account: buildAccount({sellerLink: UNLINKED_SELLER}),
    });
    await pressControl('Link account');
  });

  async function continueToAmazon(
    redirect: Promise<Record<string, string> | null>,
  ) {
    jest.mocked(app.platform.authBrowser.open).mockReturnValue(redirect);
    await pressControl('Continue to Amazon');
  }

  it.each([
    ['United States', 'Amazon.com · Linked'],
    ['Canada', 'Amazon.ca · Linked'],
  ])('links the region %s', async (region, expectedText) => {
    await pressControl(region, 'radio');

    await authorizeSellerLink(app);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('waits for the browser', async () => {
    await continueToAmazon(new Promise(() => {}));

    expect(screen.getByLabelText('Waiting for Amazon…')).toBeDisabled();
  });

  it('shows no error when the user declines', async () => {
    await continueToAmazon(Promise.resolve({error: 'access_denied'}));

    expect(screen.getByText('Amazon not linked')).toBeOnTheScreen();
    expect(screen.queryByText(/Try again/)).toBeNull();
  });

  it('shows a retry message when it fails', async () => {
    await continueToAmazon(Promise.resolve({error: 'link_failed'}));

    expect(getBottomSheet().getByText(/Try again/)).toBeOnTheScreen();
  });
});

it('warns that unlinking deletes the imported sales', async () => {
  await renderTab('Settings');
  await pressControl('Manage');

  await pressControl('Unlink');

  expect(
    getBottomSheet().getByText(/imported sales and stock will be deleted/),
  ).toBeOnTheScreen();
});

it('unlinks after confirmation', async () => {
  await renderTab('Settings');
  await pressControl('Manage');
  await pressControl('Unlink');

  await pressControl('Unlink account');

  expect(screen.getByText('Amazon not linked')).toBeOnTheScreen();
});

describe('an expired link', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderTab('Settings');
    app.server.data.account.sellerLink = buildSellerLink({status: 'expired'});
    await sendLiveUpdate('account');
  });

  it('prompts a relink', () => {
    expect(screen.getByText('Amazon.com · Expired')).toBeOnTheScreen();
    expect(screen.getByText('Relink to check restrictions.')).toBeOnTheScreen();
  });

  it('is linked again by Relink', async () => {
    await pressControl('Relink');

    await authorizeSellerLink(app);

    expect(screen.getByText('Amazon.com · Linked')).toBeOnTheScreen();
  });
});

describe('a change from the US to Canada', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderProductDetail();
    await fillField('Buy cost', '10');
    app.server.data.products = [
      buildProductDetail({
        marketplaceId: 'A2EUQ1WTGCTBG2',
        currency: 'CAD',
        price: '34.00',
        currentRank: 777,
      }),
    ];
  });

  async function relinkOnAnotherPhone() {
    app.server.data.account.sellerLink = CANADIAN_SELLER;
    await sendLiveUpdate('account');
  }

  it('shows no US figure on an open product while the Canadian ones load', async () => {
    app.server.suspendRoute('GET /products/*');

    await relinkOnAnotherPhone();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText(/18,420|25\.00/)).toBeNull();
  });

  it('does not carry a cost in US dollars over', async () => {
    await relinkOnAnotherPhone();

    expect(getField('Buy cost')).toHaveDisplayValue('');
  });

  it('shows Canadian figures for a code that was cached in the US', async () => {
    await pressControl('Scan next');
    await openTab('Settings');
    await pressControl('Manage');
    await pressControl('Relink');
    await pressControl('Canada', 'radio');
    await authorizeSellerLink(app);
    await openTab('Scan');

    await enterBarcode();

    expect(screen.getByText('#777')).toBeOnTheScreen();
    expect(screen.getByText('CA$34.00')).toBeOnTheScreen();
  });

  it('shows no US price on a rescanned product while the Canadian one loads', async () => {
    await pressControl('Scan next');
    await relinkOnAnotherPhone();
    app.server.suspendRoute('GET /products/*');

    await enterBarcode();

    expect(getField('Sell price')).toHaveDisplayValue('');
  });

  it('hides the US scans', async () => {
    await pressControl('Scan next');

    await relinkOnAnotherPhone();

    expect(screen.getByLabelText('Barcode')).toBeOnTheScreen();
    expect(screen.queryByText('Recent scans')).toBeNull();
  });

  it('shows no US figure from a lookup that was in flight', async () => {
    await pressControl('Scan next');
    await pressControl('Rapid scan', 'switch');
    app.server.data.products = [buildSecondProduct({currentRank: 4321})];
    const resumeRoute = app.server.suspendRoute('POST /products/batch');
    await enterBarcode(SECOND_UPC);
    await relinkOnAnotherPhone();

    resumeRoute();
    await advanceTime();

    expect(screen.queryByText('#4,321')).toBeNull();
  });
});
