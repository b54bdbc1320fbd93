import {StateEffect, StateField} from '@codemirror/state';

export const setGitState = StateEffect.define();

/** `baseText` is the file's staged text, or null if it has none. */
export const gitStateField = StateField.define({
  create: () => ({baseText: null, isConflicted: false}),
  update: (value, {effects}) =>
    effects.find(effect => effect.is(setGitState))?.value ?? value,
});
