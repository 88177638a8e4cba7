import {buildVerdict} from '../../testing/verdictFactories';
import {
  filterByQuery,
  filterByVerdict,
  listHistoryEntries,
} from './historyEntries';

function buildResult(scan = {}, matches = []) {
  const defaults = {
    id: 'scan-1',
    gtins: [],
    tripId: null,
    createdAt: '2027-01-08T20:00:00Z',
  };
  return {scan: {...defaults, ...scan}, matches, verdict: null, isFinal: true};
}

it.each([
  ['UPC-E', '04252614', '00042100005264'],
  ['hyphenated ISBN', '1-9991-2340-9', '09781999123406'],
])('finds a scan by its %s', (_description, query, gtin) => {
  expect(filterByQuery([buildResult({gtins: [gtin]})], query)).toHaveLength(1);
});

it("finds a scan by its chosen listing's barcode", () => {
  const match = buildVerdict({detail: {upc: ['00050000463916']}});

  expect(
    filterByQuery([buildResult({}, [match])], '050000463916'),
  ).toHaveLength(1);
});

it.each([
  ['buy', 1],
  ['check', 0],
])(
  'counts an unlinked user\'s good numbers under "%s" %i times',
  (filter, expectedCount) => {
    const verdict = {status: 'check', reasons: [{code: 'unlinked'}]};

    expect(filterByVerdict([{verdict}], filter)).toHaveLength(expectedCount);
  },
);

it('groups scans by trip, and those without one by local day', () => {
  const results = [
    buildResult({id: 'scan-3', tripId: 'trip-1'}),
    buildResult({id: 'scan-2', createdAt: '2027-01-09T05:00:00Z'}),
    buildResult({id: 'scan-1', tripId: 'trip-1'}),
  ];

  const entries = listHistoryEntries(results, false);

  expect(entries.map(entry => entry.id)).toEqual([
    'trip-1',
    'scan-3',
    'scan-1',
    '2027-01-08',
    'scan-2',
  ]);
});

it('puts the best verdict first, and a scan with no verdict last', () => {
  const results = [
    buildResult({id: 'pending'}),
    {
      ...buildResult({id: 'skip'}),
      verdict: buildVerdict({inputs: {shelfPrice: '99'}}),
    },
    {...buildResult({id: 'buy'}), verdict: buildVerdict()},
  ];

  const [, ...rows] = listHistoryEntries(results, true);

  expect(rows.map(row => row.id)).toEqual(['buy', 'skip', 'pending']);
});
