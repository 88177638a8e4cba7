import * as Sentry from '@sentry/react-native';
import {AxiosError} from 'axios';

import {startCrashReporter} from './crashReporter';

const DSN = 'https://public@localhost/1';
const BARCODE = '036000291452';
const COST = '$13.07';
const TOKEN = 'pXqTzWvLmNbRcYdKsHgFjAeUoIwQxZtVnMlBrCyDkSh';

// Without its native module, the real SDK sends its reports through fetch.
const fetchMock = jest
  .spyOn(globalThis, 'fetch')
  .mockImplementation(async () => new Response());

async function getSentReports() {
  await jest.advanceTimersByTimeAsync(1000);
  return fetchMock.mock.calls.map(([, request]) => String(request?.body));
}

describe('startCrashReporter', () => {
  beforeAll(() => {
    Object.assign(globalThis, {
      // In development the SDK asks Metro to symbolicate each report.
      __DEV__: false,
      // On any other engine the SDK replaces Promise, which hangs Jest.
      HermesInternal: {
        hasPromise: () => true,
        enablePromiseRejectionTracker: jest.fn(),
      },
    });
  });

  afterEach(() => {
    Sentry.getIsolationScope().clearBreadcrumbs();
    Sentry.getCurrentScope().setClient(undefined);
  });

  it('does not start Sentry without a DSN', () => {
    startCrashReporter(undefined).reportError(new Error('Render failed'));

    expect(Sentry.getClient()).toBeUndefined();
  });

  it('reports an error with its message', async () => {
    startCrashReporter(DSN).reportError(new Error('Render failed'));

    const [report] = await getSentReports();

    expect(report).toContain('"value":"Render failed"');
  });

  it('attaches visited route names', async () => {
    const reporter = startCrashReporter(DSN);

    reporter.recordNavigation('ProductDetail');
    reporter.reportError(new Error('Render failed'));

    const [report] = await getSentReports();
    expect(report).toContain('"message":"ProductDetail"');
  });

  describe.each([
    ['barcode', BARCODE],
    ['cost', COST],
    ['token', TOKEN],
  ])('omits a %s', (_name, value) => {
    it("from an error's message", async () => {
      startCrashReporter(DSN).reportError(new Error(`Cannot parse ${value}`));

      const [report] = await getSentReports();

      expect(report).not.toContain(value);
    });

    it("from a thrown object's fields", async () => {
      startCrashReporter(DSN).reportError({input: value});

      const [report] = await getSentReports();

      expect(report).not.toContain(value);
    });

    it('from a breadcrumb that bypassed beforeBreadcrumb', async () => {
      const reporter = startCrashReporter(DSN);
      Sentry.getIsolationScope().addBreadcrumb({
        category: 'http',
        message: value,
      });

      reporter.reportError(new Error('Render failed'));

      const [report] = await getSentReports();
      expect(report).not.toContain(value);
    });
  });

  it('records no other breadcrumb, which a native crash would include', () => {
    startCrashReporter(DSN);

    Sentry.addBreadcrumb({category: 'console', message: BARCODE});

    expect(Sentry.getIsolationScope().getLastBreadcrumb()).toBeUndefined();
  });

  it('turns off native request breadcrumbs', () => {
    startCrashReporter(DSN);

    expect(Sentry.getClient()?.getOptions()).toMatchObject({
      enableNetworkBreadcrumbs: false,
    });
  });

  it('does not report an axios error', async () => {
    startCrashReporter(DSN).reportError(new AxiosError('Network Error'));

    await expect(getSentReports()).resolves.toEqual([]);
  });
});
