import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {getBlockCode, parseTaskItem} from 'services/markdown/parseMarkdown';
import {CodeBlock} from './CodeBlock';
import {InlineContent} from './InlineContent';
import {MarkdownTable} from './MarkdownTable';
import {useStyles} from './styles';

const renderBlocks = nodes =>
  nodes.map((node, index) => <MarkdownBlock key={index} node={node} />);

const TaskMarker = ({isChecked}) => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(isChecked ? 'markdown.taskDone' : 'markdown.taskOpen')}
      style={useStyles().taskMarker}>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={18}
        color={isChecked ? 'success' : 'textMuted'}
      />
    </View>
  );
};

const ListItem = ({node, marker}) => {
  const styles = useStyles();
  const task = parseTaskItem(node);
  return (
    <View role="listitem" style={styles.listItem}>
      {task ? (
        <TaskMarker isChecked={task.isChecked} />
      ) : (
        <AppText color="textMuted" style={styles.listMarker}>
          {marker}
        </AppText>
      )}
      <View style={styles.listContent}>
        {renderBlocks((task ?? node).children)}
      </View>
    </View>
  );
};

const List = ({node}) => {
  const firstNumber = Number(node.attributes.start ?? 1);
  return (
    <View role="list" style={useStyles().list}>
      {node.children.map((item, index) => (
        <ListItem
          key={index}
          node={item}
          marker={
            node.type === 'ordered_list' ? `${firstNumber + index}.` : '•'
          }
        />
      ))}
    </View>
  );
};

const Block = ({node}) => {
  const styles = useStyles();
  switch (node.type) {
    case 'heading':
      return (
        <InlineContent
          role="heading"
          content={node.children[0].content}
          style={styles[node.tag] ?? styles.minorHeading}
        />
      );
    case 'fence':
    case 'code_block':
      return (
        <CodeBlock
          code={getBlockCode(node)}
          info={node.info}
          isFenced={node.type === 'fence'}
        />
      );
    case 'bullet_list':
    case 'ordered_list':
      return <List node={node} />;
    case 'blockquote':
      return <View style={styles.quote}>{renderBlocks(node.children)}</View>;
    case 'table':
      return <MarkdownTable node={node} />;
    case 'hr':
      return <View role="separator" style={styles.rule} />;
    case 'paragraph':
      return <InlineContent content={node.children[0].content} />;
    default:
      return null;
  }
};

// Only top-level nodes have a `source`.
const hasSameSource = (previous, next) =>
  next.node.source !== undefined && previous.node.source === next.node.source;

/** Renders one block node of `parseMarkdown`. */
export const MarkdownBlock = memo(Block, hasSameSource);
