import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {LoadingState} from 'common/Progress/LoadingState';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {getErrorMessage} from 'localization/i18n';
import {DiffHeader} from './DiffHeader';
import {DiffRows} from './DiffRows';
import {useStyles} from './styles';

const MAX_TEXT_LENGTH = 2 * 1024 * 1024;

function useDiff(oldText, newText, isEnabled) {
  return useAsyncValue(
    useCallback(async () => {
      if (!isEnabled) {
        return null;
      }
      const {computeDiff} = await import('services/diff/computeDiff');
      return computeDiff(oldText, newText);
    }, [oldText, newText, isEnabled]),
  );
}

const DiffNotice = ({message}) => (
  <AppText variant="label" color="textMuted" style={useStyles().notice}>
    {message}
  </AppText>
);

const DiffBody = ({status, diff, error, ...rowsProps}) => {
  const {t} = useTranslation();
  if (error) {
    return <DiffNotice message={getErrorMessage(error)} />;
  }
  if (status && status !== 'loading') {
    return <DiffNotice message={t(`diff.${status}`)} />;
  }
  if (!diff) {
    return <LoadingState />;
  }
  if (diff.changes.length === 0) {
    return <DiffNotice message={t('diff.unchanged')} />;
  }
  return <DiffRows diff={diff} {...rowsProps} />;
};

/**
 * A collapsible card with the difference between two versions of the file at
 * `path`. It does not scroll; a long difference is drawn a page at a time.
 *
 * `status` ("loading", "binary", "tooLarge" or "submodule") stands in for the
 * texts. `firstLineNumber` numbers an excerpt, and `headerAccessory` holds the
 * caller's buttons.
 */
export const DiffView = ({
  path,
  oldText,
  newText,
  status,
  firstLineNumber = 1,
  isInitiallyCollapsed = false,
  onExpand,
  headerAccessory,
}) => {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(!isInitiallyCollapsed);
  const isTooLarge = [oldText, newText].some(
    text => text?.length > MAX_TEXT_LENGTH,
  );
  const bodyStatus = status ?? (isTooLarge ? 'tooLarge' : null);
  const {value: diff, error} = useDiff(
    oldText ?? '',
    newText ?? '',
    !bodyStatus,
  );

  const toggleExpanded = () => {
    setIsExpanded(!isExpanded);
    if (!isExpanded) {
      onExpand?.();
    }
  };

  return (
    <View style={styles.card}>
      <DiffHeader
        path={path}
        diff={diff}
        isExpanded={isExpanded}
        accessory={headerAccessory}
        onPress={toggleExpanded}
      />
      {isExpanded && (
        <View style={styles.body}>
          <DiffBody
            path={path}
            status={bodyStatus}
            diff={diff}
            error={error}
            firstLineNumber={firstLineNumber}
          />
        </View>
      )}
    </View>
  );
};
