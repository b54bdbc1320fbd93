import {ScrollView, View} from 'react-native';
import {InlineContent} from './InlineContent';
import {useStyles} from './styles';

const CHARACTER_WIDTH = 8.5;
const CELL_PADDING = 32;
const MAX_COLUMN_WIDTH = 280;
const MAX_UNWRAPPED_WIDTH = 140;
const LINK_TARGET_PATTERN = /]\([^()]*\)/g;

const getCellContent = cell => cell.children[0].content;

const estimateWidth = texts =>
  Math.min(
    texts.reduce((maximum, text) => Math.max(maximum, text.length), 0) *
      CHARACTER_WIDTH +
      CELL_PADDING,
    MAX_COLUMN_WIDTH,
  );

/** Native layout has no table, so a column's width is estimated from its longest cell and its longest word. */
function getColumnStyles(rows) {
  return rows[0].children.map((_, columnIndex) => {
    const texts = rows.map(row => getCellContent(row.children[columnIndex]));
    const cellWidth = estimateWidth(texts);
    const wordWidth = estimateWidth(
      texts.flatMap(text => text.replace(LINK_TARGET_PATTERN, '').split(' ')),
    );
    return {
      flexGrow: cellWidth,
      width: Math.max(wordWidth, Math.min(cellWidth, MAX_UNWRAPPED_WIDTH)),
    };
  });
}

/** A table that fills the width, and scrolls sideways when its columns need more. */
export const MarkdownTable = ({node}) => {
  const styles = useStyles();
  const rows = node.children.flatMap(section => section.children);
  const columnStyles = getColumnStyles(rows);

  const renderCell = (cell, index) => (
    <View
      key={index}
      role={cell.type === 'th' ? 'columnheader' : 'cell'}
      style={[styles.cell, columnStyles[index]]}>
      <InlineContent
        content={getCellContent(cell)}
        style={[
          styles.cellText,
          cell.type === 'th' && styles.strong,
          {textAlign: cell.attributes.style?.replace('text-align:', '')},
        ]}
      />
    </View>
  );

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.scrolledContent}>
      <View role="table" style={styles.scrolledContent}>
        {rows.map((row, index) => (
          <View
            key={index}
            role="row"
            style={[
              styles.row,
              index === 0 ? styles.headerRow : styles.bodyRow,
            ]}>
            {row.children.map(renderCell)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};
