import Big from 'big.js';

import {buildFeeEstimate} from '../../testing/factories';
import {calculateBreakEvenPrice} from './profit';

describe('calculateBreakEvenPrice', () => {
  // At 16.76 the fees are 2.51 + 2.25. At 16.75 they are the same, for a loss of 0.01.
  it('returns the lowest price that makes no loss', () => {
    const price = calculateBreakEvenPrice(buildFeeEstimate(), new Big('12.00'));

    expect(price?.toFixed(2)).toBe('16.76');
  });

  it('returns null when the referral fee takes the whole price', () => {
    const feeEstimate = buildFeeEstimate({referralRate: '1'});

    expect(calculateBreakEvenPrice(feeEstimate, new Big('12.00'))).toBeNull();
  });
});
