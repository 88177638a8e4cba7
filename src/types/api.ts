export type * from './api.generated';
// Renamed because `Parameters` is also a TypeScript utility type.
export type {Parameters as UserParameters} from './api.generated';
