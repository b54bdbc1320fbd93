import {useMemo} from 'react';
import {View} from 'react-native';
import {MarkdownBlock} from './MarkdownBlock';
import {
  CodeBlockContext,
  MarkdownContext,
  useMarkdownOptions,
  useParsedMarkdown,
} from './MarkdownContext';
import {useStyles} from './styles';

/**
 * Renders Markdown `text` as native views. HTML stays text, and images are never
 * loaded. `renderCodeFooter(code)`, which should be memoised, returns a view for
 * the end of each fenced block. Set `isStreaming` while text is being appended.
 */
export const Markdown = ({text, renderCodeFooter, isStreaming}) => {
  const styles = useStyles();
  const {blocks, references} = useParsedMarkdown(text);
  const options = useMarkdownOptions({references});
  const codeOptions = useMemo(
    () => ({renderCodeFooter, isStreaming}),
    [renderCodeFooter, isStreaming],
  );

  return (
    <MarkdownContext value={options}>
      <CodeBlockContext value={codeOptions}>
        <View style={styles.blocks}>
          {blocks.map((block, index) => (
            <MarkdownBlock key={index} node={block} />
          ))}
        </View>
      </CodeBlockContext>
    </MarkdownContext>
  );
};
