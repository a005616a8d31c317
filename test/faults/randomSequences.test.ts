import fc from 'fast-check';

import { launchRuntime } from './launchRuntime';
import { LibraryModel } from './LibraryModel';
import { Simulation } from './Simulation';
import { ASSET_IDS, stepSequence, type Step } from './steps';

const FIRST_LAUNCH: Step[] = [{ type: 'sync' }, { type: 'analyze' }];
const FULL_SYNC: Step[] = [{ type: 'restoreAccess' }, { type: 'sync' }];

describe.each([
  { platform: 'ios', seed: 1 },
  { platform: 'android', seed: 2 },
] as const)('a random sequence of actions on $platform', ({ platform, seed }) => {
  it('deletes only what was confirmed twice, loses no decision and keeps every total', async () => {
    const property = fc.asyncProperty(stepSequence, async (steps) => {
      const model = new LibraryModel(platform, ASSET_IDS);
      const simulation = new Simulation(model, await launchRuntime(model.services));

      for (const step of [...FIRST_LAUNCH, ...steps, ...FULL_SYNC]) {
        await simulation.runStep(step);
        await simulation.expectInvariants();
      }

      // The deletion step intercepts its own requests, so any recorded here had no confirmation.
      expect(model.services.photoLibrary.deletionRequests).toEqual([]);
    });
    await fc.assert(property, { seed, numRuns: 40 });
  });
});
