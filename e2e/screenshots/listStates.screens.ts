import {randomUUID} from 'node:crypto';

import {
  buildFeeEstimate,
  buildItem,
  buildUnitCosts,
} from '../../src/testing/factories';
import {buildCostBasis} from '../../src/testing/purchaseFactories';
import type {BuyItem, Product} from '../../src/types/api';
import {enterBarcode, openTab} from '../support/actions';
import type {Session} from '../support/devServer';
import {test} from '../support/fixtures';
import {createUserClient} from '../support/records';
import {DEFAULT_PRODUCT} from '../support/samples';
import {
  captureScreen,
  closeBottomSheet,
  fillField,
  pressButton,
  waitForText,
} from './steps';
import {swipeRowOpen} from './swipeRow';

const TAXED_ITEM: Partial<BuyItem> = {
  quantity: 3,
  buyCost: '9.74',
  costBasis: buildCostBasis({
    shelfPrice: '20.00',
    discountPercent: '50',
    extraDiscountPercent: '10',
    salesTaxPercent: '8.25',
  }),
};

const SELF_SHIPPED_ITEM: Partial<BuyItem> = {
  title: 'Millwright Commercial Stand Mixer, 8 Quart',
  condition: 'used_good',
  fulfillmentChannel: 'merchant',
  feeEstimate: buildFeeEstimate({fulfillmentChannel: 'merchant'}),
  unitCosts: buildUnitCosts({postage: '4.75'}),
};

/** Creates a list as another phone would, and returns its id and its items' ids. */
async function createList(
  session: Session,
  name: string,
  items: Partial<BuyItem>[],
) {
  const client = createUserClient(session);
  const listId = randomUUID();
  await client.post('/lists', {id: listId, name});
  const itemIds = [];
  for (const fields of items) {
    const item = buildItem({id: randomUUID(), listId, ...fields});
    await client.post('/items', item);
    itemIds.push(item.id);
  }
  return {listId, itemIds};
}

test('changed, pending and deleted', async ({page, device, session}) => {
  const client = createUserClient(session);
  const {data: product} = await client.get<Product>(
    `/products/${DEFAULT_PRODUCT.asin}`,
  );
  await createList(
    session,
    'Lakeshore Liquidation and Closeout Warehouse, second visit',
    [{quantity: 1200, buyCost: '18.50'}],
  );
  const {listId, itemIds} = await createList(session, 'Weekend run', [
    {...TAXED_ITEM, title: product.title, imageUrl: product.imageUrl},
    SELF_SHIPPED_ITEM,
  ]);
  await client.post('/items/exported', {
    itemIds,
    exportedAt: new Date().toISOString(),
  });
  await client.patch(`/items/${itemIds[0]}`, {quantity: 5});

  await openTab(page, 'Buy Lists');
  await waitForText(page, '1 changed since export');
  await captureScreen(page, 'lists-changed-one-image-no-image');
  await pressButton(page, /^Weekend run/);
  await pressButton(page, 'Export');
  await captureScreen(page, 'export-changed');
  await closeBottomSheet(page);
  await pressButton(page, /^Brightbuild/);
  await captureScreen(page, 'edit-item-discounted');
  await closeBottomSheet(page);
  await pressButton(page, /^Millwright/);
  await pressButton(page, 'More details');
  await page.getByLabel('Notes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-item-more-details');
  await closeBottomSheet(page);
  await client.delete(`/lists/${listId}`);
  await waitForText(page, 'This list was deleted');
  await captureScreen(page, 'list-deleted-elsewhere');
  await pressButton(page, 'Back');

  await device.goOffline();
  await openTab(page, 'Scan');
  await enterBarcode(page, DEFAULT_PRODUCT.code);
  await pressButton(page, /Record purchase/);
  await fillField(page, 'Buy cost', '31.96');
  await pressButton(page, 'Save');
  await openTab(page, 'Buy Lists');
  await captureScreen(page, 'lists-pending-purchases');
  await swipeRowOpen(page, /^Lakeshore/);
  await captureScreen(page, 'lists-swipe');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'list-confirm-delete');
});

test('removed since export', async ({page, session}) => {
  const client = createUserClient(session);
  const {itemIds} = await createList(session, 'Weekend run', [
    SELF_SHIPPED_ITEM,
    TAXED_ITEM,
  ]);
  await client.post('/items/exported', {
    itemIds,
    exportedAt: new Date().toISOString(),
  });
  await client.delete(`/items/${itemIds[0]}`);

  await openTab(page, 'Buy Lists');
  await waitForText(page, '1 removed since export');
  await captureScreen(page, 'lists-removed');
  await pressButton(page, /^Weekend run/);
  await pressButton(page, 'Export');
  await captureScreen(page, 'export-removed');
});
