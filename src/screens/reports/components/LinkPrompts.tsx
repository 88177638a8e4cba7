import {SellerLinkLauncher} from '../../../components/sellerLink/SellerLinkLauncher';
import {type Feature, FeatureList} from '../../../components/ui/FeatureList';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {Notice} from '../../../components/ui/feedback/Notice';

const FEATURES: Feature[] = [
  {
    icon: 'trending-up',
    tone: 'success',
    title: 'Your real profit',
    subtitle: 'Each sale, less fees and what you paid',
  },
  {
    icon: 'repeat',
    tone: 'accent',
    title: 'What to buy again',
    subtitle: 'Good sellers that are running out',
  },
  {
    icon: 'cube-outline',
    tone: 'warning',
    title: 'Your stock, in the aisle',
    subtitle: 'See what you hold when you scan',
  },
];

export function LinkPrompt() {
  return (
    <SellerLinkLauncher>
      {onPress => (
        <>
          <EmptyState
            icon="stats-chart-outline"
            title="See what you really made"
            text="Link your seller account to bring in your sales and stock."
            action={{label: 'Link Amazon', onPress}}
          />
          <FeatureList features={FEATURES} />
        </>
      )}
    </SellerLinkLauncher>
  );
}

export function RelinkPrompt() {
  return (
    <SellerLinkLauncher>
      {onPress => (
        <EmptyState
          icon="link-outline"
          tone="warning"
          title="Relink to see your sales"
          text="Amazon needs your permission again before it shares your sales and stock. Your lists stay as they are."
          action={{label: 'Relink Amazon', onPress}}
        />
      )}
    </SellerLinkLauncher>
  );
}

export function RelinkNotice() {
  return (
    <SellerLinkLauncher>
      {onPress => (
        <Notice
          tone="warning"
          icon="link-outline"
          text="Amazon stopped sharing your sales, so these figures are out of date."
          action={{label: 'Relink', onPress}}
        />
      )}
    </SellerLinkLauncher>
  );
}
