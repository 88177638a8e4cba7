import fc from 'fast-check';

import {type Edit, EDITS} from './edits';

const STEP_COUNT = 500;
const MAX_WRITE_COUNT_UNTIL_CRASH = 8;

type Action =
  | {type: 'deliver' | 'drop' | 'deliverAll' | 'liveUpdate'}
  | {type: 'crash'; writeCountUntilCrash: number}
  | {type: 'edit'; edit: Edit};

export interface Step {
  deviceIndex: number;
  /** Selects the record to edit, or the message to deliver or drop. */
  targetIndex: number;
  action: Action;
}

const editArbitrary = fc.oneof(
  {weight: 7, arbitrary: fc.constantFrom(...Object.values(EDITS))},
  // More frequent, so that many purchases remain and updates conflict.
  {weight: 1, arbitrary: fc.constant(EDITS.createList)},
  {weight: 2, arbitrary: fc.constant(EDITS.savePendingPurchase)},
  {weight: 4, arbitrary: fc.constant(EDITS.updateItem)},
  {weight: 3, arbitrary: fc.constant(EDITS.updatePrice)},
  {weight: 2, arbitrary: fc.constant(EDITS.moveItem)},
  {weight: 1, arbitrary: fc.constant(EDITS.setCategoryLimit)},
);

const actionArbitrary = fc.oneof(
  {weight: 16, arbitrary: fc.constant<Action>({type: 'deliver'})},
  {weight: 3, arbitrary: fc.constant<Action>({type: 'drop'})},
  {weight: 3, arbitrary: fc.constant<Action>({type: 'deliverAll'})},
  {weight: 3, arbitrary: fc.constant<Action>({type: 'liveUpdate'})},
  {
    weight: 8,
    arbitrary: editArbitrary.map((edit): Action => ({type: 'edit', edit})),
  },
  {
    weight: 2,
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
