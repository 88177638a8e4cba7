import Big from 'big.js';
import {range} from 'es-toolkit';
import {StyleSheet} from 'react-native';

import {getProfitTone} from '../../../components/purchase/profitTone';
import {AppText} from '../../../components/ui/AppText';
import {Placeholder} from '../../../components/ui/feedback/Placeholder';
import {CardRow, GroupedCard} from '../../../components/ui/GroupedCard';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {formatMoney} from '../../../models/pricing/money';
import {spacing} from '../../../theme/layout';
import {typography} from '../../../theme/typography';
import type {Currency, SalesSummary} from '../../../types/api';

const PLACEHOLDER_ROW_COUNT = 5;

interface StatementLine {
  label: string;
  amount: Big;
}

/** The amounts that add up to the period's profit. */
export function ProfitStatement({summary}: {summary: SalesSummary}) {
  const {costedSales, currency} = summary;
  const lines = [
    {label: 'Sales, less refunds', amount: new Big(costedSales.revenue)},
    {label: "Amazon's fees", amount: new Big(costedSales.fees).neg()},
    {label: 'What you paid', amount: new Big(costedSales.buyCost).neg()},
    {
      label: 'Shipping, prep and other',
      amount: new Big(costedSales.ownCosts).neg(),
    },
    ...(summary.uncostedUnitCount === 0 ? listAccountLines(summary) : []),
  ];
  return (
    <GroupedCard>
      {lines.map(line => (
        <StatementRow key={line.label} {...line} currency={currency} />
      ))}
      <StatementRow
        label="Profit"
        amount={new Big(summary.profit)}
        currency={currency}
        isTotal
      />
    </GroupedCard>
  );
}

/** The amounts of the period that its profit leaves out. */
export function ExcludedAmounts({summary}: {summary: SalesSummary}) {
  const accountLines =
    summary.uncostedUnitCount > 0 ? listAccountLines(summary) : [];
  const lines = omitZeroLines([
    ...accountLines,
    {
      label: 'Orders from other channels',
      amount: new Big(summary.multiChannel),
    },
    {label: 'Other Amazon activity', amount: new Big(summary.other)},
  ]);
  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Not in this profit" />
      <GroupedCard>
        {lines.map(line => (
          <StatementRow
            key={line.label}
            {...line}
            currency={summary.currency}
          />
        ))}
      </GroupedCard>
      {accountLines.length > 0 && (
        <AppText variant="footnote" color="textMuted" style={styles.note}>
          Charges and reimbursements belong to all of your sales, so they count
          once every sale has a cost.
        </AppText>
      )}
    </>
  );
}

export function StatementPlaceholder() {
  const {lineHeight} = typography.body;
  return (
    <GroupedCard accessible role="progressbar" aria-label="Loading">
      {range(PLACEHOLDER_ROW_COUNT).map(index => (
        <CardRow key={index} style={styles.row}>
          <Placeholder width="45%" height={lineHeight} />
          <Placeholder width="22%" height={lineHeight} />
        </CardRow>
      ))}
    </GroupedCard>
  );
}

function listAccountLines({
  accountCharges,
  reimbursements,
}: SalesSummary): StatementLine[] {
  return omitZeroLines([
    {label: 'Storage and account charges', amount: new Big(accountCharges)},
    {label: 'Reimbursements, less cost', amount: new Big(reimbursements)},
  ]);
}

function omitZeroLines(lines: StatementLine[]): StatementLine[] {
  return lines.filter(({amount}) => !amount.eq(0));
}

interface StatementRowProps extends StatementLine {
  currency: Currency;
  isTotal?: boolean;
}

function StatementRow({label, amount, currency, isTotal}: StatementRowProps) {
  return (
    <CardRow accessible style={styles.row}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'textMuted'}
        style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={isTotal ? getProfitTone(amount) : 'text'}>
        {formatMoney(amount, currency)}
      </AppText>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.gap,
    paddingVertical: 9,
  },
  label: {flexShrink: 1},
  note: {paddingHorizontal: spacing.tiny},
});
