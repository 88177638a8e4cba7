import {buildProduct} from '../../testing/factories';
import {buildHistoryUrls} from './history';

it("links to the histories of a product's own marketplace", () => {
  const product = buildProduct({marketplaceId: 'A2EUQ1WTGCTBG2'});

  expect(buildHistoryUrls(product)).toEqual({
    keepaUrl: 'https://keepa.com/#!product/6-B0TEST0001',
    camelUrl: 'https://ca.camelcamelcamel.com/product/B0TEST0001',
  });
});
