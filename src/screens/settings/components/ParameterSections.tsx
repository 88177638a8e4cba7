import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Icon} from '../../../components/ui/Icon';
import {Touchable} from '../../../components/ui/Touchable';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {formatMoney} from '../../../models/pricing/money';
import {updateParameters} from '../../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {selectParameters} from '../../../store/records.selectors';
import {size, spacing} from '../../../theme/layout';
import type {UserParameters} from '../../../types/api';
import {formatNumber} from '../../../utils/number';
import {
  amountSchema,
  defaultSupplierSchema,
  rankSchema,
  roiSchema,
  salesTaxSchema,
} from '../../../validations/parameters.validation';
import {SettingRow} from './SettingRow';
import {SettingsSection} from './SettingsSection';

export function ParameterSections() {
  const dispatch = useAppDispatch();
  const parameters = useAppSelector(selectParameters);
  const currency = useAppSelector(selectCurrency);
  const amountProps = {
    schema: amountSchema,
    formatValue: (amount: string) => formatMoney(amount, currency),
  };

  function bindParameter<Name extends keyof UserParameters>(name: Name) {
    return {
      value: parameters[name],
      onSave: (value: UserParameters[Name]) =>
        dispatch(updateParameters({[name]: value})),
    };
  }

  return (
    <>
      <SettingsSection title="Your costs">
        <SettingRow
          label="Inbound shipping per lb"
          {...amountProps}
          {...bindParameter('inboundShippingPerLb')}
        />
        <SettingRow
          label="Prep per unit"
          {...amountProps}
          {...bindParameter('prepCostPerUnit')}
        />
        <SettingRow
          label="Other costs per unit"
          {...amountProps}
          {...bindParameter('miscCostPerUnit')}
        />
        <SettingRow
          label="Sales tax you pay"
          schema={salesTaxSchema}
          formatValue={appendPercentSign}
          {...bindParameter('salesTaxPercent')}
        />
      </SettingsSection>
      <SettingsSection title="Your targets">
        <SettingRow
          label="Minimum profit"
          {...amountProps}
          {...bindParameter('minProfit')}
        />
        <SettingRow
          label="Minimum ROI"
          schema={roiSchema}
          formatValue={appendPercentSign}
          {...bindParameter('minRoiPercent')}
        />
        <SettingRow
          label="Maximum rank"
          keyboardType="number-pad"
          schema={rankSchema}
          formatValue={formatNumber}
          {...bindParameter('maxRank')}
        />
        <CategoryRanksLink
          categoryCount={Object.keys(parameters.maxRankByCategory).length}
        />
      </SettingsSection>
      <SettingsSection title="Purchases">
        <SettingRow
          label="Default supplier"
          keyboardType="default"
          placeholder="Last used"
          schema={defaultSupplierSchema}
          formatValue={supplier => supplier ?? ''}
          {...bindParameter('defaultSupplier')}
        />
      </SettingsSection>
    </>
  );
}

function appendPercentSign(percent: string): string {
  return `${percent}%`;
}

function CategoryRanksLink({categoryCount}: {categoryCount: number}) {
  const navigation = useRootNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('CategoryRanks')}
      style={styles.link}>
      <AppText style={styles.linkLabel}>Rank by category</AppText>
      <AppText variant="caption" color="textMuted">
        {categoryCount === 0 ? 'None set' : `${categoryCount} set`}
      </AppText>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  linkLabel: {flex: 1, fontWeight: '600'},
});
