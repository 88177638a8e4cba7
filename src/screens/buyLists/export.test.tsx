import {screen} from '@testing-library/react-native';

import {setOnline} from '../../testing/deviceEvents';
import {buildAccount, buildItem} from '../../testing/factories';
import {FakeErrorResponse} from '../../testing/fakeApi';
import {buildExportedItem} from '../../testing/purchaseFactories';
import {
  advanceTime,
  getBottomSheet,
  pressControl,
  type RenderedApp,
} from '../../testing/renderApp';
import {renderListDetail} from '../../testing/userFlows';

async function renderExportBottomSheet(items = [buildItem()]) {
  const app = await renderListDetail({items});
  await pressControl('Export');
  return app;
}

/** Presses Share and returns the records of the first shared file. */
async function shareRecords({platform}: RenderedApp) {
  await pressControl('Share');
  const [files] = jest.mocked(platform.shareFiles).mock.lastCall ?? [];
  return files?.[0]?.content.trim().split('\r\n') ?? [];
}

describe('Standard CSV', () => {
  it('has a header and one row for each item', async () => {
    const app = await renderExportBottomSheet([
      buildItem({sku: 'TILES-01', quantity: 3, expirationDate: '2027-03-01'}),
      buildItem({id: 'item-2', asin: 'B0TEST0002', title: 'Coffee Creamer'}),
    ]);

    const records = await shareRecords(app);

    expect(records).toEqual([
      'ASIN,SKU,Quantity,Cost,Purchase Date,Expiration Date,Supplier,Title,List Price,Condition,Profit Per Unit,Notes',
      'B0TEST0001,TILES-01,3,10.00,2027-01-02,2027-03-01,Northgate Mart,Magnetic Tiles,25.00,New,7.00,',
      'B0TEST0002,,1,10.00,2027-01-02,,Northgate Mart,Coffee Creamer,25.00,New,7.00,',
    ]);
  });

  it('is shared offline', async () => {
    const app = await renderExportBottomSheet();
    await setOnline(app, false);

    expect(await shareRecords(app)).toHaveLength(2);
  });
});

