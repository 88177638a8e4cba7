import {
  buildVerdict,
  type VerdictOptions,
} from '../../testing/verdictFactories';

/** The rates of a 12 x 9 x 4 in, 2 lb box. */
const BOX = {
  storageRates: {januaryToSeptember: '0.195', octoberToDecember: '0.6'},
  placementFee: '0.57',
};
const STORAGE_PARAMETERS = {storageMonths: 2, paysPlacementFee: true};
const POSTAGE_PARAMETERS = {
  postageFirstLb: '6.00',
  postagePerAdditionalLb: '1.50',
};
const FEBRUARY = new Date(2027, 1, 10);

function getEvaluation(options: VerdictOptions) {
  return buildVerdict({asOf: FEBRUARY, detail: BOX, ...options}).evaluation;
}

describe('FBA', () => {
  it('has no storage or placement by default', () => {
    expect(getEvaluation({}).unitCosts).toMatchObject({
      storage: '0.00',
      placement: '0.00',
    });
  });

  it('adds storage and placement to shipping and prep', () => {
    const evaluation = getEvaluation({parameters: STORAGE_PARAMETERS});

    expect(evaluation.unitCosts).toMatchObject({
      storage: '0.39',
      placement: '0.57',
    });
    expect(evaluation.totalUnitCosts?.toFixed(2)).toBe('2.96');
  });

  it.each([
    ['September', new Date(2027, 8, 30), '0.80'],
    ['October', new Date(2027, 9, 31), '1.20'],
    ['December', new Date(2027, 11, 1), '0.80'],
  ])(
    'charges each month from %s at its own rate',
    (_month, asOf, expectedCost) => {
      const {unitCosts} = getEvaluation({parameters: STORAGE_PARAMETERS, asOf});

      expect(unitCosts?.storage).toBe(expectedCost);
    },
  );
});

describe('self-shipping', () => {
  const inputs = {fulfillmentChannel: 'merchant', shelfPrice: '10.00'} as const;

  it.each([
    ['0.4', '6.00'],
    ['1', '6.00'],
    ['1.01', '7.50'],
    ['3', '9.00'],
    [null, null],
  ])('gives a weight of %s lb the postage %s', (weightLb, expectedPostage) => {
    const {unitCosts} = getEvaluation({
      detail: {weightLb},
      inputs,
      parameters: POSTAGE_PARAMETERS,
    });

    expect(unitCosts?.postage).toBe(expectedPostage);
  });

  it('omits inbound shipping, storage and placement', () => {
    const {totalUnitCosts} = getEvaluation({
      inputs,
      parameters: {...POSTAGE_PARAMETERS, ...STORAGE_PARAMETERS},
    });

    expect(totalUnitCosts?.toFixed(2)).toBe('8.50');
  });

  it.each([
    ['no postage rates', {}],
    ['no rate for the second pound', {postageFirstLb: '6.00'}],
  ])('has no profit with %s', (_description, parameters) => {
    expect(getEvaluation({inputs, parameters}).profit).toBeNull();
  });

  it('prefers a typed postage, which needs no weight', () => {
    const {totalUnitCosts} = getEvaluation({
      detail: {weightLb: null},
      inputs: {...inputs, postage: '4.00'},
      parameters: POSTAGE_PARAMETERS,
    });

    expect(totalUnitCosts?.toFixed(2)).toBe('5.00');
  });
});
