import {buildMatch, evaluateRow} from '../../testing/priceSheetFactories';
import {applyResultView, countRows} from './priceSheetResults';

// Profits are 1.00, 15.00 and 22.00, and ROIs are 6%, 750% and 73%.
const ROWS = [
  evaluateRow({rowNumber: 1, matches: []}),
  evaluateRow({
    rowNumber: 2,
    unitCost: '16.00',
    matches: [buildMatch({salesEstimate: 900})],
  }),
  evaluateRow({
    rowNumber: 3,
    unitCost: '2.00',
    matches: [buildMatch({salesEstimate: 1})],
  }),
  evaluateRow({
    rowNumber: 4,
    unitCost: '30.00',
    matches: [buildMatch({price: '60.00'}, 'restricted')],
  }),
];

describe('the verdict of a row', () => {
  it('is Check until the row has had its checks', () => {
    const {verdict} = evaluateRow({matches: [buildMatch({}, 'unknown')]});

    expect(verdict?.status).toBe('check');
  });

  it('is Skip when FBA refuses the product', () => {
    const eligibility = {isEligible: false, reasons: []};

    const {verdict} = evaluateRow({matches: [{...buildMatch(), eligibility}]});

    expect(verdict?.status).toBe('skip');
  });

  it('judges the age of the figures as of the lookup', () => {
    const fetchedAt = '2020-01-02T10:00:00.000Z';
    const match = buildMatch({priceStatus: {fetchedAt, failure: null}});

    const {verdict} = evaluateRow({lookedUpAt: fetchedAt, matches: [match]});

    expect(verdict?.status).toBe('buy');
  });
});

it('counts every row in one category', () => {
  expect(countRows(ROWS)).toEqual({
    all: 4,
    buy: 1,
    check: 0,
    skip: 2,
    unmatched: 1,
    unreadable: 0,
  });
});

it.each([
  ['all', 'verdict', [3, 2, 4, 1]],
  ['all', 'profit', [4, 3, 2, 1]],
  ['all', 'roi', [3, 4, 2, 1]],
  ['all', 'sales', [2, 4, 3, 1]],
  ['skip', 'profit', [4, 2]],
] as const)('shows %s rows by %s', (filter, sortKey, expectedRowNumbers) => {
  const rows = applyResultView(ROWS, {filter, sortKey});

  expect(rows.map(({row}) => row.rowNumber)).toEqual(expectedRowNumbers);
});
