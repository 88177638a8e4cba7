import {useMemo, useState} from 'react';

import {BottomSheetModal} from '../../../components/bottomSheet/BottomSheetModal';
import {Button} from '../../../components/ui/Button';
import {Screen} from '../../../components/ui/screen/Screen';
import {ScreenList} from '../../../components/ui/screen/ScreenContent';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {
  applyResultView,
  type EvaluatedMatch,
  type ResultView,
  type RowOutcome,
} from '../../../models/priceSheets/priceSheetResults';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import type {PriceSheet, RowResult} from '../../../types/api';
import {useRowResults} from '../hooks/useRowResults';
import {DeleteConfirmation} from './DeleteConfirmation';
import {EmptyResults} from './EmptyResults';
import {ExportOptions} from './ExportOptions';
import {MatchCard} from './MatchCard';
import {OutcomeTabs} from './OutcomeTabs';
import {ParsedRowCard} from './ParsedRowCard';
import {ResultControls, SortPicker} from './ResultControls';
import {SheetStatus} from './SheetStatus';

type ListItem = EvaluatedMatch | RowResult;

const NO_FILTERS = {isCandidatesOnly: false, isAllowedOnly: false};

export function Results({sheet}: {sheet: PriceSheet}) {
  const navigation = useRootNavigation();
  const accountCurrency = useAppSelector(selectCurrency);
  const results = useRowResults(sheet);
  const hasResults = results.loadedRowCount > 0;
  const hasCostColumn = sheet.columnMapping.costIndex !== null;
  const [outcome, setOutcome] = useState<RowOutcome>('matched');
  const [modal, setModal] = useState<'sort' | 'export' | 'delete' | null>(null);
  const [view, setView] = useState<ResultView>({
    ...NO_FILTERS,
    sortKey: hasCostColumn ? 'profit' : 'maxShelfPrice',
  });
  const visibleMatches = useMemo(
    () => applyResultView(results.matches, view, hasCostColumn),
    [results.matches, view, hasCostColumn],
  );

  return (
    <Screen
      title={sheet.fileName}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'trash-outline',
          label: 'Delete sheet',
          onPress: () => setModal('delete'),
        },
      ]}
      footer={
        <Button
          label="Export"
          icon="share-outline"
          isWide
          isDisabled={!hasResults}
          onPress={() => setModal('export')}
        />
      }>
      <ScreenList<ListItem>
        data={
          outcome === 'matched'
            ? visibleMatches
            : results.rowsByOutcome[outcome]
        }
        keyExtractor={getItemKey}
        renderItem={({item}) =>
          'product' in item ? (
            <MatchCard match={item} />
          ) : (
            <ParsedRowCard
              row={item}
              currency={sheet.currency ?? accountCurrency}
            />
          )
        }
        header={
          <>
            <SheetStatus sheet={sheet} results={results} />
            {hasResults && (
              <OutcomeTabs
                rowsByOutcome={results.rowsByOutcome}
                selectedOutcome={outcome}
                onSelect={setOutcome}
              />
            )}
            {hasResults && outcome === 'matched' && (
              <ResultControls
                view={view}
                hasCostColumn={hasCostColumn}
                listingCount={visibleMatches.length}
                onChange={setView}
                onPressSort={() => setModal('sort')}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyResults
            sheet={sheet}
            results={results}
            outcome={outcome}
            onClearFilters={() => setView({...view, ...NO_FILTERS})}
          />
        }
      />
      <BottomSheetModal isOpen={modal !== null} onClose={() => setModal(null)}>
        {modal === 'sort' && (
          <SortPicker
            view={view}
            hasCostColumn={hasCostColumn}
            onChange={nextView => {
              setView(nextView);
              setModal(null);
            }}
          />
        )}
        {modal === 'export' && (
          <ExportOptions
            sheet={sheet}
            results={results}
            visibleMatches={visibleMatches}
            onExported={() => setModal(null)}
          />
        )}
        {modal === 'delete' && <DeleteConfirmation sheet={sheet} />}
      </BottomSheetModal>
    </Screen>
  );
}

function getItemKey(item: ListItem): string {
  return 'product' in item
    ? `${item.row.rowNumber}:${item.product.asin}`
    : `${item.rowNumber}`;
}
