import {fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {type FakeServer} from '../../testing/fakeServer';
import {
  advanceTime,
  getBottomSheet,
  getField,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {
  renderAddBottomSheet,
  selectExpirationDate,
} from '../../testing/userFlows';

describe('limits', () => {
  it.each([
    ['Quantity', 'Enter 1 to 9,999', '10000'],
    ['Buy cost', 'Enter an amount like 12.50', ''],
    ['Buy cost', 'Enter 99,999.99 or less', '100000'],
    ['List price', 'Enter a price above zero', '0'],
    ['Supplier', 'Use 100 characters or fewer', 'a'.repeat(101)],
    ['SKU', 'Use 40 characters or fewer', 'a'.repeat(41)],
    ['Notes', 'Use 1,000 characters or fewer', 'a'.repeat(1001)],
  ])(
    'refuses %s with "%s" and keeps its text',
    async (label, expectedError, text) => {
      const {server} = await renderAddBottomSheet();
      await typeText(label, text);

      await pressControl('Save');

      expect(getBottomSheet().getByRole('alert')).toHaveTextContent(
        expectedError,
      );
      expect(getField(label)).toHaveDisplayValue(text);
      expect(server.data.items).toEqual([]);
    },
  );

  it('accepts values at the limits', async () => {
    const {server} = await renderAddBottomSheet();
    await typeText('Quantity', '9999');
    await typeText('Buy cost', '99999.99');
    await typeText('SKU', 'a'.repeat(40));

    await pressControl('Save');

    expect(server.data.items).toMatchObject([
      {quantity: 9999, buyCost: '99999.99'},
    ]);
  });
});

// jest.config.js sets the time zone. In UTC it is already January 9.
describe('at 11 pm on January 8 in Honolulu', () => {
  let server: FakeServer;

  beforeEach(async () => {
    jest.setSystemTime(new Date('2027-01-08T23:00:00-10:00'));
    ({server} = await renderAddBottomSheet());
  });

  it('shows the local dates in the form', async () => {
    await selectExpirationDate(new Date(2027, 2, 1, 23));

    expect(screen.getByLabelText('Purchase date: Today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expiration date: Mar 1')).toBeOnTheScreen();
  });

  it('sends the local dates', async () => {
    await selectExpirationDate(new Date(2027, 2, 1, 23));

    await pressControl('Save');

    expect(server.data.items).toMatchObject([
      {purchaseDate: '2027-01-08', expirationDate: '2027-03-01'},
    ]);
  });

  it('warns about an expiration date 104 days away', async () => {
    await selectExpirationDate(new Date(2027, 3, 22));

    expect(screen.getByText(/FBA may refuse it/)).toBeOnTheScreen();
  });

  it('does not warn about an expiration date 105 days away', async () => {
    await selectExpirationDate(new Date(2027, 3, 23));

    expect(screen.queryByText(/FBA may refuse it/)).toBeNull();
  });

  it('can remove the expiration date', async () => {
    await selectExpirationDate(new Date(2027, 2, 1));

    await pressControl('Remove expiration date');

    expect(
      screen.getByLabelText('Expiration date: Optional'),
    ).toBeOnTheScreen();
  });
});

describe('closing', () => {
  async function pressAndroidBack() {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await advanceTime();
  }

  async function dragHandleDown() {
    const title = getBottomSheet().getByRole('heading');
    fireEvent(title, 'responderGrant', {nativeEvent: {pageY: 200}});
    fireEvent(title, 'responderRelease', {nativeEvent: {pageY: 400}});
    await advanceTime();
  }

  beforeEach(() => renderAddBottomSheet());

  it.each([
    ['its button', () => pressControl('Close')],
    ['its scrim', () => pressControl('Dismiss')],
    ['its handle', dragHandleDown],
    ["Android's back button", pressAndroidBack],
  ])('returns to the product by %s', async (_control, closeBottomSheet) => {
    await closeBottomSheet();

    expect(screen.queryByLabelText('Save')).toBeNull();
    expect(screen.getByRole('heading', {name: 'Product'})).toBeOnTheScreen();
  });

  it('keeps typed text when the user chooses to keep editing', async () => {
    await typeText('Notes', 'Dented box');
    await pressControl('Dismiss');

    await pressControl('Keep editing');

    expect(getField('Notes')).toHaveDisplayValue('Dented box');
  });

  it('discards typed text when the user confirms', async () => {
    await typeText('Notes', 'Dented box');
    await pressControl('Dismiss');

    await pressControl('Discard');

    expect(screen.queryByLabelText('Notes')).toBeNull();
  });
});
