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

describe('an invalid field', () => {
  it('shows its error, keeps its text and saves nothing', async () => {
    const {server} = await renderAddBottomSheet();
    await typeText('Quantity', '10000');

    await pressControl('Save');

    expect(getBottomSheet().getByRole('alert')).toHaveTextContent(
      'Enter 1 to 9,999',
    );
    expect(getField('Quantity')).toHaveDisplayValue('10000');
    expect(server.data.items).toEqual([]);
  });

  it('opens "More details" if it is hidden there', async () => {
    await renderAddBottomSheet();
    await pressControl('More details');
    await typeText('SKU', '-TEA-1');
    await pressControl('More details');

    await pressControl('Save');

    expect(getBottomSheet().getByRole('alert')).toHaveTextContent(
      "A SKU can't start with -, +, = or @",
    );
  });
});

it('totals the purchase as its receipt does', async () => {
  await renderAddBottomSheet();
  await typeText('Quantity', '100');
  await typeText('Buy cost', '0.99');
  await pressControl('More details');

  await typeText('Sales tax %', '8.25');

  expect(screen.getByText('$107.17 cost')).toBeOnTheScreen();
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

    expect(screen.getByText('Today · New · SKU · Notes')).toBeOnTheScreen();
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

  it('says that an expiration date has passed', async () => {
    await selectExpirationDate(new Date(2027, 0, 7));

    expect(screen.getByText(/^Already expired on Jan 7/)).toBeOnTheScreen();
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
    expect(
      screen.getByRole('button', {name: 'Add to buy list'}),
    ).toBeOnTheScreen();
  });

  it('keeps typed text when the user chooses to keep editing', async () => {
    await typeText('Supplier', 'Toy Barn');
    await pressControl('Dismiss');

    await pressControl('Keep editing');

    expect(getField('Supplier')).toHaveDisplayValue('Toy Barn');
  });

  it('discards typed text when the user confirms', async () => {
    await typeText('Supplier', 'Toy Barn');
    await pressControl('Dismiss');

    await pressControl('Discard');

    expect(screen.queryByLabelText('Supplier')).toBeNull();
  });
});
