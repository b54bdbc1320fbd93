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
 * Renders Markdown `text` as native views. HTML stays text, and remote images
 * are never loaded. The optional functions should be memoised:
 *
 * - `onLinkPress(href)` replaces `openExternalLink`. An error that it throws is shown.
 * - `loadImage(path)` resolves with `{uri, width, height}`, or null, for an image with a relative path.
 * - `renderCodeFooter(code)` returns a view for the end of each fenced block.
 *
 * Set `isStreaming` while text is being appended.
 */
export const Markdown = ({
  text,
  onLinkPress,
  loadImage,
  renderCodeFooter,
  isStreaming,
}) => {
  const styles = useStyles();
  const {blocks, references} = useParsedMarkdown(text);
  const options = useMarkdownOptions({references, onLinkPress, loadImage});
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
