import {runCleanupTasks} from './cleanup';
import {PLATFORMS} from './createTestDevice';
import {interruptHostCall} from './interruptHostCall';

/** `[platform, mode]` for each mode of `interruptHostCall`. */
export const INTERRUPTION_CASES = PLATFORMS.flatMap(platform =>
  ['fail', 'kill'].map(mode => [platform, mode]),
);

/**
 * Interrupts an operation at each of its native calls in turn, and expects at least
 * `minRunCount` runs. `createScenario` resolves with `{device, operation, verify}` on a new device.
 */
export async function interruptEveryCall({mode, minRunCount}, createScenario) {
  // The app logs the injected failures.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();

  let callIndex = 0;
  for (let wasInterrupted = true; wasInterrupted; callIndex++) {
    const {device, operation, verify} = await createScenario();
    wasInterrupted = await interruptHostCall(
      device,
      {callIndex, mode},
      operation,
    );
    await verify();
    await runCleanupTasks();
  }
  expect(callIndex).toBeGreaterThanOrEqual(minRunCount);
}
