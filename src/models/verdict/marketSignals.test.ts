import {buildRankHistory} from '../../testing/factories';
import {
  calculateMonthlyShare,
  calculatePriceSpikePercent,
} from './marketSignals';

describe('calculatePriceSpikePercent', () => {
  const history = buildRankHistory({averagePrice: '20.00', priceDayCount: 7});

  it('returns the increase over the average', () => {
    expect(calculatePriceSpikePercent('26.00', history)?.toNumber()).toBe(30);
  });

  it('returns null at exactly 25% above the average', () => {
    expect(calculatePriceSpikePercent('25.00', history)).toBeNull();
  });

  it('returns null with fewer than 7 days of prices', () => {
    expect(
      calculatePriceSpikePercent('40.00', {...history, priceDayCount: 6}),
    ).toBeNull();
  });
});

describe('calculateMonthlyShare', () => {
  it('divides the sales among the FBA sellers and the user', () => {
    const summary = {
      offerCount: 9,
      fbaOfferCount: 5,
      isSoldByAmazon: false,
      offers: [],
    };

    expect(calculateMonthlyShare(360, summary)).toBe(60);
  });
});
