import {memo, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {parseInline} from 'services/markdown/parseMarkdown';
import {LocalImage} from './LocalImage';
import {MarkdownContext} from './MarkdownContext';
import {useStyles} from './styles';

const REMOTE_SOURCE_PATTERN = /^([a-z][a-z\d+.-]*:|\/\/)/i;

const isLocalImage = node =>
  node.type === 'image' && !REMOTE_SOURCE_PATTERN.test(node.attributes.src);

const findLocalImages = nodes =>
  nodes.flatMap(node =>
    isLocalImage(node) ? [node] : findLocalImages(node.children),
  );

function renderNodes(nodes, context) {
  return nodes.map((node, index) => renderNode(node, index, context));
}

function renderNode(node, key, context) {
  const {styles, openLink, loadImage, imageLabel} = context;
  switch (node.type) {
    case 'softbreak':
      return ' ';
    case 'hardbreak':
      return '\n';
    case 'code_inline':
      return (
        <Text
          key={key}
          style={styles.inlineCode}>{`\u202F${node.content}\u202F`}</Text>
      );
    case 'strong':
    case 'em':
    case 's':
      return (
        <Text key={key} style={styles[node.type]}>
          {renderNodes(node.children, context)}
        </Text>
      );
    case 'link':
      return (
        <Text
          key={key}
          role="link"
          style={styles.link}
          onPress={() => openLink(node.attributes.href)}>
          {renderNodes(node.children, context)}
        </Text>
      );
    case 'image':
      return loadImage && isLocalImage(node)
        ? ''
        : `[${node.content || imageLabel}]`;
    default:
      return node.content;
  }
}

/** The text of a paragraph, heading or table cell. Local images follow the text, as blocks. */
export const InlineContent = memo(({content, role, style}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {references, openLink, loadImage} = useContext(MarkdownContext);
  const nodes = parseInline(content, references);
  const images = loadImage ? findLocalImages(nodes) : [];
  const text = (
    <AppText selectable role={role} style={[styles.text, style]}>
      {renderNodes(nodes, {
        styles,
        openLink,
        loadImage,
        imageLabel: t('markdown.image'),
      })}
    </AppText>
  );

  if (images.length === 0) {
    return text;
  }
  return (
    <View style={styles.blocks}>
      {!nodes.every(isLocalImage) && text}
      {images.map((image, index) => (
        <LocalImage
          key={index}
          path={image.attributes.src}
          label={image.content || t('markdown.image')}
          loadImage={loadImage}
        />
      ))}
    </View>
  );
});
