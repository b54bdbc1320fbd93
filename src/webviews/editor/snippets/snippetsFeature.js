import {completeFromList} from '@codemirror/autocomplete';
import {EditorState} from '@codemirror/state';
import {appliesToLanguage} from 'services/snippets/snippetLanguages';
import {documentOptions} from '../documentOptions';
import {TO_PAGE} from '../protocol';
import {canOfferSnippets} from './canOfferSnippets';
import {createSnippetApplier} from './createSnippetApplier';

export const snippetsFeature = page => {
  let snippets = [];

  function completeSnippet(context) {
    if (!context.explicit && !canOfferSnippets(context)) {
      return null;
    }
    const {languageId} = context.state.facet(documentOptions);
    const options = snippets
      .filter(
        snippet => snippet.prefix && appliesToLanguage(snippet, languageId),
      )
      .map(snippet => ({
        label: snippet.prefix,
        detail: snippet.title,
        boost: 1,
        apply: createSnippetApplier(snippet),
      }));
    return completeFromList(options)(context);
  }

  function insertSnippet({snippet}) {
    const {view} = page;
    if (!view.state.readOnly) {
      const {from, to} = view.state.selection.main;
      createSnippetApplier(snippet)(view, null, from, to);
    }
  }

  const languageData = [{autocomplete: completeSnippet}];
  return {
    extension: EditorState.languageData.of(() => languageData),
    messageHandlers: {
      [TO_PAGE.insertSnippet]: insertSnippet,
      [TO_PAGE.setSnippets]: message => {
        snippets = message.snippets;
      },
    },
  };
};
