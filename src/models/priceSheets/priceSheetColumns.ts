import type {
  ColumnMapping,
  CostOptions,
  PriceSheetPreview,
} from '../../types/api';

export type ColumnField =
  | 'codeIndex'
  | 'costIndex'
  | 'casePackIndex'
  | 'unitOfMeasureIndex'
  | 'descriptionIndex'
  | 'itemNumberIndex';

/** A cost column, and the way to read it. */
export type CostChoice = CostOptions & {costIndex: number};

const NO_COST_OPTIONS = {
  isCostPerCase: false,
  caseCostIndex: null,
  unitOfMeasureIndex: null,
  unitsPerCost: 1,
  discountIndex: null,
  discountUnit: null,
  listPriceIndex: null,
  maxUsualCost: null,
};

/** The fields in which the choices for the cost differ from each other. */
const COST_CHOICE_FIELDS = [
  'costIndex',
  'isCostPerCase',
  'unitOfMeasureIndex',
  'unitsPerCost',
  'discountIndex',
  'discountUnit',
] as const;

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

/** Sets `field` to `index`. A unit of measure column replaces the basis of all rows. */
export function assignColumn(
  mapping: ColumnMapping,
  field: Exclude<ColumnField, 'costIndex'>,
  index: number | null,
): ColumnMapping {
  if (field === 'unitOfMeasureIndex' && index !== null) {
    return {...mapping, [field]: index, isCostPerCase: false, unitsPerCost: 1};
  }
  return {...mapping, [field]: index};
}

/** Applies `choice`. Null is the answer that no column holds the cost. */
export function assignCost(
  mapping: ColumnMapping,
  choice: CostChoice | null,
): ColumnMapping {
  if (choice && isCostChoiceSelected(mapping, choice)) {
    return mapping;
  }
  return {
    ...mapping,
    ...(choice ?? {...NO_COST_OPTIONS, costIndex: null}),
    isCostDeclined: choice === null,
    decimalSeparator: null,
  };
}

/** Applies the user's own basis, after which no row is compared with a usual cost. */
export function assignCostBasis(
  mapping: ColumnMapping,
  isCostPerCase: boolean,
): ColumnMapping {
  return {...mapping, isCostPerCase, listPriceIndex: null, maxUsualCost: null};
}

/**
 * Lists the choices for a column that the server reads in one way: `proposal`,
 * and the amounts as written if `proposal` discounts or divides them.
 */
export function listCostChoices(
  mapping: ColumnMapping,
  proposal: CostChoice,
): CostChoice[] {
  const choice = keepCostBasis(mapping, proposal);
  if (choice.discountIndex === null && choice.unitsPerCost === 1) {
    return [choice];
  }
  return [
    choice,
    {
      ...choice,
      discountIndex: null,
      discountUnit: null,
      unitsPerCost: 1,
      listPriceIndex: null,
    },
  ];
}

/** Returns `choice` with the basis of `mapping`, which the user may have set, if both read one column. */
function keepCostBasis(mapping: ColumnMapping, choice: CostChoice): CostChoice {
  const {isCostPerCase, unitOfMeasureIndex = null} = mapping;
  return choice.costIndex === mapping.costIndex
    ? {...choice, isCostPerCase, unitOfMeasureIndex}
    : choice;
}

export function isCostChoiceSelected(
  mapping: ColumnMapping,
  choice: CostChoice | null,
): boolean {
  return choice === null
    ? mapping.costIndex === null
    : COST_CHOICE_FIELDS.every(field => mapping[field] === choice[field]);
}
