import {screen} from '@testing-library/react-native';

import {setAppState} from '../../testing/deviceEvents';
import {
  buildAccount,
  buildRestriction,
  UNLINKED_SELLER,
} from '../../testing/factories';
import {
  enterBarcode,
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

describe('a restricted product', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderRestriction({
      status: 'restricted',
      reasonText: 'This brand is gated.',
    });
  });

  async function scanAgain(fields: Partial<Restriction>) {
    await pressControl('Scan next');
    app.server.data.restriction = buildRestriction(fields);
    await enterBarcode();
  }

  it("is Skip, with Amazon's reason, even above a green card", async () => {
    await typeText('Buy cost', '10');

    expect(screen.getByTestId('verdict')).toHaveTextContent('Skip');
    expect(screen.getByText('This brand is gated.')).toBeOnTheScreen();
    expect(screen.getByText('Meets your targets')).toBeOnTheScreen();
  });

  it('stays restricted when the link expires', async () => {
    await scanAgain({status: 'unknown', sellerLinkStatus: 'expired'});

    expect(screen.getByTestId('verdict')).toHaveTextContent('Skip');
    expect(screen.getByText('Restricted')).toBeOnTheScreen();
  });

  it('is Buy on a rescan after approval', async () => {
    await scanAgain({status: 'allowed'});

    expect(screen.getByTestId('verdict')).toHaveTextContent('Buy');
  });
});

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

  it('checks again when the user returns', async () => {
    const {server} = await renderRestriction({status: 'approval_available'});
    server.data.restriction = buildRestriction({status: 'allowed'});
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
    expect(getField('Sell price')).toHaveDisplayValue('$25.00');
  });

  it('has its answer after the relink', async () => {
    const app = await renderRestriction(expiredRestriction);
    app.server.data.restriction = buildRestriction({status: 'allowed'});
    await pressControl('Link expired – relink');

    await authorizeSellerLink(app);

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });
});
