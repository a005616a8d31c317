import fc from 'fast-check';

export const ASSET_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];

/** Happens without the user touching the app, so also while the confirmation is open. */
export type OutsideStep =
  | { type: 'removePhoto' | 'editPhoto' | 'reuseId'; id: string }
  | { type: 'narrowAccess'; ids: string[] }
  | { type: 'restoreAccess' | 'sync' };

/** `skipLast` resolves as approved, but leaves the request's last asset in the library. */
export type DialogAnswer = 'approve' | 'decline' | 'skipLast';

export interface DeletionStep {
  type: 'delete';
  stepsBeforeConfirming: OutsideStep[];
  /** One for each system request; later requests are approved. */
  answers: DialogAnswer[];
}

export type Step =
  | OutsideStep
  | DeletionStep
  | { type: 'queue' | 'restore' | 'review'; ids: string[] }
  | { type: 'keepGroup' | 'choosePick'; id: string }
  | { type: 'analyze' | 'relaunch' };

const id = fc.constantFrom(...ASSET_IDS);
const ids = fc.subarray(ASSET_IDS);

const outsideStep: fc.Arbitrary<OutsideStep> = fc.oneof(
  fc.record({ type: fc.constantFrom('removePhoto', 'editPhoto'), id }),
  fc.record({ type: fc.constant('reuseId'), id }),
  fc.record({ type: fc.constant('narrowAccess'), ids }),
  fc.record({ type: fc.constant('restoreAccess') }),
  fc.record({ type: fc.constant('sync') }),
);

const deletionStep: fc.Arbitrary<DeletionStep> = fc.record({
  type: fc.constant('delete'),
  stepsBeforeConfirming: fc.array(outsideStep, { maxLength: 3 }),
  answers: fc.array(fc.constantFrom('approve', 'decline', 'skipLast'), { maxLength: 3 }),
});

export const stepSequence: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof<fc.WeightedArbitrary<Step>[]>(
    { weight: 5, arbitrary: outsideStep },
    { weight: 2, arbitrary: deletionStep },
    { weight: 2, arbitrary: fc.record({ type: fc.constant('queue'), ids }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('restore', 'review'), ids }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('keepGroup', 'choosePick'), id }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('analyze', 'relaunch') }) },
  ),
  { maxLength: 40, size: 'max' },
);
