import {useEffect, useMemo, useState} from 'react';
import {PLAIN_TEXT} from 'languages/languages';

const MAX_HIGHLIGHTED_CODE_LENGTH = 500_000;
// Each span is a native text node, so a minified line stays plain.
const MAX_HIGHLIGHTED_LINE_LENGTH = 2000;

/** Keeps the colours of `spans` if `line` starts with their text, as a streamed line does. */
function getLineSpans(line, spans = []) {
  const highlightedText = spans.map(({text}) => text).join('');
  if (
    line.length > MAX_HIGHLIGHTED_LINE_LENGTH ||
    !line.startsWith(highlightedText)
  ) {
    return [{text: line, tokenType: null}];
  }
  const text = line.slice(highlightedText.length);
  return text === '' ? spans : [...spans, {text, tokenType: null}];
}

/**
 * Returns one array of spans `{text, tokenType}` for each line of `code`, without
 * line endings or BOM. Spans are plain until the grammar has loaded and parsed.
 */
export function useHighlightedLines(code, languageId = PLAIN_TEXT.id) {
  const source = useMemo(() => code.replace(/^\uFEFF|\r(?=\n|$)/g, ''), [code]);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (
      languageId === PLAIN_TEXT.id ||
      source.length > MAX_HIGHLIGHTED_CODE_LENGTH
    ) {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    import('languages/highlightLines')
      .then(({highlightLines}) => highlightLines(source, languageId, signal))
      .then(lines => !signal.aborted && setResult({languageId, lines}))
      .catch(error => {
        // The code stays readable without colour.
        if (!signal.aborted) {
          console.warn(`highlightLines failed for ${languageId}`, error);
        }
      });
    return () => controller.abort();
  }, [source, languageId]);

  return useMemo(() => {
    const lines = result?.languageId === languageId ? result.lines : null;
    return source
      .split('\n')
      .map((line, index) => getLineSpans(line, lines?.[index]));
  }, [source, languageId, result]);
}
