import dayjs from 'dayjs';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {MissingProfitNotice} from '../../../components/purchase/MissingProfitNotice';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import type {IconName} from '../../../components/ui/Icon';
import {IconTile} from '../../../components/ui/IconTile';
import {Row} from '../../../components/ui/Row';
import {useIsTextLong} from '../../../hooks/useIsTextLong';
import {useToday} from '../../../hooks/useToday';
import {calculateTotals} from '../../../models/buyLists/totals';
import {formatMoney} from '../../../models/pricing/money';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {selectItemsInCurrency} from '../../../store/records.selectors';
import type {Tone} from '../../../theme/colors';
import {radius, spacing} from '../../../theme/layout';

const MAX_FULL_SIZE_LENGTH = 9;

/** This month's purchases in the currency of the user's marketplace. */
export function MonthSummary() {
  const currency = useAppSelector(selectCurrency);
  const items = useAppSelector(state => selectItemsInCurrency(state, currency));
  const today = useToday();
  const month = dayjs(today).format('YYYY-MM');
  const totals = useMemo(
    () =>
      calculateTotals(
        items.filter(item => item.purchaseDate.startsWith(month)),
      ),
    [items, month],
  );

  return (
    <>
      <Row gap={spacing.gap} align="stretch">
        <TotalCard
          icon="wallet-outline"
          tone="accent"
          label={`Spent in ${dayjs(today).format('MMM')}`}
          value={formatMoney(totals.cost, currency)}
        />
        <TotalCard
          icon="trending-up"
          tone="success"
          label="Proj. profit"
          value={formatMoney(totals.profit, currency)}
        />
      </Row>
      <MissingProfitNotice itemCount={totals.missingProfitCount} />
    </>
  );
}

interface TotalCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
}

function TotalCard({icon, tone, label, value}: TotalCardProps) {
  const isLong = useIsTextLong(value, MAX_FULL_SIZE_LENGTH);
  return (
    <Card accessible style={styles.card}>
      <Row>
        <IconTile icon={icon} tone={tone} size={32} />
        <AppText variant="label" color="textMuted" style={styles.label}>
          {label}
        </AppText>
      </Row>
      <AppText variant={isLong ? 'value' : 'headline'}>{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.small,
    borderRadius: radius.largeCard,
  },
  label: {flex: 1},
});
