import {useQuery} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useState} from 'react';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {useBottomSheetControls} from '../../../components/bottomSheet/BottomSheetModal';
import {ExportButtons} from '../../../components/export/ExportButtons';
import {buildSalesFile} from '../../../components/export/salesExport';
import {ChipGroup} from '../../../components/forms/ChipGroup';
import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {SummaryRow} from '../../../components/ui/SummaryRow';
import {useSession} from '../../../context/session.context';
import {useToday} from '../../../hooks/useToday';
import {getDateRange, listYears} from '../../../models/sales/periods';
import type {SalesResults} from '../../../models/sales/salesOverview';
import {getEntriesQuery} from '../../../services/sales.service';
import {useAppSelector} from '../../../store/hooks';
import {selectItemsById} from '../../../store/sales/sales.selectors';
import {formatCount} from '../../../utils/number';
import {CurrencyControl} from './ScopeBottomSheet';

export function SalesExportBottomSheet({results}: {results: SalesResults}) {
  const {apiClient} = useSession();
  const {requestClose} = useBottomSheetControls();
  const today = useToday();
  const itemsById = useAppSelector(selectItemsById);
  const [year, setYear] = useState(dayjs(today).year());
  const [currency, setCurrency] = useState(results.currency);
  const dateRange = getDateRange({type: 'year', year}, today);
  const query = useQuery(getEntriesQuery(apiClient, dateRange, currency));
  const entries = query.data ?? [];
  const title = `Sales ${year} ${currency}`;
  const years = listYears(results.firstDate, today);

  return (
    <BottomSheet
      title="Export sales"
      subtitle="One CSV of a year, for tax time"
      footer={
        <ExportButtons
          title={title}
          isDisabled={entries.length === 0}
          buildFiles={() => [
            buildSalesFile({title, currency, entries, itemsById}),
          ]}
          onExported={requestClose}
        />
      }>
      <CurrencyControl
        currencies={results.currencies}
        currency={currency}
        onCurrencyChange={setCurrency}
      />
      <ChipGroup
        label="Year"
        options={years.map(value => ({value, label: String(value)}))}
        value={year}
        onChange={setYear}
      />
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      {!query.isError && (
        <Card isInset>
          <SummaryRow
            icon="document-text-outline"
            title={title}
            subtitle={
              query.isPending ? 'Loading…' : formatCount(entries.length, 'row')
            }
          />
        </Card>
      )}
      <AppText variant="caption" color="textMuted">
        Every sale, refund, reimbursement and charge, with its fees, what you
        paid and the profit. A sale with no cost has those cells empty.
      </AppText>
    </BottomSheet>
  );
}
