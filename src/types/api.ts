export type * from './api.generated';
// Renamed because `Parameters` is also a TypeScript utility type.
export type {Parameters as UserParameters} from './api.generated';
// A request may omit some fields of these. The app always holds the complete form.
export type {
  CostBasisOutput as CostBasis,
  FeeEstimateOutput as FeeEstimate,
  UnitCostsOutput as UnitCosts,
} from './api.generated';
