import {useAppSelector} from '../../store/hooks';
import {selectCurrency} from '../../store/profile.slice';
import {selectOwnedProduct} from '../../store/sales/sales.selectors';
import {AppText} from '../ui/AppText';
import {describeOwnedProduct} from './ownedProductText';

/** Says what the user bought, holds and sold of `asin`. Renders nothing if they never had it. */
export function OwnershipCaption({asin}: {asin: string}) {
  const currency = useAppSelector(selectCurrency);
  const product = useAppSelector(state => selectOwnedProduct(state, asin));
  if (product === null) {
    return null;
  }
  return (
    <AppText variant="footnoteStrong" color="accent">
      {describeOwnedProduct(product, currency)}
    </AppText>
  );
}
