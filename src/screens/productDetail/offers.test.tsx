import {screen, within} from '@testing-library/react-native';

import {buildOffer, buildProductDetail} from '../../testing/factories';
import {getField, pressControl, typeText} from '../../testing/renderApp';
import {renderProductDetail} from '../../testing/userFlows';
import {type Offer} from '../../types/api';

const OFFERS = [
  buildOffer({price: '23.00', isFba: false}),
  buildOffer({price: '24.00', isAmazon: true}),
  buildOffer({price: '25.00', isBuyBoxWinner: true}),
  buildOffer({price: '60.00'}),
];

async function renderOffers(offers: Offer[]) {
  const offerSummary = {
    offerCount: offers.length,
    fbaOfferCount: offers.filter(offer => offer.isFba).length,
    isSoldByAmazon: offers.some(offer => offer.isAmazon),
    offers,
  };
  await renderProductDetail({products: [buildProductDetail({offerSummary})]});
}

function queryOfferRow(price: string) {
  return within(screen.getByTestId('offers')).queryByRole('button', {
    name: price,
  });
}

it("gives each offer's seller, feedback and the user's profit at its price", async () => {
  await renderOffers(OFFERS);

  await typeText('Buy cost', '10');

  expect(queryOfferRow('$23.00')).toHaveTextContent(
    '$23.00Seller+$5.3098% positive (120)',
  );
  expect(queryOfferRow('$24.00')).toHaveTextContent(
    '$24.00Amazon+$6.1598% positive (120)',
  );
  expect(queryOfferRow('$25.00')).toHaveTextContent(
    '$25.00FBABuy box+$7.0098% positive (120)',
  );
});

it('marks the profit at a price outside the fee range as approximate', async () => {
  await renderOffers(OFFERS);
  await typeText('Buy cost', '10');

  await pressControl('See all offers');

  expect(queryOfferRow('$60.00')).toHaveTextContent(/≈\+\$36\.75/);
});

it('shows only FBA offers with the FBA filter', async () => {
  await renderOffers(OFFERS);

  await pressControl('FBA', 'radio');

  expect(queryOfferRow('$23.00')).toBeNull();
  expect(queryOfferRow('$60.00')).toBeOnTheScreen();
});

it('replaces a typed sell price with that of a tapped offer', async () => {
  await renderOffers(OFFERS);
  await typeText('Sell price', '30');

  await pressControl('$23.00');

  expect(getField('Sell price')).toHaveDisplayValue('$23.00');
});

it('says when there are no offers', async () => {
  await renderOffers([]);

  expect(screen.getByText('No offers to show')).toBeOnTheScreen();
});
