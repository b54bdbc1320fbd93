// Code in guest/ runs inside QuickJS, beside the user's program. These bindings,
// which engine/VirtualMachine.js installs, are its only way out.
const host = globalThis.__tabstopHost;
delete globalThis.__tabstopHost;

const {parse, stringify} = JSON;

export const {compileCommonJs, evaluateModule, getPromiseState} = host;

/** Suspends the program while the worker handles the messages that have arrived. */
export const {receiveMessages} = host;

export function callHost(functionName, ...args) {
  return parse(host.callFunction(stringify([functionName, ...args])));
}

/** Posts `event` to the app, and suspends the program until the next command. */
export function waitForCommand(event) {
  return parse(host.waitForCommand(stringify(event)));
}