describe('InventoryLab', () => {
  it('has US dates and no private notes', async () => {
    const app = await renderExportBottomSheet([
      buildItem({expirationDate: '2027-03-01', notes: 'Dented box'}),
    ]);
    await pressControl('InventoryLab', 'radio');

    const [, row] = await shareRecords(app);

    expect(row).toBe(
      'B0TEST0001,Magnetic Tiles,10.00,25.00,1,01/02/2027,Northgate Mart,NEW,,,,03/01/2027,,,,,',
    );
  });

  it('is refused while an item has no list price', async () => {
    await renderExportBottomSheet([buildItem({listPrice: null})]);

    await pressControl('InventoryLab', 'radio');

    expect(
      screen.getByText(/needs a list price.*Magnetic Tiles/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Share')).toBeDisabled();
  });
});

describe('the export date', () => {
  it('is stored after a share', async () => {
    const {server} = await renderExportBottomSheet();

    await pressControl('Share');

    expect(server.data.items[0]?.exportedAt).toMatch(/^2027-01-08T/);
  });

  it('is not stored when the share sheet is dismissed', async () => {
    const {platform, server} = await renderExportBottomSheet();
    jest.mocked(platform.shareFiles).mockResolvedValue('dismissed');

    await pressControl('Share');

    expect(server.data.items).toMatchObject([{exportedAt: null}]);
  });

  it.each([
    ['Yes', expect.any(String)],
    ['Not yet', null],
  ])(
    'follows the answer "%s" when the share result is unknown',
    async (answer, exportedAt) => {
      const {platform, server} = await renderExportBottomSheet();
      jest.mocked(platform.shareFiles).mockResolvedValue('unknown');
      await pressControl('Share');

      await pressControl(answer);

      expect(server.data.items).toMatchObject([{exportedAt}]);
    },
  );

  it('is not stored when the file cannot be written', async () => {
    const {platform, server} = await renderExportBottomSheet();
    jest
      .mocked(platform.shareFiles)
      .mockRejectedValue(new Error('Disk is full'));

    await pressControl('Share');

    expect(
      getBottomSheet().getByText('Something went wrong. Try again.'),
    ).toBeOnTheScreen();
    expect(server.data.items).toMatchObject([{exportedAt: null}]);
  });
});

describe('"New since last export"', () => {
  const items = [
    buildExportedItem(),
    buildItem({id: 'item-2', asin: 'B0TEST0002'}),
  ];

  it('is not offered before a first export', async () => {
    await renderExportBottomSheet();

    expect(getBottomSheet().queryByText('New since last export')).toBeNull();
  });

  it('is the default after a first export', async () => {
    await renderExportBottomSheet(items);

    expect(
      screen.getByRole('radio', {name: 'New since last export'}),
    ).toBeChecked();
  });

  it.each([
    ['New since last export', ['ASIN', 'B0TEST0002']],
    ['All items', ['ASIN', 'B0TEST0001', 'B0TEST0002']],
  ])('the choice "%s" exports %j', async (choice, expectedColumn) => {
    const app = await renderExportBottomSheet(items);
    await pressControl(choice, 'radio');

    const records = await shareRecords(app);

    expect(records.map(record => record.split(',')[0])).toEqual(expectedColumn);
  });

  it('has nothing to share straight after an export', async () => {
    await renderExportBottomSheet();
    await pressControl('Share');

    await pressControl('Export');

    expect(screen.getByLabelText('Share')).toBeDisabled();
  });
});

describe('an item that changed since its export', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderExportBottomSheet([
      {...buildExportedItem({quantity: 3}), quantity: 5, buyCost: '9.00'},
    ]);
  });

  it('is listed with its changes', () => {
    expect(
      screen.getByText('Quantity 3 → 5 · Cost $10.00 → $9.00'),
    ).toBeOnTheScreen();
  });

  it('is exported by default', async () => {
    const [, row] = await shareRecords(app);

    expect(row).toMatch(/^B0TEST0001,,5,9\.00,/);
  });

  it('has its new values recorded by the export', async () => {
    await pressControl('Share');

    expect(app.server.data.items).toMatchObject([
      {exportSnapshot: {quantity: 5, buyCost: '9.00'}},
    ]);
  });
});

it('exports an item that was exported from another list, and says so', async () => {
  const app = await renderExportBottomSheet([
    {...buildExportedItem({listId: 'list-2'}), listId: 'list-1'},
  ]);

  expect(
    screen.getByText(/^Includes 1 item that you exported before/),
  ).toBeOnTheScreen();
  expect(await shareRecords(app)).toHaveLength(2);
});

describe('"Email to me"', () => {
  async function sendEmail(response: FakeErrorResponse | null = null) {
    const {server} = await renderExportBottomSheet();
    server.setHandler('POST /exports/email', () => response);
    await pressControl('Email to me');
    return server;
  }

  it('sends the file', async () => {
    const server = await sendEmail();

    expect(server.listRequests('POST /exports/email')).toMatchObject([
      {body: {files: [{name: expect.stringMatching(/^friday-clearance-/)}]}},
    ]);
  });

  it('names the address', async () => {
    await sendEmail();

    expect(screen.getByText('Sent to reseller@example.com')).toBeOnTheScreen();
  });

  it('explains the hourly limit', async () => {
    await sendEmail(new FakeErrorResponse(429, 'rate_limited'));
    await advanceTime(2000);

    expect(screen.getByText(/too many emails this hour/)).toBeOnTheScreen();
  });

  it('is not offered when the server cannot send email', async () => {
    await renderListDetail({account: buildAccount({canEmailExports: false})});

    await pressControl('Export');

    expect(getBottomSheet().queryByText('Email to me')).toBeNull();
  });
});
