import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {CodeLine} from 'common/CodeText/CodeLine';
import {
  findChangedRanges,
  markChangedWords,
} from 'services/diff/markChangedWords';
import {useStyles} from './styles';
import {getVisibleText} from './useLineSpans';

const SIGNS = {added: '+', removed: '-', unchanged: '\u00A0'};
const SIGN_COLORS = {added: 'success', removed: 'danger', unchanged: 'text'};

function getLineEnding(line) {
  if (line.endsWith('\r\n')) {
    return 'crlf';
  }
  return line.endsWith('\n') ? 'lf' : 'noLineEnding';
}

/** One row. A changed row gets both `oldLine` and `newLine` when it has a counterpart. */
export const DiffLine = ({type, lineLabel, spans, oldLine, newLine}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const isAdded = type === 'added';
  const isPaired = type !== 'unchanged' && Boolean(oldLine && newLine);
  const ranges = isPaired
    ? findChangedRanges(
        getVisibleText(oldLine),
        getVisibleText(newLine),
        isAdded,
      )
    : [];
  const markStyle = isAdded ? styles.addedWords : styles.removedWords;
  const markedSpans = markChangedWords(spans, ranges).map(span =>
    span.isChanged ? {...span, style: markStyle} : span,
  );
  // Without the note, two lines that differ only in their endings look the same.
  const showsLineEnding =
    isPaired &&
    getLineEnding(oldLine) !== getLineEnding(newLine) &&
    getVisibleText(oldLine) === getVisibleText(newLine);

  return (
    <View style={[styles.line, styles[type]]}>
      <AppText variant="code" color="lineNumber" style={styles.code}>
        {`${lineLabel}\u00A0`}
        <AppText variant="code" color={SIGN_COLORS[type]} style={styles.code}>
          {SIGNS[type]}
        </AppText>
      </AppText>
      <CodeLine spans={markedSpans} style={[styles.code, styles.lineText]} />
      {showsLineEnding && (
        <AppText variant="caption" color="textMuted">
          {t(`diff.${getLineEnding(isAdded ? newLine : oldLine)}`)}
        </AppText>
      )}
    </View>
  );
};
