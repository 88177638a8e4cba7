import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';

import {usePendingPurchases} from '../../../components/purchase/usePendingPurchases';
import {AppText} from '../../../components/ui/AppText';
import {GradientView} from '../../../components/ui/GradientView';
import {Icon, type IconName} from '../../../components/ui/Icon';
import {Touchable} from '../../../components/ui/Touchable';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useCurrentTrip} from '../../../hooks/useTrip';
import {calculateTotalCost} from '../../../models/buyLists/purchaseCost';
import {formatMoney} from '../../../models/pricing/money';
import {isWorthBuying} from '../../../models/verdict/verdict';
import {useAppSelector} from '../../../store/hooks';
import {selectScanResultsByIds} from '../../../store/products/verdicts.selectors';
import {selectPreferences} from '../../../store/profile.slice';
import {selectListItems} from '../../../store/records.selectors';
import type {GradientName} from '../../../theme/gradients';
import {size, spacing} from '../../../theme/layout';
import type {BuyList} from '../../../types/api';
import {formatCount, formatNumber} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {useDefaultList} from '../useDefaultList';

interface BottomBarsProps {
  /** The scans whose Buy verdict the card did not show, newest first. */
  missedBuyIds: string[];
  onShowCard: (scanId: string) => void;
}

/** The bars above the tab bar: a missed Buy, and the running total of the default list. */
export function BottomBars(props: BottomBarsProps) {
  const list = useDefaultList();
  const {isContinuousScanEnabled} = useAppSelector(selectPreferences);
  const isSourcing = useCurrentTrip() !== null || isContinuousScanEnabled;
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <>
      <MissedBuyBar {...props} />
      {list && isSourcing && !isKeyboardVisible && <ListTotalBar list={list} />}
    </>
  );
}

function MissedBuyBar({missedBuyIds, onShowCard}: BottomBarsProps) {
  const results = useAppSelector(
    state => selectScanResultsByIds(state, missedBuyIds),
    shallowEqual,
  ).filter(({verdict}) => verdict && isWorthBuying(verdict));
  const [newestResult] = results;

  if (!newestResult?.verdict) {
    return null;
  }
  return (
    <Bar
      gradient="success"
      icon="checkmark-circle"
      title={`Worth buying: ${newestResult.verdict.listing.product.title}`}
      detail={
        results.length > 1
          ? `+${formatNumber(results.length - 1)} more`
          : 'Show'
      }
      onPress={() => onShowCard(newestResult.scan.id)}
    />
  );
}

function ListTotalBar({list}: {list: BuyList}) {
  const navigation = useRootNavigation();
  const items = useAppSelector(
    state => selectListItems(state, list.id),
    shallowEqual,
  );
  const purchases = [...items, ...usePendingPurchases(list.id)];
  return (
    <Bar
      gradient="brand"
      icon="bag-handle"
      title={list.name}
      detail={joinDetails([
        formatCount(purchases.length, 'item'),
        formatMoney(calculateTotalCost(purchases), list.currency),
      ])}
      onPress={() => navigation.navigate('ListDetail', {listId: list.id})}
    />
  );
}

interface BarProps {
  gradient: GradientName;
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

function Bar({gradient, icon, title, detail, onPress}: BarProps) {
  return (
    <Touchable onPress={onPress}>
      <GradientView gradient={gradient} style={styles.bar}>
        <Icon name={icon} size={18} color="text" />
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="bodyStrong">{detail}</AppText>
        <Icon name="chevron-forward" size={18} color="text" />
      </GradientView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
  },
  title: {flex: 1},
});
