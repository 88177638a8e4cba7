import {buildRestriction} from '../../testing/factories';
import {parseRestriction, toRemoteData} from './listingData';

const FETCHED_AT = '2027-01-02T10:00:00.000Z';

describe('toRemoteData', () => {
  it.each([
    ['known', {fetchedAt: FETCHED_AT, failure: null}],
    ['failed', {fetchedAt: null, failure: 'timeout'}],
    ['notRequested', {fetchedAt: null, failure: null}],
  ] as const)(
    'reads a null value as %s for %j',
    (expectedStatus, fetchStatus) => {
      expect(toRemoteData(null, fetchStatus).status).toBe(expectedStatus);
    },
  );
});

describe('parseRestriction', () => {
  it.each([
    [null, 'notRequested'],
    ['timeout', 'failed'],
  ] as const)(
    'reads "unknown" with the failure %s as %s',
    (failure, expectedStatus) => {
      const restriction = buildRestriction({status: 'unknown', failure});

      expect(parseRestriction(restriction)).toEqual({status: expectedStatus});
    },
  );

  it('keeps the last known answer of a failed check', () => {
    const restriction = buildRestriction({
      checkedAt: FETCHED_AT,
      failure: 'timeout',
    });

    expect(parseRestriction(restriction)).toMatchObject({
      status: 'known',
      fetchedAt: FETCHED_AT,
      refreshStatus: 'failed',
    });
  });
});
