import {SellerLinkLauncher} from '../../../components/sellerLink/SellerLinkLauncher';
import {Notice} from '../../../components/ui/feedback/Notice';
import {useAppSelector} from '../../../store/hooks';
import {selectSellerLink} from '../../../store/profile.slice';

const NOTICES = {
  unlinked: {
    text: 'Price sheets need your Amazon seller account.',
    actionLabel: 'Link account',
  },
  expired: {
    text: 'Your Amazon link has expired. Price sheets need it.',
    actionLabel: 'Relink',
  },
};

export function LinkRequiredNotice() {
  const {status} = useAppSelector(selectSellerLink);
  return (
    <SellerLinkLauncher>
      {onPress =>
        status !== 'linked' && (
          <Notice
            tone="warning"
            icon="link-outline"
            text={NOTICES[status].text}
            action={{label: NOTICES[status].actionLabel, onPress}}
          />
        )
      }
    </SellerLinkLauncher>
  );
}
