/**
 * Runs `operation`, and at its native call number `callIndex` (from 0, among those
 * that `isTarget` accepts) either fails that call (`mode` "fail") or stops the app
 * there ("kill"). Resolves with whether the operation made that many calls.
 * Restart the app afterwards.
 */
export async function interruptHostCall(
  device,
  {callIndex, mode, isTarget = () => true},
  operation,
) {
  let callCount = 0;
  const killed = new Promise(resolve => {
    device.onHostCall = hostCall => {
      const isInterrupted = isTarget(hostCall) && callCount++ === callIndex;
      if (mode === 'kill' && callCount > callIndex) {
        resolve();
        return new Promise(() => {});
      }
      if (isInterrupted) {
        throw new Error(`injected failure at callIndex ${callIndex}`);
      }
    };
  });
  const result = operation().catch(error => {
    if (callCount <= callIndex) {
      throw error;
    }
  });
  await Promise.race([result, killed]);
  device.onHostCall = null;
  return callCount > callIndex;
}
