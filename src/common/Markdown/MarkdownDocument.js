import {FlashList} from '@shopify/flash-list';
import {useCallback, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import {findHeadingIndex} from 'services/markdown/parseMarkdown';
import {MarkdownBlock} from './MarkdownBlock';
import {
  MarkdownContext,
  useMarkdownOptions,
  useParsedMarkdown,
} from './MarkdownContext';
import {openExternalLink} from './openExternalLink';
import {useStyles} from './styles';

const getBlockType = block => block.type;

const DocumentRow = ({children}) => (
  <View style={useStyles().documentRow}>{children}</View>
);

const renderBlock = ({item}) => (
  <DocumentRow>
    <MarkdownBlock node={item} />
  </DocumentRow>
);

/**
 * Markdown `text` as a scrolling page that draws only the blocks on screen, above
 * the optional `footer`. It follows links to its own headings, and never loads a
 * remote image. The optional functions should be memoised:
 *
 * - `onLinkPress(href)` replaces `openExternalLink`. An error that it throws is shown.
 * - `loadImage(path)` resolves with `{uri, width, height}`, or null, for an image with a relative path.
 */
export const MarkdownDocument = ({
  text,
  footer,
  onLinkPress = openExternalLink,
  loadImage,
}) => {
  const styles = useStyles();
  const listRef = useRef(null);
  const {blocks, references} = useParsedMarkdown(text);
  const blocksRef = useRef(blocks);
  useLayoutEffect(() => {
    blocksRef.current = blocks;
  }, [blocks]);

  const followLink = useCallback(
    href => {
      const index = href.startsWith('#')
        ? findHeadingIndex(blocksRef.current, href)
        : -1;
      return index === -1
        ? onLinkPress(href)
        : listRef.current.scrollToIndex({index, animated: false});
    },
    [onLinkPress],
  );
  const options = useMarkdownOptions({
    references,
    onLinkPress: followLink,
    loadImage,
  });

  return (
    <MarkdownContext value={options}>
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={blocks}
        renderItem={renderBlock}
        getItemType={getBlockType}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.document}
        ListFooterComponent={footer && <DocumentRow>{footer}</DocumentRow>}
      />
    </MarkdownContext>
  );
};
