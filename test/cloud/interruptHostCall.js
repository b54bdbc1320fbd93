/**
 * Runs `operation`, and at its native call number `callIndex` (from 0) either
 * fails that call (`mode` "fail") or stops the app there ("kill"). Resolves
 * with whether the operation made that many calls. Restart the app afterwards.
 */
export async function interruptHostCall(device, {callIndex, mode}, operation) {
  let callCount = 0;
  const killed = new Promise(resolve => {
    device.onHostCall = () => {
      const index = callCount++;
      if (mode === 'kill' && index >= callIndex) {
        resolve();
        return new Promise(() => {});
      }
      if (index === callIndex) {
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
