import {setOnline} from '../../../testing/deviceEvents';
import {buildProductDetail} from '../../../testing/factories';
import {RATE_LIMITED} from '../../../testing/fakeApi';
import {
  advanceTime,
  getBottomSheet,
  pressControl,
} from '../../../testing/renderApp';
import {
  buildEbayListing,
  buildEbaySummary,
} from '../../../testing/researchFactories';
import {renderProductDetail} from '../../../testing/userFlows';
import type {EbaySummary} from '../../../types/api';

const EBAY_ROUTE = 'GET /products/*/ebay';

async function renderProduct(summary?: Partial<EbaySummary>) {
  const app = await renderProductDetail({
    products: [
      buildProductDetail(),
      buildProductDetail({condition: 'used_good'}),
    ],
  });
  app.server.setHandler(EBAY_ROUTE, () => buildEbaySummary(summary));
  return app;
}

function openEbayBottomSheet(): Promise<void> {
  return pressControl('Second marketplace');
}

async function renderEbayBottomSheet(summary?: Partial<EbaySummary>) {
  const app = await renderProduct(summary);
  await openEbayBottomSheet();
  return app;
}

describe('results', () => {
  it('does not request the summary before the bottom sheet opens', async () => {
    const {server} = await renderProduct();

    expect(server.listRequests(EBAY_ROUTE)).toEqual([]);
  });

  it('shows the listing count and the low, median and high price', async () => {
    await renderEbayBottomSheet({
      listingCount: 34,
      lowPrice: '18.00',
      medianPrice: '26.99',
      highPrice: '44.00',
    });

    expect(
      getBottomSheet().getByText('34 active listings · New condition'),
    ).toBeOnTheScreen();
    expect(getBottomSheet().getByText('$18.00')).toBeOnTheScreen();
    expect(getBottomSheet().getByText('$26.99')).toBeOnTheScreen();
    expect(getBottomSheet().getByText('$44.00')).toBeOnTheScreen();
  });

  it('says how many listings the figures cover', async () => {
    await renderEbayBottomSheet({listingCount: 1250, sampledListingCount: 600});

    expect(
      getBottomSheet().getByText(/from 600 of 1,250 listings/),
    ).toBeOnTheScreen();
  });

  it('marks a price that lacks its shipping cost', async () => {
    await renderEbayBottomSheet({
      cheapestListings: [buildEbayListing({shippingCost: null})],
    });

    expect(getBottomSheet().getByRole('link')).toHaveTextContent(
      /Shipping unknown\$19\.50\+/,
    );
  });

  it('labels a title match', async () => {
    await renderEbayBottomSheet({matchType: 'title'});

    expect(getBottomSheet().getByText(/Matched by title/)).toBeOnTheScreen();
  });

  it('does not label a barcode match', async () => {
    await renderEbayBottomSheet({matchType: 'barcode'});

    expect(getBottomSheet().queryByText(/Matched by title/)).toBeNull();
  });

  it('follows the chosen condition', async () => {
    const {server} = await renderProduct();
    await pressControl('Condition: New');
    await pressControl('Used, good', 'radio');

    await openEbayBottomSheet();

    expect(server.listRequests(EBAY_ROUTE)).toMatchObject([
      {params: {condition: 'used_good'}},
    ]);
    expect(getBottomSheet().getByText(/Used, any grade/)).toBeOnTheScreen();
  });

  it('offers sold listings when there are no active ones', async () => {
    await renderEbayBottomSheet({listingCount: 0, cheapestListings: []});

    expect(getBottomSheet().getByText('No listings on eBay')).toBeOnTheScreen();
    expect(
      getBottomSheet().getByRole('button', {name: 'See sold listings on eBay'}),
    ).toBeEnabled();
  });
});

describe('links', () => {
  it('opens a listing in the browser', async () => {
    const {platform} = await renderEbayBottomSheet();

    await pressControl(/Tiles 60 pc/, 'link');

    expect(platform.openUrl).toHaveBeenCalledWith('https://www.ebay.com/itm/1');
  });

  it('opens the sold listings in the browser', async () => {
    const {platform} = await renderEbayBottomSheet();

    await pressControl('See sold listings on eBay');

    expect(platform.openUrl).toHaveBeenCalledWith(
      'https://www.ebay.com/sch/i.html?LH_Sold=1',
    );
  });

  it('refuses a link that is not https, and says so in the bottom sheet', async () => {
    const {platform} = await renderEbayBottomSheet({
      cheapestListings: [buildEbayListing({url: 'http://www.ebay.com/itm/1'})],
    });

    await pressControl(/Tiles 60 pc/, 'link');

    expect(platform.openUrl).not.toHaveBeenCalled();
    expect(
      getBottomSheet().getByText("Couldn't open that link."),
    ).toBeOnTheScreen();
  });

  it('clears the failure when another link opens', async () => {
    await renderEbayBottomSheet({soldListingsUrl: 'http://www.ebay.com/sch'});
    await pressControl('See sold listings on eBay');

    await pressControl(/Tiles 60 pc/, 'link');

    expect(getBottomSheet().queryByText("Couldn't open that link.")).toBeNull();
  });
});

describe('loading and failures', () => {
  it('shows a placeholder while loading', async () => {
    const {server} = await renderProduct();
    server.suspendRoute(EBAY_ROUTE);

    await openEbayBottomSheet();

    expect(getBottomSheet().getByRole('progressbar')).toBeOnTheScreen();
  });

  it('names eBay in an outage', async () => {
    const {server} = await renderProduct();
    server.failRoute(EBAY_ROUTE);

    await openEbayBottomSheet();

    expect(
      getBottomSheet().getByText(
        "eBay isn't answering. Try again in a moment.",
      ),
    ).toBeOnTheScreen();
  });

  it('shows "Busy, try again" when the retry is rate limited too', async () => {
    const {server} = await renderProduct();
    server.failRoute(EBAY_ROUTE, RATE_LIMITED);

    await openEbayBottomSheet();
    await advanceTime(2000);

    expect(getBottomSheet().getByText('Busy, try again')).toBeOnTheScreen();
  });

  it('loads the listings on Retry', async () => {
    const {server} = await renderProduct();
    const restoreRoute = server.failRoute(EBAY_ROUTE);
    await openEbayBottomSheet();
    restoreRoute();

    await pressControl('Retry');

    expect(getBottomSheet().getByText('Tiles 60 pc, sealed')).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    await setOnline(await renderProduct(), false);

    await openEbayBottomSheet();

    expect(getBottomSheet().getByText("You're offline")).toBeOnTheScreen();
  });

  it('keeps loaded listings offline, with a warning', async () => {
    await setOnline(await renderEbayBottomSheet(), false);

    expect(getBottomSheet().getByText('Tiles 60 pc, sealed')).toBeOnTheScreen();
    expect(
      getBottomSheet().getByText(/Prices may have changed/),
    ).toBeOnTheScreen();
  });
});
