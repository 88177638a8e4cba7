import Big from 'big.js';

import {buildFeeEstimate} from '../../testing/factories';
import {calculateFees} from './fees';

describe('calculateFees', () => {
  it('recalculates only the referral fee for another price', () => {
    const {lines} = calculateFees(buildFeeEstimate(), new Big('29.99'));

    expect(lines.map(line => line.amount.toFixed(2))).toEqual(['4.50', '2.25']);
  });

  it("keeps Amazon's amounts at the estimate's own price", () => {
    const estimate = buildFeeEstimate({referralRate: '0.08'});

    expect(calculateFees(estimate, new Big(25)).total.toFixed(2)).toBe('6.00');
  });

  it('counts every fee line in the total', () => {
    const estimate = buildFeeEstimate();
    estimate.lines.push({type: 'VariableClosingFee', amount: '1.80'});

    expect(calculateFees(estimate, new Big(25)).total.toFixed(2)).toBe('7.80');
  });

  it.each([
    ['20.00', false],
    ['20.01', true],
    ['50.00', true],
    ['50.01', false],
  ])('at %s sets isExact to %s', (price, expected) => {
    expect(calculateFees(buildFeeEstimate(), new Big(price)).isExact).toBe(
      expected,
    );
  });
});
