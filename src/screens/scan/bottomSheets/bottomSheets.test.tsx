import {screen} from '@testing-library/react-native';

import {setAppState, setOnline} from '../../../testing/deviceEvents';
import {buildList, buildParameters} from '../../../testing/factories';
import {
  enterBarcode,
  fillField,
  getField,
  openTab,
  pressControl,
  renderApp,
  typeText,
} from '../../../testing/renderApp';
import {renderContinuousScan, startTrip} from '../../../testing/scanFlows';

describe('a trip', () => {
  it.each([
    ['', 'A $20.00 tag costs you $10.83'],
    ['10', 'A $20.00 tag costs you $9.74'],
  ])(
    'with a further discount of "%s" shows "%s"',
    async (text, expectedText) => {
      await renderApp();
      await pressControl('Start a trip');
      await pressControl('50%', 'radio');
      await typeText('Sales tax', '8.25');

      await typeText('Then a further', text);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('needs a store', async () => {
    await renderApp();

    await startTrip({Store: ' '});

    expect(screen.getByText("Enter the store's name")).toBeOnTheScreen();
  });

  it('with one price makes a purchase in one tap, taxed and not discounted', async () => {
    const {server} = await renderContinuousScan();
    await startTrip({'Same price for all': '2'});
    await enterBarcode();

    await pressControl('Add');

    expect(server.data.items).toMatchObject([
      {supplier: 'Northgate Mart', buyCost: '2.17'},
    ]);
  });

  it('reaches Product Detail and its Add bottom sheet', async () => {
    const {server} = await renderApp({lists: [buildList()]});
    await startTrip();
    await enterBarcode();
    await fillField('Tag price', '20');
    await pressControl('Add to buy list');

    await pressControl('Save');

    expect(server.data.items).toMatchObject([
      {supplier: 'Northgate Mart', buyCost: '10.83'},
    ]);
  });

  it('discounts a purchase that is recorded offline', async () => {
    await setOnline(await renderApp(), false);
    await startTrip();
    await enterBarcode();
    await pressControl('Record purchase');
    await typeText('Tag price', '20');

    await pressControl('Save');

    expect(screen.getByText('Bought 1 × $10.83')).toBeOnTheScreen();
  });

  it('marks its list on Buy Lists', async () => {
    await renderApp({lists: [buildList()]});
    await startTrip();

    await openTab('Buy Lists');

    expect(screen.getByText('Current trip')).toBeOnTheScreen();
  });

  it('removes the card with its discount when it is ended', async () => {
    await renderContinuousScan();
    await startTrip();
    await enterBarcode();
    await pressControl('Northgate Mart · 50% off');

    await pressControl('End trip');

    expect(screen.queryByTestId('scan-card')).toBeNull();
  });

  it('discounts nothing on the next day', async () => {
    await renderContinuousScan();
    await startTrip();
    await setAppState('background');
    jest.setSystemTime(Date.now() + 24 * 3_600_000);
    await setAppState('active');

    await enterBarcode();

    expect(screen.getByText('Start a trip')).toBeOnTheScreen();
    expect(getField('Buy cost')).toBeOnTheScreen();
  });
});

describe('set-up', () => {
  async function chooseUsedBooks(): Promise<void> {
    await pressControl('What do you source?');
    await pressControl('Used books', 'checkbox');
    await pressControl('Save');
  }

  it.each([
    [{}, 1_000_000],
    [{Books: 500_000}, 500_000],
  ])(
    'with "Used books" and the limits %j leaves Books at %i',
    async (maxRankByCategory, expectedRank) => {
      const {server} = await renderApp({
        parameters: buildParameters({maxRankByCategory}),
      });

      await chooseUsedBooks();

      expect(server.data.parameters.maxRankByCategory).toEqual({
        Books: expectedRank,
      });
    },
  );

  it('with "Used books" looks up books, and only books, as Used, good', async () => {
    const {server} = await renderContinuousScan();
    await chooseUsedBooks();

    await enterBarcode();

    const [{body}] = server.listRequests('POST /products/batch');
    expect(body.bookCondition).toBe('used_good');
    expect(body.condition).toBeUndefined();
  });

  it('saves costs and targets', async () => {
    const {server} = await renderApp();
    await pressControl('Your costs and targets');
    await typeText('Sales tax you pay', '8.25');
    await typeText('Months in storage', '2');

    await pressControl('Save');

    expect(server.data.parameters).toMatchObject({
      salesTaxPercent: '8.25',
      storageMonths: 2,
    });
  });

  it('stays dismissed after a restart', async () => {
    const {restartApp} = await renderApp();
    await pressControl('Dismiss set-up');

    await restartApp();

    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });
});
