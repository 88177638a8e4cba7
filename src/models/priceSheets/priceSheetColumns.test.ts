import {buildPreview, COLUMN_MAPPING} from '../../testing/priceSheetFactories';
import {assignColumn, findOpenQuestion} from './priceSheetColumns';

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

  const {isCostPerCase} = assignColumn(
    mapping,
    {field: 'costIndex', index: 1},
    buildPreview(),
  );

  expect(isCostPerCase).toBe(false);
});

it('stops dividing every row when a unit of measure is chosen', () => {
  const {isCostPerCase} = assignColumn(
    {...COLUMN_MAPPING, isCostPerCase: true},
    {field: 'unitOfMeasureIndex', index: 3},
    buildPreview(),
  );

  expect(isCostPerCase).toBe(false);
});
