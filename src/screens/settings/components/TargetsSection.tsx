import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {formatMoney} from '../../../models/pricing/money';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {selectParameters} from '../../../store/records.selectors';
import {formatNumber} from '../../../utils/number';
import {
  amountSchema,
  rankSchema,
  roiSchema,
} from '../../../validations/parameters.validation';
import {useParameterField} from '../useParameterField';
import {SettingLink} from './SettingLink';
import {SettingRow} from './SettingRow';
import {SettingsSection} from './SettingsSection';

export function TargetsSection() {
  const navigation = useRootNavigation();
  const getParameterProps = useParameterField();
  const currency = useAppSelector(selectCurrency);
  const {maxRankByCategory} = useAppSelector(selectParameters);
  const categoryCount = Object.keys(maxRankByCategory).length;

  return (
    <SettingsSection title="Your targets">
      <SettingRow
        label="Minimum profit"
        icon="cash-outline"
        tone="success"
        schema={amountSchema}
        formatValue={profit => formatMoney(profit, currency)}
        {...getParameterProps('minProfit')}
      />
      <SettingRow
        label="Minimum ROI"
        icon="trending-up"
        tone="success"
        schema={roiSchema}
        formatValue={percent => `${percent}%`}
        {...getParameterProps('minRoiPercent')}
      />
      <SettingRow
        label="Maximum rank"
        icon="podium-outline"
        tone="success"
        inputType="rank"
        schema={rankSchema}
        formatValue={formatNumber}
        {...getParameterProps('maxRank')}
      />
      <SettingLink
        label="Rank by category"
        icon="grid-outline"
        tone="success"
        valueText={categoryCount === 0 ? 'None set' : `${categoryCount} set`}
        onPress={() => navigation.navigate('CategoryRanks')}
      />
    </SettingsSection>
  );
}
