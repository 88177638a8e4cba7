import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {useShowError} from '../../../hooks/useShowError';
import {findOpenQuestion} from '../../../models/priceSheets/priceSheetColumns';
import type {ColumnMapping, PriceSheet} from '../../../types/api';
import {usePriceSheetApi, usePriceSheetMutation} from './usePriceSheetApi';

export type ColumnMappingState = ReturnType<typeof useColumnMapping>;

/** Holds the columns being chosen, and their preview. A draft saves each choice. */
export function useColumnMapping(priceSheet: PriceSheet) {
  const showError = useShowError();
  const [mapping, setMapping] = useState(priceSheet.columnMapping);
  const previewQuery = useQuery({
    ...usePriceSheetApi().getPreviewQuery(priceSheet, mapping),
    placeholderData: keepPreviousData,
  });
  const draftUpdate = usePriceSheetMutation(
    (api, columnMapping: ColumnMapping) =>
      api.updatePriceSheet(priceSheet.id, {columnMapping}),
    priceSheet.id,
  );
  const {data: preview, isPlaceholderData} = previewQuery;
  const openQuestion = preview ? findOpenQuestion(mapping, preview) : null;
  const hasReadableRow =
    preview !== undefined && preview.unreadableRowCount < priceSheet.rowCount;

  function updateMapping(changes: Partial<ColumnMapping>): void {
    const nextMapping = {...mapping, ...changes};
    setMapping(nextMapping);
    if (priceSheet.status === 'draft') {
      draftUpdate.mutate(nextMapping, {onError: showError});
    }
  }

  return {
    mapping,
    previewQuery,
    openQuestion,
    canStart: hasReadableRow && !isPlaceholderData && openQuestion === null,
    updateMapping,
  };
}
