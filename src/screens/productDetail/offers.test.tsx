import {screen} from '@testing-library/react-native';

import {buildOffer, buildProductDetail} from '../../testing/factories';
import {getField, pressControl} from '../../testing/renderApp';
import {renderProductDetail} from '../../testing/userFlows';
import {type Offer} from '../../types/api';

async function openOffersBottomSheet(offers: Offer[]) {
  const offerSummary = {
    offerCount: offers.length,
    fbaOfferCount: offers.filter(offer => offer.isFba).length,
    isSoldByAmazon: offers.some(offer => offer.isAmazon),
    offers,
  };
  await renderProductDetail({products: [buildProductDetail({offerSummary})]});
  await pressControl(/Your share/);
}

it('counts all offers and the FBA offers', async () => {
  await renderProductDetail();

  expect(screen.getByText('9 offers · 5 FBA')).toBeOnTheScreen();
});

it('divides the sales estimate among the FBA sellers and the user', async () => {
  await renderProductDetail();

  expect(screen.getByText('Your share: about 60 a month')).toBeOnTheScreen();
});

it('shows no share without a sales estimate', async () => {
  await renderProductDetail({
    products: [buildProductDetail({salesEstimate: null})],
  });

  expect(screen.getByText('Your share of sales is unknown')).toBeOnTheScreen();
});

it('warns when Amazon itself sells', async () => {
  await openOffersBottomSheet([buildOffer({isAmazon: true})]);

  expect(screen.getByText('Amazon sells this too')).toBeOnTheScreen();
});

it('lists each offer with its price and seller type', async () => {
  await openOffersBottomSheet([
    buildOffer({price: '23.50', isFba: false}),
    buildOffer({price: '24.00', isAmazon: true}),
    buildOffer({price: '25.00'}),
  ]);

  expect(screen.getByText('$23.50 · Seller ships')).toBeOnTheScreen();
  expect(screen.getByText('$24.00 · Amazon')).toBeOnTheScreen();
  expect(screen.getByText('$25.00 · FBA')).toBeOnTheScreen();
});

it('uses the price of a tapped offer', async () => {
  await openOffersBottomSheet([buildOffer({price: '23.50'})]);

  await pressControl('$23.50 · FBA');

  expect(getField('Sell price')).toHaveDisplayValue('$23.50');
});

it('says when there are no offers', async () => {
  await openOffersBottomSheet([]);

  expect(screen.getByText('No offers to show')).toBeOnTheScreen();
});
