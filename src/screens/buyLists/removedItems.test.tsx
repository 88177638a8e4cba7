import {fireEvent, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';

import {buildItem, buildList} from '../../testing/factories';
import {buildExportedItem} from '../../testing/purchaseFactories';
import {
  advanceTime,
  getBottomSheet,
  pressControl,
} from '../../testing/renderApp';
import {renderListDetail, renderTab} from '../../testing/userFlows';

const DELETED_ITEM = buildExportedItem({
  id: 'item-2',
  title: 'Coffee Creamer',
  quantity: 3,
  deleted: true,
});

it("counts an item that was deleted after its export in the list's status", async () => {
  await renderTab('Buy Lists', {
    lists: [buildList()],
    items: [buildExportedItem(), DELETED_ITEM],
  });

  expect(screen.getByText('1 removed since export')).toBeOnTheScreen();
});

it("lists the deleted item under Export, even if it was the list's last", async () => {
  await renderListDetail({items: [DELETED_ITEM]});

  await pressControl('Export');

  expect(getBottomSheet().getByText('Deleted · 3 × $10.00')).toBeOnTheScreen();
});

it('stops listing it once the user has removed its row', async () => {
  await renderListDetail({items: [buildExportedItem(), DELETED_ITEM]});
  await pressControl('Export');

  await pressControl('Mark as removed');

  expect(screen.queryByText('Coffee Creamer')).toBeNull();
});

it('still lists it after another export, whose file cannot remove a row', async () => {
  await renderListDetail({items: [buildItem(), DELETED_ITEM]});
  await pressControl('Export');
  await pressControl('Share');

  await pressControl('Export');

  expect(getBottomSheet().getByText('Coffee Creamer')).toBeOnTheScreen();
});

it('marks only the 50 listed items on a double tap', async () => {
  await renderListDetail({
    items: range(51).map(index => ({...DELETED_ITEM, id: `item-${index}`})),
  });
  await pressControl('Export');

  fireEvent.press(screen.getByText('Mark as removed'));
  await advanceTime(150);
  await pressControl('Mark as removed');

  expect(getBottomSheet().getAllByText('Coffee Creamer')).toHaveLength(1);
});

it("asks to remove a moved item's earlier row when its new list is exported", async () => {
  await renderListDetail({
    items: [{...buildExportedItem({listId: 'list-2'}), listId: 'list-1'}],
  });

  await pressControl('Export');

  expect(screen.getByText(/Remove 1 earlier row/)).toBeOnTheScreen();
});
