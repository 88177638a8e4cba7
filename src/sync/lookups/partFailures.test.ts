import {selectSellerLink} from '../../store/profile.slice';
import {saveSellerLink} from '../../store/profile.thunks';
import {
  buildProductDetail,
  buildRestriction,
  buildSellerLink,
} from '../../testing/factories';
import {getLatestResult, startScanSession} from '../../testing/scanSession';

const DAY_MS = 24 * 3_600_000;
const TIMED_OUT = {fetchedAt: null, failure: 'timeout'};
const NOT_REQUESTED = {fetchedAt: null, failure: null};

/** Makes the server answer with `changes`, and returns the function that ends the failure. */
function failServer(server, changes, route?: string) {
  Object.assign(server.data, changes);
  const restoreRoute = route && server.failRoute(route);
  return () => {
    Object.assign(server.data, {
      products: [buildProductDetail()],
      restriction: buildRestriction(),
    });
    restoreRoute?.();
  };
}

const FAILURES = {
  price: server =>
    failServer(server, {
      products: [
        buildProductDetail({
          price: null,
          priceStatus: TIMED_OUT,
          feeEstimate: null,
          feeStatus: NOT_REQUESTED,
        }),
      ],
    }),
  fees: server =>
    failServer(
      server,
      {
        products: [
          buildProductDetail({feeEstimate: null, feeStatus: TIMED_OUT}),
        ],
      },
      'GET /products/*/fees',
    ),
  offers: server =>
    failServer(server, {
      products: [
        buildProductDetail({offerSummary: null, offersStatus: TIMED_OUT}),
      ],
    }),
  restriction: server =>
    failServer(
      server,
      {restriction: buildRestriction({status: 'unknown', failure: 'timeout'})},
      'GET /products/*/restriction',
    ),
  eligibility: server => failServer(server, {}, 'GET /products/*/eligibility'),
};

describe.each(Object.entries(FAILURES))(
  'when the %s request fails',
  (_partName, startFailure) => {
    it('makes a good product Check', async () => {
      const {store, server, scanAndSettle} = await startScanSession();
      startFailure(server);

      await scanAndSettle();

      expect(getLatestResult(store)).toMatchObject({
        isFinal: true,
        verdict: {status: 'check'},
      });
    });

    it('makes it Buy on a rescan after recovery', async () => {
      const {store, server, scanAndSettle} = await startScanSession();
      const endFailure = startFailure(server);
      await scanAndSettle();
      endFailure();

      await scanAndSettle();

      expect(getLatestResult(store).verdict.status).toBe('buy');
    });
  },
);

it('keeps the known price when its refresh fails', async () => {
  const {store, server, scanAndSettle} = await startScanSession();
  await scanAndSettle();
  jest.advanceTimersByTime(DAY_MS);
  FAILURES.price(server);

  await scanAndSettle();

  expect(getLatestResult(store).matches[0].listing.price).toMatchObject({
    value: {amount: '25.00'},
    refreshStatus: 'failed',
  });
});

it('does not count a 30-day-old "allowed" as current when the check fails', async () => {
  const {store, server, scanAndSettle} = await startScanSession();
  await scanAndSettle();
  jest.advanceTimersByTime(30 * DAY_MS);
  server.data.products = [buildProductDetail()];
  FAILURES.restriction(server);

  await scanAndSettle();

  expect(getLatestResult(store).verdict.status).toBe('check');
});

it('sees on a rescan that approval was granted', async () => {
  const {store, server, scanAndSettle} = await startScanSession({
    restriction: buildRestriction({status: 'approval_available'}),
  });
  await scanAndSettle();
  server.data.restriction = buildRestriction();

  await scanAndSettle();

  expect(getLatestResult(store).verdict.status).toBe('buy');
});

it('sees on a later rescan that FBA accepts a product that it refused', async () => {
  const {store, server, scanAndSettle} = await startScanSession();
  const eligibility = {isEligible: false, reasons: []};
  server.setHandler('GET /products/*/eligibility', () => ({...eligibility}));
  await scanAndSettle();
  jest.advanceTimersByTime(DAY_MS / 2);
  eligibility.isEligible = true;

  await scanAndSettle();

  expect(getLatestResult(store).verdict.status).toBe('buy');
});

it('replaces the last known restriction on a rescan after a relink', async () => {
  const {store, server, scanAndSettle} = await startScanSession({
    restriction: buildRestriction({sellerLinkStatus: 'expired'}),
  });
  await scanAndSettle();
  server.data.restriction = buildRestriction({status: 'restricted'});
  await store.dispatch(saveSellerLink(buildSellerLink()));

  await scanAndSettle();

  expect(getLatestResult(store).verdict.status).toBe('skip');
});

it('marks the link as expired when a lookup finds it so', async () => {
  const {store, scanAndSettle} = await startScanSession({
    restriction: buildRestriction({
      status: 'unknown',
      sellerLinkStatus: 'expired',
    }),
  });

  await scanAndSettle();

  expect(selectSellerLink(store.getState()).status).toBe('expired');
});

describe('a known restriction', () => {
  async function scanRestrictedProduct() {
    const session = await startScanSession({
      restriction: buildRestriction({status: 'restricted'}),
    });
    await session.scanAndSettle();
    return session;
  }

  it('still applies after the link has expired', async () => {
    const {store, server, scanAndSettle} = await scanRestrictedProduct();
    server.data.restriction = buildRestriction({
      status: 'unknown',
      sellerLinkStatus: 'expired',
    });

    await scanAndSettle();

    expect(getLatestResult(store).verdict.status).toBe('skip');
  });

  it('does not apply to another seller', async () => {
    const {store} = await scanRestrictedProduct();

    await store.dispatch(saveSellerLink(buildSellerLink({sellerId: 'OTHER'})));

    expect(getLatestResult(store).matches[0].listing.restriction).toEqual({
      status: 'notRequested',
    });
  });
});
