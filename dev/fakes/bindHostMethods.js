/** Returns an object whose `methodNames` call the same methods of a host. */
export function bindHostMethods(callHost, hostName, methodNames) {
  return Object.fromEntries(
    methodNames.map(methodName => [
      methodName,
      (...args) => callHost(hostName, methodName, args),
    ]),
  );
}
