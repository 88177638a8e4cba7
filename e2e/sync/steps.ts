import fc from 'fast-check';

import {type Edit, EDITS} from './edits';

const STEP_COUNT = 600;
const MAX_WRITE_COUNT_UNTIL_CRASH = 8;

type Action =
  | {type: 'sync' | 'deliver' | 'drop'}
  | {type: 'crash'; writeCountUntilCrash: number}
  | {type: 'edit'; edit: Edit};

export interface Step {
  deviceIndex: number;
  /** Selects the record to edit, or the message to deliver or drop. */
  targetIndex: number;
  action: Action;
}

const editArbitrary = fc.oneof(
  {weight: 5, arbitrary: fc.constantFrom(...Object.values(EDITS))},
  // More frequent, so that many purchases remain and updates conflict.
  {weight: 1, arbitrary: fc.constant(EDITS.createList)},
  {weight: 2, arbitrary: fc.constant(EDITS.createItem)},
  {weight: 1, arbitrary: fc.constant(EDITS.savePendingPurchase)},
  {weight: 5, arbitrary: fc.constant(EDITS.updateItem)},
);

const actionArbitrary = fc.oneof(
  {weight: 28, arbitrary: fc.constant<Action>({type: 'deliver'})},
  {weight: 2, arbitrary: fc.constant<Action>({type: 'drop'})},
  {weight: 1, arbitrary: fc.constant<Action>({type: 'sync'})},
  {
    weight: 6,
    arbitrary: editArbitrary.map((edit): Action => ({type: 'edit', edit})),
  },
  {
    weight: 1,
    arbitrary: fc
      .nat(MAX_WRITE_COUNT_UNTIL_CRASH)
      .map((count): Action => ({type: 'crash', writeCountUntilCrash: count})),
  },
);

export function generateSteps(seed: number, deviceCount: number): Step[] {
  const stepArbitrary = fc.record({
    deviceIndex: fc.nat(deviceCount - 1),
    targetIndex: fc.nat(),
    action: actionArbitrary,
  });
  return fc.sample(stepArbitrary, {seed, numRuns: STEP_COUNT, unbiased: true});
}
