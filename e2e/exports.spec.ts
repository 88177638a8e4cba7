import {
  addItem,
  getBottomSheet,
  getButton,
  openList,
  openProduct,
  saveBottomSheet,
  shareExport,
} from './support/actions';
import {devClient} from './support/devServer';
import {expect, test} from './support/fixtures';
import {fetchServerItems, parseCsv} from './support/records';
import {DEFAULT_PRODUCT} from './support/samples';

test('"Email to me" sends the CSV to the address of the account', async ({
  page,
  session,
}) => {
  await addItem(page, DEFAULT_PRODUCT.code, {
    'List name': 'Clearance',
    'Buy cost': '10',
  });
  await openList(page, 'Clearance');
  await getButton(page, 'Export').click();

  await getButton(page, 'Email to me').click();

  await expect(getBottomSheet(page)).toBeHidden();
  const {data: sentMail} = await devClient.get<unknown[]>('/mail');
  expect(sentMail[0]).toMatchObject({
    recipient: session.email,
    subject: expect.stringContaining('Clearance'),
    attachments: [
      {
        content: expect.stringMatching(
          /^\ufeffASIN,.*\r\nB0DEMO0001,,1,10\.00,/,
        ),
      },
    ],
  });
});

test('a quantity changed on a second phone is in the next export', async ({
  page,
  secondDevice,
}) => {
  await addItem(page, DEFAULT_PRODUCT.code, {
    'List name': 'Clearance',
    'Buy cost': '10',
  });
  await openList(page, 'Clearance');
  await getButton(page, 'Export').click();
  await shareExport(page);
  await openList(secondDevice.page, 'Clearance');
  await getButton(secondDevice.page, /Magnetic Tiles/).click();
  await saveBottomSheet(secondDevice.page, {Quantity: '5'});
  await expect(getButton(page, /Magnetic Tiles/)).toContainText('5 × $10.00');

  await getButton(page, 'Export').click();

  await expect(getBottomSheet(page)).toContainText('Quantity 1 → 5');
  expect(parseCsv(await shareExport(page))).toMatchObject([{Quantity: '5'}]);
});

test.describe('at 11 pm in Pacific/Honolulu', () => {
  test.use({timezoneId: 'Pacific/Honolulu'});

  test('dates are the same in the form, on the server and in the CSV', async ({
    page,
    device,
    session,
  }) => {
    // In UTC it is already January 1.
    await page.clock.setFixedTime('2026-12-31T23:00:00-10:00');
    await openProduct(page, DEFAULT_PRODUCT.code);
    await getButton(page, 'Add to buy list').click();

    await getButton(page, /^Expiration date/).click();
    await device.pickDate('2027-03-01');
    await getButton(page, 'More details').click();
    await expect(getButton(page, 'Purchase date: Today')).toBeVisible();
    await expect(getButton(page, 'Expiration date: Mar 1, 2027')).toBeVisible();

    await saveBottomSheet(page, {'List name': 'Clearance', 'Buy cost': '10'});
    await expect
      .poll(() => fetchServerItems(session))
      .toMatchObject([
        {purchaseDate: '2026-12-31', expirationDate: '2027-03-01'},
      ]);

    await getButton(page, 'Scan next').click();
    await openList(page, 'Clearance');
    await getButton(page, 'Export').click();
    expect(parseCsv(await shareExport(page))).toMatchObject([
      {'Purchase Date': '2026-12-31', 'Expiration Date': '2027-03-01'},
    ]);
  });
});
