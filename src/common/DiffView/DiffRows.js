import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {getLanguageForFile} from 'languages/languages';
import {getDiffRows} from 'services/diff/getDiffRows';
import {DiffLine} from './DiffLine';
import {useStyles} from './styles';
import {useLineSpans} from './useLineSpans';

const PAGE_ROW_COUNT = 200;
const FIRST_PAINT_ROW_COUNT = 30;
const REVEALED_LINE_COUNT = 40;

const ExpandButton = ({label, icon, onPress}) => (
  <Touchable label={label} style={useStyles().expandButton} onPress={onPress}>
    <Icon name={icon} size={16} />
    <AppText variant="small" color="textMuted">
      {label}
    </AppText>
  </Touchable>
);

export const DiffRows = ({path, diff, firstLineNumber}) => {
  const {t} = useTranslation();
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const [revealedCounts, setRevealedCounts] = useState({});
  // Rows past the first screen render at low priority, so touches stay responsive.
  const maxRowCount = useDeferredValue(rowLimit, FIRST_PAINT_ROW_COUNT);
  const {rows, hasMore} = useMemo(
    () => getDiffRows(diff, {maxRowCount, revealedCounts}),
    [diff, maxRowCount, revealedCounts],
  );
  const languageId = getLanguageForFile(path).id;
  const getOldSpans = useLineSpans(
    diff.oldLines,
    rows.map(row => row.oldIndex),
    languageId,
  );
  const getNewSpans = useLineSpans(
    diff.newLines,
    rows.map(row => row.newIndex),
    languageId,
  );
  const lineCount = Math.max(diff.oldLines.length, diff.newLines.length);
  const digitCount = String(firstLineNumber + lineCount - 1).length;

  const revealLines = gapId => {
    setRowLimit(rowLimit + REVEALED_LINE_COUNT);
    setRevealedCounts({
      ...revealedCounts,
      [gapId]: (revealedCounts[gapId] ?? 0) + REVEALED_LINE_COUNT,
    });
  };

  const renderRow = ({type, oldIndex, newIndex, gapId, hiddenCount}) => {
    if (type === 'gap') {
      return (
        <ExpandButton
          key={`gap${gapId}`}
          icon="unfold-more-horizontal"
          label={t('diff.unchangedLines', {count: hiddenCount})}
          onPress={() => revealLines(gapId)}
        />
      );
    }
    const index = type === 'removed' ? oldIndex : newIndex;
    return (
      <DiffLine
        key={type + index}
        type={type}
        lineLabel={String(firstLineNumber + index).padStart(
          digitCount,
          '\u00A0',
        )}
        spans={type === 'removed' ? getOldSpans(index) : getNewSpans(index)}
        oldLine={diff.oldLines[oldIndex]}
        newLine={diff.newLines[newIndex]}
      />
    );
  };

  return (
    <View>
      {rows.map(renderRow)}
      {hasMore && maxRowCount === rowLimit && (
        <ExpandButton
          icon="chevron-down"
          label={t('diff.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      )}
    </View>
  );
};
