import {FlashList} from '@shopify/flash-list';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {LoadingState} from 'common/Progress/LoadingState';
import {
  countMatches,
  selectSearch,
  selectSearchRows,
} from 'store/search/searchSelectors';
import {searchRequested} from 'store/search/searchSlice';
import {useTheme} from 'theme/useTheme';
import {FileRow, MatchRow} from './ResultRows';
import {useStyles} from './styles';

const SKIP_REASONS = [
  'ignoredDirectories',
  'ignoredFiles',
  'binary',
  'tooLarge',
  'unreadable',
  'longLines',
];

const getRowKey = ({result, match}) =>
  match
    ? `${match.line}:${match.column}:${result.path}`
    : `file:${result.path}`;
const getRowType = row => (row.match ? 'match' : 'file');

function describeCoverage(t, {searchedCount, skippedCounts}) {
  const skippedParts = SKIP_REASONS.filter(reason => skippedCounts[reason]).map(
    reason => t(`search.skipped.${reason}`, {count: skippedCounts[reason]}),
  );
  const searched = t('search.searched', {count: searchedCount});
  return skippedParts.length > 0
    ? `${searched} ${t('search.skippedList', {list: skippedParts.join(', ')})}`
    : searched;
}

const ResultList = ({onPreview}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {results, summary, isSearching} = useSelector(selectSearch);
  const rows = useSelector(selectSearchRows);
  const renderRow = useCallback(
    ({item}) =>
      item.match ? (
        <MatchRow {...item} />
      ) : (
        <FileRow {...item} onPreview={onPreview} />
      ),
    [onPreview],
  );

  return (
    <>
      <View style={styles.status}>
        <AppText
          aria-live="polite"
          variant="small"
          color="textMuted"
          style={styles.statusText}>
          {t(summary?.isTruncated ? 'search.truncated' : 'search.resultCount', {
            matches: t('search.matchCount', {count: countMatches(results)}),
            files: t('search.fileCount', {count: results.length}),
          })}
        </AppText>
        {isSearching && (
          <ActivityIndicator
            aria-label={t('search.searching')}
            size="small"
            color={colors.textMuted}
          />
        )}
      </View>
      <FlashList
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="always"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListFooterComponent={
          summary && (
            <AppText variant="small" color="textMuted" style={styles.notice}>
              {describeCoverage(t, summary)}
            </AppText>
          )
        }
      />
    </>
  );
};

/** The results, or the state that stands in for them. `onPreview(results)` opens the replace preview. */
export const SearchResults = ({onPreview}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {query, results, summary, error} = useSelector(selectSearch);

  if (query.text === '') {
    return (
      <EmptyState
        icon="magnify"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  if (error) {
    // An invalid query is explained under its field.
    return (
      !error.details.field && (
        <ErrorState
          title={t('search.failed')}
          error={error}
          onRetry={() => dispatch(searchRequested())}
        />
      )
    );
  }
  if (results.length > 0) {
    return <ResultList onPreview={onPreview} />;
  }
  return summary ? (
    <EmptyState
      icon="text-search"
      title={t('search.noResults')}
      message={describeCoverage(t, summary)}
    />
  ) : (
    <LoadingState />
  );
};
