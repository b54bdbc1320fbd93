import {useMemo} from 'react';
import {CodeLine} from './CodeLine';
import {useHighlightedLines} from './useHighlightedLines';

const LINE_BREAK = {text: '\n', tokenType: null};
// Each span is a native text node, and they are all laid out at once.
const MAX_HIGHLIGHTED_LINE_COUNT = 500;

function joinLines(lines) {
  const plainLines = lines
    .slice(MAX_HIGHLIGHTED_LINE_COUNT)
    .map(spans => `\n${spans.map(({text}) => text).join('')}`);
  return [
    ...lines
      .slice(0, MAX_HIGHLIGHTED_LINE_COUNT)
      .flatMap(spans => [LINE_BREAK, ...spans])
      .slice(1),
    {text: plainLines.join(''), tokenType: null},
  ];
}

/** Highlighted `code` as one Text, which takes the other props. */
export const CodeText = ({code, languageId, ...textProps}) => {
  const lines = useHighlightedLines(code, languageId);
  const spans = useMemo(() => joinLines(lines), [lines]);

  return <CodeLine spans={spans} {...textProps} />;
};
