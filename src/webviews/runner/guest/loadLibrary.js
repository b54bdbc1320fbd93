import {callHost} from './host';

/**
 * Evaluates a bundle from guest/libraries with `variables` in scope. Libraries
 * load on first use, because parsing one takes longer than most programs.
 */
export function loadLibrary(name, variables = {}) {
  const source = callHost('getLibrarySource', name);
  // eslint-disable-next-line no-new-func
  new Function(...Object.keys(variables), source)(...Object.values(variables));
}
