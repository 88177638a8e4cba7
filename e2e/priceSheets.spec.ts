import type {Page} from '@playwright/test';

import {getButton, saveBottomSheet} from './support/actions';
import {devClient} from './support/devServer';
import {expect, test} from './support/fixtures';
import {openPriceSheets, uploadFile} from './support/priceSheets';
import {fetchServerItems} from './support/records';

const SUPPLIER_CSV = `Acme Wholesale price list

Description;UPC;MSRP;Dealer Price
Tile set;36000291452;29,99;10,00
Desk lamp;071234999996;19,99;6,50
Kettle;7,65432E+11;39,99;14,00
`;

test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

async function checkPriceSheet(page: Page) {
  await openPriceSheets(page);
  await uploadFile(page, 'acme.csv', SUPPLIER_CSV);
  await getButton(page, /^Supplier/).click();
  await saveBottomSheet(page, {Supplier: 'Acme Wholesale'});
  await getButton(page, 'Check 3 rows').click();
  await page.getByRole('radio', {name: 'Buy 1'}).waitFor();
}

test('a row reaches a buy list with its cost and supplier', async ({
  page,
  session,
}) => {
  await checkPriceSheet(page);

  await getButton(page, /Magnetic Tiles.*\+\$8\.00/).click();
  await getButton(page, 'Add to buy list').click();
  await saveBottomSheet(page, {'List name': 'Acme order'});

  await expect
    .poll(() => fetchServerItems(session))
    .toMatchObject([{buyCost: '10.00', supplier: 'Acme Wholesale'}]);
});

test('the results are emailed to the account', async ({page, session}) => {
  await checkPriceSheet(page);

  await getButton(page, 'Export').click();
  await getButton(page, 'Email to me').click();
  await page.getByText(`Sent to ${session.email}`).waitFor();

  const {data: sentMail} = await devClient.get<unknown[]>('/mail');
  expect(sentMail[0]).toMatchObject({
    recipient: session.email,
    attachments: [
      {
        fileName: expect.stringMatching(/^acme-results-[\d-]+\.csv$/),
        content: expect.stringContaining(
          '4,Matched,036000291452,Tile set,10.00',
        ),
      },
    ],
  });
});
