import dayjs from 'dayjs';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {MissingProfitNotice} from '../../../components/MissingProfitNotice';
import {Row} from '../../../components/Row';
import {useIsTextLong} from '../../../hooks/useIsTextLong';
import {formatMoney} from '../../../models/money';
import {calculateTotals} from '../../../models/totals';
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
  const month = dayjs().format('YYYY-MM');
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
          label={`Spent in ${dayjs().format('MMM')}`}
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
