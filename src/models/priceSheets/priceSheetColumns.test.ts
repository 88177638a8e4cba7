import {
  buildPreview,
  COLUMN_MAPPING,
  COST_OPTIONS,
} from '../../testing/priceSheetFactories';
import {
  assignColumn,
  assignCost,
  assignCostBasis,
  findOpenQuestion,
} from './priceSheetColumns';

it.each([
  [{}, {}, null],
  [{codeIndex: null}, {}, 'codeIndex'],
  [{costIndex: null}, {}, 'costIndex'],
  [{costIndex: null}, {costCandidateIndexes: []}, null],
  [{costIndex: null, isCostDeclined: true}, {}, null],
  [{isCostPerCase: true}, {}, 'casePackIndex'],
  [{}, {ambiguousCost: '1.250'}, 'decimalSeparator'],
])(
  'with mapping %j and preview %j asks for %s',
  (mapping, preview, expected) => {
    expect(
      findOpenQuestion({...COLUMN_MAPPING, ...mapping}, buildPreview(preview)),
    ).toBe(expected);
  },
);

it('stops dividing by the case pack when a unit cost is chosen', () => {
  const mapping = {...COLUMN_MAPPING, costIndex: 2, isCostPerCase: true};

  const {isCostPerCase} = assignCost(mapping, {...COST_OPTIONS, costIndex: 1});

  expect(isCostPerCase).toBe(false);
});

it('applies another reading of the same cost column', () => {
  const choice = {...COST_OPTIONS, costIndex: 1, discountIndex: 2};

  const mapping = assignCost({...COLUMN_MAPPING, ...COST_OPTIONS}, choice);

  expect(mapping.discountIndex).toBe(2);
});

it('stops reporting unusual costs when the user sets the basis', () => {
  const mapping = {...COLUMN_MAPPING, listPriceIndex: 2, maxUsualCost: '9.00'};

  expect(assignCostBasis(mapping, false)).toMatchObject({
    listPriceIndex: null,
    maxUsualCost: null,
  });
});

it('stops dividing every row when a unit of measure is chosen', () => {
  const {isCostPerCase} = assignColumn(
    {...COLUMN_MAPPING, isCostPerCase: true},
    'unitOfMeasureIndex',
    3,
  );

  expect(isCostPerCase).toBe(false);
});
