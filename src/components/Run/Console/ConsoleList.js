import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {usePanelWidth} from 'components/Editor/usePanelWidth';
import {useFollowEnd} from 'hooks/useFollowEnd';
import {
  selectConsoleLines,
  selectIsRunActive,
  selectRunSession,
} from 'store/run/runSelectors';
import {Hint} from '../Hint';
import {useStyles} from '../styles';
import {useIsPanelNarrow} from '../useIsPanelNarrow';
import {filterLines} from './consoleLines';
import {ConsoleRow} from './ConsoleRow';
import {FailureCard} from './FailureCard';

function getEmptyTextKey({session, isActive, hasLines}) {
  if (!session) {
    return 'run.emptyMessage';
  }
  if (hasLines) {
    return 'run.noMatchingOutput';
  }
  return isActive ? 'run.noOutputYet' : 'run.noOutput';
}

/** The run's output at `level`, followed by its failure. It follows new lines while scrolled to the end. */
export const ConsoleList = ({level}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsPanelNarrow();
  const panelWidth = usePanelWidth();
  const {scrollViewProps} = useFollowEnd();
  const session = useSelector(selectRunSession);
  const isActive = useSelector(selectIsRunActive);
  const lines = useSelector(selectConsoleLines);
  const failure = session?.failure;
  const items = useMemo(
    () => [...filterLines(lines, level), ...(failure ? [failure] : [])],
    [lines, level, failure],
  );

  if (items.length === 0) {
    return (
      <Hint
        text={t(
          getEmptyTextKey({session, isActive, hasLines: lines.length > 0}),
        )}
      />
    );
  }
  return (
    <FlashList
      {...scrollViewProps}
      role="log"
      aria-label={t('run.console')}
      data={items}
      getItemType={item => (item === failure ? 'failure' : 'line')}
      renderItem={({item}) =>
        item === failure ? (
          <FailureCard failure={item} />
        ) : (
          <ConsoleRow line={item} isNarrow={isNarrow} panelWidth={panelWidth} />
        )
      }
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
};
