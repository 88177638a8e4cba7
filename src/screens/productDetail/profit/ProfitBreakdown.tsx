import Big from 'big.js';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ScrollTarget} from '../../../components/forms/FormScrollView';
import {AppText} from '../../../components/ui/AppText';
import {Divider} from '../../../components/ui/Divider';
import {Icon} from '../../../components/ui/Icon';
import {LabeledFigure} from '../../../components/ui/LabeledFigure';
import {Row} from '../../../components/ui/Row';
import {Touchable} from '../../../components/ui/Touchable';
import {getFeeLabel} from '../../../models/pricing/fees';
import {formatMoney} from '../../../models/pricing/money';
import {sumUnitCosts} from '../../../models/pricing/unitCosts';
import {size, spacing} from '../../../theme/layout';
import {getUnitName, isMaxPriceFeatured} from './profitText';
import type {ProfitCalculator} from './useProfitForm';

interface Deduction {
  label: string;
  amount: Big | string | null;
}

/** The card's last line, which opens into every amount behind the profit. */
export function ProfitBreakdown({calculator}: {calculator: ProfitCalculator}) {
  const {evaluation, feeState, product} = calculator;
  const {unitCosts, maxShelfPrice} = evaluation;
  const [isExpanded, setIsExpanded] = useState(false);
  const approximationSign = feeState.fees?.isExact === false ? '≈' : '';
  const formatAmount = (amount: Big | null) =>
    formatMoney(amount, product.currency);

  return (
    <>
      <Touchable
        accessibilityHint="Shows the fee breakdown"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}>
        <View style={styles.maxPrice}>
          {maxShelfPrice && !isMaxPriceFeatured(calculator) && (
            <LabeledFigure
              label="Pay up to"
              value={formatAmount(maxShelfPrice)}
            />
          )}
        </View>
        <Row gap={spacing.tiny}>
          <LabeledFigure
            label="Fees"
            value={`${approximationSign}${formatAmount(feeState.fees?.total ?? null)}`}
          />
          <LabeledFigure
            label="· Your costs"
            value={formatAmount(unitCosts && sumUnitCosts(unitCosts, 'amazon'))}
          />
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={15} />
        </Row>
      </Touchable>
      {isExpanded && (
        <ScrollTarget>
          <View style={styles.lines}>
            <Divider />
            <AmountLine
              label="Sell price"
              value={formatAmount(calculator.figures.sellPrice)}
            />
            {listDeductions(calculator).map(({label, amount}) => (
              <AmountLine
                key={label}
                label={label}
                value={formatAmount(
                  amount === null ? null : new Big(amount).neg(),
                )}
              />
            ))}
            <Divider />
            <AmountLine
              label={`Profit per ${getUnitName(calculator)}`}
              value={formatAmount(evaluation.profit?.profitPerUnit ?? null)}
              isTotal
            />
          </View>
        </ScrollTarget>
      )}
    </>
  );
}

function listDeductions({
  evaluation,
  feeState,
  figures,
}: ProfitCalculator): Deduction[] {
  const {unitCosts, buyCost} = evaluation;
  const feeLines = feeState.fees?.lines.map(({type, amount}) => ({
    label: getFeeLabel(type),
    amount,
  })) ?? [{label: 'Amazon fees', amount: null}];
  const weight = figures.weightLb ? ` (${figures.weightLb.round(2)} lb)` : '';

  return [
    ...feeLines,
    {
      label: `Inbound shipping${weight}`,
      amount: unitCosts?.inboundShipping ?? null,
    },
    {label: 'Prep', amount: unitCosts?.prep ?? null},
    {label: 'Other costs', amount: unitCosts?.misc ?? null},
    {label: 'Buy cost', amount: buyCost},
  ];
}

interface AmountLineProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

function AmountLine({label, value, isTotal}: AmountLineProps) {
  return (
    <Row accessible style={styles.line}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'caption'}
        color={isTotal ? 'text' : 'textMuted'}>
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'captionStrong'}
        style={styles.amount}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A full touch target that takes the height of one line of text.
  toggle: {
    minHeight: size.touchTarget,
    paddingVertical: 10,
    marginTop: -spacing.small,
    marginBottom: -10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    rowGap: 2,
  },
  maxPrice: {flexGrow: 1},
  lines: {gap: spacing.small, paddingBottom: 2},
  line: {justifyContent: 'space-between'},
  amount: {fontVariant: ['tabular-nums']},
});
