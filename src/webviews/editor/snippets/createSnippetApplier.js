import {snippet as createTemplateApplier} from '@codemirror/autocomplete';
import {isolateHistory} from '@codemirror/commands';
import {parseSnippet} from 'services/snippets/snippetSyntax';

// CodeMirror reads "${name}" and "#{name}" as fields, and misplaces fields that
// follow escaped braces. Literal braces therefore pass through it as these
// Unicode noncharacters, which have the same length.
const OPENING_BRACE = '\uFDD0';
const CLOSING_BRACE = '\uFDD1';

const maskBraces = text =>
  text.replaceAll('{', OPENING_BRACE).replaceAll('}', CLOSING_BRACE);
const unmaskBraces = text =>
  text.replaceAll(OPENING_BRACE, '{').replaceAll(CLOSING_BRACE, '}');

function createTemplate(snippet) {
  const parts = parseSnippet(snippet);
  const hasFinalStop = parts.some(part => part.stopNumber === 0);
  return [...parts, ...(hasFinalStop ? [] : [{text: '', stopNumber: 0}])]
    .map(({text, stopNumber}) =>
      stopNumber === undefined ? maskBraces(text) : `\${${stopNumber}:${text}}`,
    )
    .join('');
}

/** Returns a completion's `apply` function, which inserts `snippet` and selects its first tab stop. */
export function createSnippetApplier(snippet) {
  return (editor, completion, from, to) => {
    const dispatchUnmasked = ({changes, selection, effects}) => {
      const unmaskedChanges = [];
      changes.iterChanges((fromA, toA, fromB, toB, inserted) =>
        unmaskedChanges.push({
          from: fromA,
          to: toA,
          insert: unmaskBraces(inserted.toString()),
        }),
      );
      editor.dispatch(
        editor.state.update({
          changes: unmaskedChanges,
          selection,
          effects,
          scrollIntoView: true,
          userEvent: 'input.complete',
          annotations: isolateHistory.of('full'),
        }),
      );
    };
    createTemplateApplier(createTemplate(snippet))(
      {state: editor.state, dispatch: dispatchUnmasked},
      completion,
      from,
      to,
    );
  };
}
