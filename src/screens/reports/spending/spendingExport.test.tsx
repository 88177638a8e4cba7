import {buildItem, buildList} from '../../../testing/factories';
import {listSentWrites} from '../../../testing/fakeRecordRoutes';
import {getBottomSheet, pressControl} from '../../../testing/renderApp';
import {renderTab} from '../../../testing/userFlows';

/** Opens the export of 2027 in USD, for a user who also bought in 2026 and in CAD. */
async function renderExportBottomSheet() {
  const app = await renderTab('Reports', {
    lists: [buildList(), buildList({id: 'list-2', currency: 'CAD'})],
    items: [
      buildItem({quantity: 3}),
      buildItem({id: 'item-2', purchaseDate: '2026-11-20'}),
      buildItem({id: 'item-3', listId: 'list-2'}),
    ],
  });
  await pressControl('Spending', 'radio');
  await pressControl('Export');
  return app;
}

it('shares the shown year and currency as one CSV', async () => {
  const {platform} = await renderExportBottomSheet();

  await pressControl('Share');

  expect(platform.shareFiles).toHaveBeenCalledWith([
    {
      name: expect.stringMatching(/^purchases-2027-usd-/),
      content: [
        '\ufeffASIN,SKU,Quantity,Cost,Purchase Date,Expiration Date,Supplier,Title,List Price,Condition,Profit Per Unit,Notes,Total Cost,Currency',
        'B0TEST0001,,3,10.00,2027-01-02,,Northgate Mart,Magnetic Tiles,25.00,New,7.00,,30.00,USD',
      ].join('\r\n'),
    },
  ]);
});

it('emails the CSV', async () => {
  const {server} = await renderExportBottomSheet();
  server.setHandler('POST /exports/email', () => null);

  await pressControl('Email to me');

  expect(server.listRequests('POST /exports/email')).toMatchObject([
    {
      body: {
        title: 'Purchases 2027 USD',
        files: [{name: expect.stringMatching(/^purchases-2027-usd-/)}],
      },
    },
  ]);
});

it('does not mark the items as exported', async () => {
  const {server} = await renderExportBottomSheet();

  await pressControl('Share');

  expect(listSentWrites(server)).toEqual([]);
});

it('says that the year has purchases in another currency', async () => {
  await renderExportBottomSheet();

  expect(
    getBottomSheet().getByText(/You also bought in CAD in 2027/),
  ).toBeOnTheScreen();
});
