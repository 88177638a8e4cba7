import {screen} from '@testing-library/react-native';

import {buildList} from '../../testing/factories';
import {
  enterBarcode,
  fillField,
  getField,
  openTab,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {renderAddBottomSheet, renderListDetail} from '../../testing/userFlows';

const NEWER_LIST = buildList({
  id: 'list-2',
  name: 'Newer list',
  createdAt: '2027-01-07T10:00:00.000Z',
});

describe('the list of a new item', () => {
  it('is created with the first item', async () => {
    await renderAddBottomSheet({lists: []});
    await typeText('List name', 'Saturday run');
    await typeText('Quantity', '3');

    await pressControl('Save');
    await pressControl('Scan next');
    await openTab('Buy Lists');

    expect(
      screen.getByRole('button', {name: 'Saturday run'}),
    ).toHaveTextContent(/1 item.*\$30\.00/);
  });

  it('defaults to the last one used', async () => {
    await renderAddBottomSheet({lists: [buildList(), NEWER_LIST]});
    await pressControl('Friday clearance', 'radio');
    await pressControl('Save');

    await pressControl('Add to buy list');

    expect(screen.getByRole('radio', {name: 'Friday clearance'})).toBeChecked();
  });

  it.each([{currency: 'CAD'}, {archived: true}] as const)(
    'cannot be one with %j',
    async fields => {
      await renderAddBottomSheet({lists: [buildList(fields)]});

      expect(screen.queryByText('Friday clearance')).toBeNull();
      expect(getField('List name')).toBeOnTheScreen();
    },
  );

  it('is the one from which the user started scanning', async () => {
    const {server} = await renderListDetail({
      lists: [buildList(), NEWER_LIST],
      items: [],
    });
    await pressControl('Start scanning');
    await enterBarcode();
    await fillField('Buy cost', '10');
    await pressControl('Add to buy list');

    await pressControl('Save');

    expect(server.data.items).toMatchObject([{listId: 'list-1'}]);
  });

  it('defaults to one that was created after the last purchase', async () => {
    await renderAddBottomSheet();
    await pressControl('Save');
    await pressControl('Scan next');
    await openTab('Buy Lists');
    await pressControl('New list');
    await fillField('List name', 'Second shop');
    await pressControl('Create');
    await openTab('Scan');
    await enterBarcode();

    await pressControl('Add to buy list');

    expect(screen.getByRole('radio', {name: 'Second shop'})).toBeChecked();
  });
});
