import {Notice} from '../../../components/ui/feedback/Notice';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {formatGtin, isStoreOrCouponCode} from '../../../models/barcode/barcode';

export function NoMatchNotice({gtin}: {gtin: string}) {
  const navigation = useRootNavigation();
  return (
    <Notice
      tone="warning"
      icon="help-circle"
      text={
        isStoreOrCouponCode(gtin)
          ? "That's a store label or a coupon. Scan the maker's barcode."
          : `No listing for ${formatGtin(gtin)}`
      }
      action={{
        label: 'Search by title',
        onPress: () => navigation.navigate('Tabs', {screen: 'Search'}),
      }}
    />
  );
}
