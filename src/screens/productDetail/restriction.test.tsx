import {screen} from '@testing-library/react-native';

import {setAppState} from '../../testing/deviceEvents';
import {
  buildAccount,
  buildRestriction,
  UNLINKED_SELLER,
} from '../../testing/factories';
import {
  fillField,
  getField,
  pressControl,
  type RenderedApp,
  typeText,
} from '../../testing/renderApp';
import {
  authorizeSellerLink,
  renderProductDetail,
} from '../../testing/userFlows';
import {type Restriction} from '../../types/api';

const RESTRICTION_ROUTE = 'GET /products/*/restriction';
const APPROVAL_URL = 'https://sellercentral.test/approval';

function renderRestriction(fields: Partial<Restriction>) {
  return renderProductDetail({
    restriction: buildRestriction({approvalUrl: APPROVAL_URL, ...fields}),
  });
}

it.each([
  ['allowed', 'Allowed'],
  ['restricted', 'Restricted'],
  ['approval_available', 'Approval available'],
] as const)('shows the status %s as "%s"', async (status, expectedBadge) => {
  await renderRestriction({status});

  expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
});

it.each([
  ['restricted', '#BE123C'],
  ['approval_available', '#B45309'],
] as const)(
  "shows Amazon's reason for %s in %s above a green card",
  async (status, expectedColor) => {
    await renderRestriction({status, reasonText: 'This brand is gated.'});

    await typeText('Buy cost', '10');

    const [topmostText] = screen.getAllByText(
      /This brand is gated|Meets your targets/,
    );
    expect(topmostText).toHaveTextContent('This brand is gated.');
    expect(topmostText).toHaveStyle({color: expectedColor});
  },
);

describe('"Check approval"', () => {
  it.each(['allowed', 'restricted', 'unknown'] as const)(
    'is disabled for %s',
    async status => {
      await renderRestriction({status});

      expect(screen.getByLabelText('Check approval')).toBeDisabled();
    },
  );

  it("opens Amazon's approval page", async () => {
    const {platform} = await renderRestriction({status: 'approval_available'});

    await pressControl('Check approval');

    expect(platform.openUrl).toHaveBeenCalledWith(
      'https://sellercentral.test/approval',
    );
  });

  it('does not open a page that is not https', async () => {
    const {platform} = await renderRestriction({
      status: 'approval_available',
      approvalUrl: 'http://sellercentral.test/approval',
    });

    await pressControl('Check approval');

    expect(platform.openUrl).not.toHaveBeenCalled();
  });

  it("checks again, past the server's cache, when the user returns", async () => {
    const {server} = await renderRestriction({status: 'approval_available'});
    server.setHandler(RESTRICTION_ROUTE, ({params}) =>
      params.refresh
        ? buildRestriction({status: 'allowed'})
        : server.data.restriction,
    );
    await pressControl('Check approval');
    await setAppState('background');

    await setAppState('active');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });
});

describe('an unlinked account', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderProductDetail({
      account: buildAccount({sellerLink: UNLINKED_SELLER}),
    });
  });

  it('shows "Unknown – link account"', () => {
    expect(screen.getByText('Unknown – link account')).toBeOnTheScreen();
  });

  it('returns to the product with its answer after linking from the badge', async () => {
    await pressControl('Unknown – link account');

    await authorizeSellerLink(app);

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  it('keeps the typed cost while linking', async () => {
    await fillField('Buy cost', '10');
    await pressControl('Unknown – link account');

    await authorizeSellerLink(app);

    expect(getField('Buy cost')).toHaveDisplayValue('$10.00');
  });
});

describe('a link that the check finds expired', () => {
  const expiredRestriction = {
    status: 'unknown',
    sellerLinkStatus: 'expired',
  } as const;

  it('prompts a relink beside working figures', async () => {
    await renderRestriction(expiredRestriction);

    expect(screen.getByText('Link expired – relink')).toBeOnTheScreen();
    expect(screen.getByText('$13.07')).toBeOnTheScreen();
  });

  it('has its answer after the relink', async () => {
    const app = await renderRestriction(expiredRestriction);
    app.server.data.restriction = buildRestriction({status: 'allowed'});
    await pressControl('Link expired – relink');

    await authorizeSellerLink(app);

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });
});
