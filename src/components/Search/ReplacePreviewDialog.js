import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Banner} from 'common/Banner/Banner';
import {IconButton} from 'common/Button/IconButton';
import {Dialog} from 'common/Dialog/Dialog';
import {DiffView} from 'common/DiffView/DiffView';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useServices} from 'hooks/useServices';
import {getErrorMessage} from 'localization/i18n';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {countMatches} from 'store/search/searchSelectors';
import {replaceRequested} from 'store/search/searchSlice';
import {useStyles} from './styles';

const DIALOG_WIDTH = 660;
const INITIAL_FILE_COUNT = 4;

const FilePreview = ({result, query, replacement, isIncluded, onToggle}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const projectId = useSelector(selectOpenProjectId);
  const {value: texts, error} = useAsyncValue(
    useCallback(async () => {
      const {previewReplacement} =
        await import('services/search/replaceMatches');
      return previewReplacement(services, {
        projectId,
        result,
        query,
        replacement,
      });
    }, [services, projectId, result, query, replacement]),
  );

  if (error) {
    return (
      <Banner
        tone="warning"
        message={t('search.previewFailure', {
          path: result.path,
          reason: getErrorMessage(error),
        })}
        style={styles.previewBanner}
      />
    );
  }
  return (
    <View style={!isIncluded && styles.excluded}>
      <DiffView
        path={result.path}
        status={texts ? undefined : 'loading'}
        headerAccessory={
          <IconButton
            role="checkbox"
            aria-checked={isIncluded}
            label={t('search.includeFile', {path: result.path})}
            icon={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isIncluded ? 'accent' : 'textMuted'}
            onPress={onToggle}
          />
        }
        {...texts}
      />
    </View>
  );
};

/** Shows what replacing the matches of `results` would change, file by file. */
export const ReplacePreviewDialog = ({
  results,
  query,
  replacement,
  isTruncated,
  ...dialogProps
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const [excludedPaths, setExcludedPaths] = useState([]);
  const includedResults = results.filter(
    ({path}) => !excludedPaths.includes(path),
  );

  const togglePath = path =>
    setExcludedPaths(paths =>
      paths.includes(path)
        ? paths.filter(value => value !== path)
        : [...paths, path],
    );
  const replaceAction = {
    variant: 'primary',
    label: t('search.confirmReplace', {count: countMatches(includedResults)}),
    disabled: includedResults.length === 0,
    onPress: () => {
      dialogProps.onClose();
      dispatch(replaceRequested(includedResults));
    },
  };

  return (
    <Dialog
      isFullHeight
      width={DIALOG_WIDTH}
      title={t('search.previewTitle', {count: results.length})}
      actions={[replaceAction]}
      {...dialogProps}>
      <FlatList
        data={results}
        extraData={excludedPaths}
        keyExtractor={result => result.path}
        initialNumToRender={INITIAL_FILE_COUNT}
        maxToRenderPerBatch={INITIAL_FILE_COUNT}
        windowSize={5}
        contentContainerStyle={styles.previewList}
        ListHeaderComponent={
          isTruncated && (
            <AppText variant="label" color="textMuted">
              {t('search.previewTruncated')}
            </AppText>
          )
        }
        renderItem={({item}) => (
          <FilePreview
            result={item}
            query={query}
            replacement={replacement}
            isIncluded={!excludedPaths.includes(item.path)}
            onToggle={() => togglePath(item.path)}
          />
        )}
      />
    </Dialog>
  );
};
