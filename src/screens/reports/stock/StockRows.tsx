import {View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {TrailingFigure} from '../../../components/ui/SummaryRow';
import {formatMoney, formatSignedMoney} from '../../../models/pricing/money';
import type {
  RestockCandidate,
  StaleProduct,
} from '../../../models/sales/stockReport';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {formatCount, formatNumber} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {ReportProductRow} from '../components/ReportProductRow';

export function RestockRow({candidate}: {candidate: RestockCandidate}) {
  const {sales, lastPurchase, profitPerUnit, daysOfSupply} = candidate;
  const currency = useAppSelector(selectCurrency);
  const dayCount = Math.max(Math.floor(daysOfSupply), 1);
  return (
    <ReportProductRow
      {...getProductProps(candidate)}
      subtitle={joinDetails([
        daysOfSupply === 0
          ? 'Sold out'
          : `${formatCount(dayCount, 'day')} left`,
        lastPurchase?.supplier,
      ])}>
      <View>
        <TrailingFigure
          value={formatSignedMoney(profitPerUnit, currency)}
          color="success"
          caption={`${formatNumber(sales.recentSoldCount)} a month`}
        />
        {lastPurchase && (
          <AppText variant="footnote" color="textMuted" align="right">
            paid {formatMoney(lastPurchase.buyCost, currency)}
          </AppText>
        )}
      </View>
    </ReportProductRow>
  );
}

export function StaleRow({product}: {product: StaleProduct}) {
  const {sales, daysWithoutSale} = product;
  const currency = useAppSelector(selectCurrency);
  const isCostKnown =
    sales.uncostedStockCount < sales.inStockCount + sales.inboundCount;
  return (
    <ReportProductRow
      {...getProductProps(product)}
      subtitle={joinDetails([
        `${formatNumber(sales.inStockCount)} left`,
        daysWithoutSale === null
          ? 'no sale yet'
          : `no sale in ${formatCount(daysWithoutSale, 'day')}`,
      ])}>
      {isCostKnown ? (
        <TrailingFigure
          value={formatMoney(sales.stockCost, currency)}
          color="warning"
          caption="tied up"
        />
      ) : (
        <TrailingFigure value="—" caption="no cost" />
      )}
    </ReportProductRow>
  );
}

function getProductProps({
  sales,
  lastPurchase,
}: RestockCandidate | StaleProduct) {
  return {
    asin: sales.asin,
    title: lastPurchase?.title ?? sales.title ?? sales.asin,
    imageUrl: lastPurchase?.imageUrl ?? null,
  };
}
