import {screen} from '@testing-library/react-native';

import {
  failStorage,
  hideKeyboard,
  sendLiveUpdate,
  setOnline,
  showKeyboard,
} from '../../testing/deviceEvents';
import {buildParameters} from '../../testing/factories';
import {
  fillField,
  getField,
  openTab,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {renderProductDetail, renderTab} from '../../testing/userFlows';

describe('a parameter', () => {
  it.each([
    ['Inbound shipping per lb', '0,65', {inboundShippingPerLb: '0.65'}],
    ['Prep per unit', '1.25', {prepCostPerUnit: '1.25'}],
    ['Other costs per unit', '.1', {miscCostPerUnit: '0.10'}],
    ['Sales tax you pay', '8.25', {salesTaxPercent: '8.25'}],
    ['Minimum profit', '$5', {minProfit: '5.00'}],
    ['Minimum ROI', '45%', {minRoiPercent: '45'}],
    ['Maximum rank', '250,000', {maxRank: 250_000}],
    ['Default supplier', 'Corner Outlet', {defaultSupplier: 'Corner Outlet'}],
  ])('%s saves "%s" as %j', async (label, text, expectedFields) => {
    const {server} = await renderTab('Settings');

    await fillField(label, text);

    expect(server.data.parameters).toMatchObject(expectedFields);
  });

  it.each([
    ['Prep per unit', '-4', 'Enter an amount like 12.50'],
    ['Minimum profit', '', 'Enter an amount like 12.50'],
    ['Sales tax you pay', '31', 'Enter 0 to 30%, with up to 3 decimals'],
    ['Minimum ROI', '10000', 'Enter 0 to 9,999%, with up to 2 decimals'],
    ['Maximum rank', '0', 'Enter 1 to 99,999,999'],
  ])('%s keeps "%s" unsaved with "%s"', async (label, text, expectedError) => {
    const {server} = await renderTab('Settings');

    await fillField(label, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getField(label)).toHaveDisplayValue(text);
    expect(server.data.parameters).toEqual(buildParameters());
  });

  it('confirms that it was saved', async () => {
    await renderTab('Settings');

    await fillField('Minimum profit', '5');

    expect(screen.getByText('Saved: Minimum profit')).toBeOnTheScreen();
  });

  it('applies at once to a product that was already looked up', async () => {
    await renderProductDetail();
    await pressControl('Scan next');
    await openTab('Settings');

    await fillField('Minimum profit', '5');
    await openTab('Scan');

    expect(
      screen.getByRole('button', {name: 'Magnetic Tiles'}),
    ).toHaveTextContent(/up to \$12\.00/);
  });

  it('is sent on reconnect after an offline change', async () => {
    const app = await renderTab('Settings');
    await setOnline(app, false);
    await fillField('Minimum profit', '5');

    await setOnline(app, true);

    expect(app.server.data.parameters.minProfit).toBe('5.00');
  });

  it('is saved on Retry after a failed storage write', async () => {
    const app = await renderTab('Settings');
    const restoreStorage = failStorage(app, 'setMany');
    await fillField('Minimum profit', '5');
    restoreStorage();

    await pressControl('Retry');

    expect(app.server.data.parameters.minProfit).toBe('5.00');
  });

  it("follows another phone's change while a different one is being typed", async () => {
    const {server} = await renderTab('Settings');
    await typeText('Prep per unit', '2.');
    server.data.parameters = buildParameters({minProfit: '6.00', revision: 2});

    await sendLiveUpdate('parameters');

    expect(getField('Minimum profit')).toHaveDisplayValue('$6.00');
    expect(getField('Prep per unit')).toHaveDisplayValue('2.');
  });
});

describe('storage and placement', () => {
  it('saves the months and the placement choice', async () => {
    const {server} = await renderTab('Settings');
    await pressControl(/^Storage and placement/);
    await pressControl('Increase months in storage');
    await pressControl(/^I pay for placement/, 'radio');

    await pressControl('Save');

    expect(server.data.parameters).toMatchObject({
      storageMonths: 1,
      paysPlacementFee: true,
    });
  });

  it("keeps another phone's change to the field that was not edited", async () => {
    const {server} = await renderTab('Settings');
    await pressControl(/^Storage and placement/);
    server.data.parameters = buildParameters({storageMonths: 3, revision: 2});
    await sendLiveUpdate('parameters');
    await pressControl(/^I pay for placement/, 'radio');

    await pressControl('Save');

    expect(server.data.parameters.storageMonths).toBe(3);
  });
});

describe('postage', () => {
  it('saves both rates', async () => {
    const {server} = await renderTab('Settings');
    await pressControl(/^Your postage/);
    await fillField('First pound', '6');
    await fillField('Each further pound', '.75');

    await pressControl('Save');

    expect(server.data.parameters).toMatchObject({
      postageFirstLb: '6.00',
      postagePerAdditionalLb: '0.75',
    });
  });

  it('refuses one rate without the other', async () => {
    await renderTab('Settings');
    await pressControl(/^Your postage/);
    await fillField('First pound', '6');

    await pressControl('Save');

    expect(screen.getByText('Enter both rates, or neither')).toBeOnTheScreen();
  });
});

describe('the theme', () => {
  it('follows the system by default', async () => {
    await renderTab('Settings');

    expect(screen.getByRole('radio', {name: 'System'})).toBeChecked();
    expect(screen.getByText('Your costs')).toHaveStyle({color: '#0F172A'});
  });

  it('stays overridden after a restart', async () => {
    const {restartApp} = await renderTab('Settings');
    await pressControl('Dark', 'radio');

    await restartApp();
    await openTab('Settings');

    expect(screen.getByText('Your costs')).toHaveStyle({color: '#F1F5F9'});
  });
});

it('saves a setting when the keyboard is hidden without a blur', async () => {
  const {server} = await renderTab('Settings');
  await showKeyboard();
  await typeText('Minimum profit', '5');

  await hideKeyboard();

  expect(server.data.parameters.minProfit).toBe('5.00');
});

it("hides the header's content while the keyboard is open", async () => {
  await renderTab('Settings');

  await showKeyboard();

  expect(
    screen.getByText('reseller@example.com', {includeHiddenElements: true}),
  ).not.toBeVisible();
});
