import {View} from 'react-native';
import {CodeLine} from 'common/CodeText/CodeLine';
import {useHighlightedLines} from 'common/CodeText/useHighlightedLines';
import {expandSnippet} from 'services/snippets/snippetSyntax';

// No-break spaces, since single-line text may collapse ordinary ones.
const PREVIEW_INDENT_UNIT = '\u00A0\u00A0';

/** The first `maxLineCount` non-blank lines of what a snippet inserts, highlighted. */
export const SnippetPreview = ({snippet, maxLineCount, style}) => {
  const lines = useHighlightedLines(
    expandSnippet(snippet, PREVIEW_INDENT_UNIT),
    snippet.language,
  )
    .filter(spans => spans.some(span => span.text.trim() !== ''))
    .slice(0, maxLineCount);

  return (
    <View style={style}>
      {lines.map((spans, index) => (
        <CodeLine key={index} spans={spans} numberOfLines={1} />
      ))}
    </View>
  );
};
