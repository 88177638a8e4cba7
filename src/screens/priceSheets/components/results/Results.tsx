import {useMemo, useState} from 'react';

import {BottomSheetModal} from '../../../../components/bottomSheet/BottomSheetModal';
import {Button} from '../../../../components/ui/Button';
import {HeaderFigures} from '../../../../components/ui/screen/HeaderFigures';
import {Screen} from '../../../../components/ui/screen/Screen';
import {ScreenList} from '../../../../components/ui/screen/ScreenContent';
import {useRootNavigation} from '../../../../hooks/useRootNavigation';
import {
  applyResultView,
  type EvaluatedRow,
  type ResultView,
} from '../../../../models/priceSheets/priceSheetResults';
import type {PriceSheet} from '../../../../types/api';
import {formatNumber} from '../../../../utils/number';
import {type RowResults, useRowResults} from '../../hooks/useRowResults';
import {getPriceSheetName} from '../../priceSheetText';
import {EmptyResults} from './EmptyResults';
import {ExportBottomSheet} from './ExportBottomSheet';
import {LookupStatus} from './LookupStatus';
import {MenuBottomSheet} from './MenuBottomSheet';
import {ResultControls} from './ResultControls';
import {ListingsBottomSheet, ResultRow} from './ResultRow';

type Modal =
  {name: 'menu' | 'export'} | {name: 'listings'; evaluatedRow: EvaluatedRow};

export function Results({priceSheet}: {priceSheet: PriceSheet}) {
  const navigation = useRootNavigation();
  const results = useRowResults(priceSheet);
  const [modal, setModal] = useState<Modal | null>(null);
  const [view, setView] = useState<ResultView>({
    filter: 'all',
    sortKey: 'verdict',
  });
  const visibleRows = useMemo(
    () => applyResultView(results.rows, view),
    [results.rows, view],
  );
  const hasRows = results.rows.length > 0;
  const closeModal = () => setModal(null);

  return (
    <Screen
      title={getPriceSheetName(priceSheet)}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'ellipsis-horizontal',
          label: 'Sheet options',
          onPress: () => setModal({name: 'menu'}),
        },
      ]}
      headerContent={
        <ResultTotals rowCount={priceSheet.rowCount} results={results} />
      }
      footer={
        hasRows && (
          <Button
            label="Export"
            icon="share-outline"
            isWide
            onPress={() => setModal({name: 'export'})}
          />
        )
      }>
      <ScreenList
        isGrouped
        data={visibleRows}
        keyExtractor={({row}) => String(row.rowNumber)}
        renderItem={({item}) => (
          <ResultRow
            priceSheet={priceSheet}
            evaluatedRow={item}
            onChooseListing={() =>
              setModal({name: 'listings', evaluatedRow: item})
            }
          />
        )}
        header={
          <>
            <LookupStatus priceSheet={priceSheet} results={results} />
            {hasRows && (
              <ResultControls
                view={view}
                counts={results.counts}
                hasCostColumn={priceSheet.columnMapping.costIndex !== null}
                onChange={setView}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyResults
            priceSheet={priceSheet}
            results={results}
            filter={view.filter}
            onShowAll={() => setView({...view, filter: 'all'})}
          />
        }
      />
      <BottomSheetModal isOpen={modal !== null} onClose={closeModal}>
        {modal?.name === 'menu' && (
          <MenuBottomSheet priceSheet={priceSheet} onClose={closeModal} />
        )}
        {modal?.name === 'export' && (
          <ExportBottomSheet
            priceSheet={priceSheet}
            rows={results.rows}
            visibleRows={visibleRows}
            onExported={closeModal}
          />
        )}
        {modal?.name === 'listings' && (
          <ListingsBottomSheet
            priceSheet={priceSheet}
            evaluatedRow={modal.evaluatedRow}
            onClose={closeModal}
          />
        )}
      </BottomSheetModal>
    </Screen>
  );
}

interface ResultTotalsProps {
  rowCount: number;
  results: RowResults;
}

function ResultTotals({rowCount, results: {counts}}: ResultTotalsProps) {
  const formatTotal = (count: number) =>
    counts.all > 0 ? formatNumber(count) : '—';
  return (
    <HeaderFigures
      main={{label: 'To buy', value: formatTotal(counts.buy)}}
      others={[
        {label: 'To check', value: formatTotal(counts.check)},
        {label: 'Rows', value: formatNumber(rowCount)},
      ]}
    />
  );
}
