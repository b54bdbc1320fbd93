import fc from 'fast-check';
import {runCleanupTasks} from '../cleanup';

/** Returns a weighted argument of `fc.oneof`: a step of `type` on one of two devices. */
export const createStep = (type, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    deviceIndex: fc.nat(1),
    ...fields,
  }),
});

/** Calls `runSimulation(steps)` with seeded lists of steps from `stepArbitrary`. */
export function assertSimulation(stepArbitrary, runSimulation) {
  // The app logs the injected failures.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();

  return fc.assert(
    fc
      .asyncProperty(
        fc.array(stepArbitrary, {minLength: 10, maxLength: 40, size: 'max'}),
        runSimulation,
      )
      .afterEach(runCleanupTasks),
    {seed: 1, numRuns: 20},
  );
}
