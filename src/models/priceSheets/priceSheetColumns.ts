import type {ColumnMapping, PriceSheetPreview} from '../../types/api';

export type ColumnField =
  | 'codeIndex'
  | 'costIndex'
  | 'casePackIndex'
  | 'unitOfMeasureIndex'
  | 'descriptionIndex'
  | 'itemNumberIndex';

/** A field of the column mapping that the user must set before the lookup. */
export type OpenQuestion =
  'codeIndex' | 'costIndex' | 'casePackIndex' | 'decimalSeparator';

export function findOpenQuestion(
  mapping: ColumnMapping,
  preview: PriceSheetPreview,
): OpenQuestion | null {
  if (mapping.codeIndex === null) {
    return 'codeIndex';
  }
  if (mapping.costIndex === null) {
    const hasCandidates = preview.costCandidateIndexes.length > 0;
    return hasCandidates && !mapping.isCostDeclined ? 'costIndex' : null;
  }
  if (mapping.isCostPerCase && mapping.casePackIndex === null) {
    return 'casePackIndex';
  }
  const isAmbiguous = preview.ambiguousCost !== null;
  return isAmbiguous && !mapping.decimalSeparator ? 'decimalSeparator' : null;
}

/** Sets `field` to `index`. A new cost column also sets whether it is per case. */
export function assignColumn(
  mapping: ColumnMapping,
  {field, index}: {field: ColumnField; index: number | null},
  preview: PriceSheetPreview,
): ColumnMapping {
  if (field === 'unitOfMeasureIndex' && index !== null) {
    return {...mapping, unitOfMeasureIndex: index, isCostPerCase: false};
  }
  if (field !== 'costIndex') {
    return {...mapping, [field]: index};
  }
  if (index !== null && index === mapping.costIndex) {
    return mapping;
  }
  return {
    ...mapping,
    costIndex: index,
    isCostDeclined: index === null,
    isCostPerCase: false,
    caseCostIndex: null,
    unitOfMeasureIndex: null,
    decimalSeparator: null,
    ...(index !== null && preview.columns[index]?.costOptions),
  };
}
