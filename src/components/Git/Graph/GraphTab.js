import {FlashList} from '@shopify/flash-list';
import throttle from 'lodash.throttle';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/Progress/LoadingState';
import {useLayout} from 'hooks/useLayout';
import {useOverlayState} from 'hooks/useOverlayState';
import {tabSelected} from 'store/git/gitSlice';
import {DetailLayout} from '../DetailLayout';
import {ReadFallback} from '../ReadFallback';
import {useStyles} from '../styles';
import {useRepositoryValue} from '../useRepositoryValue';
import {CommitDetail, CommitMenu} from './CommitDetail';
import {GraphRow} from './GraphRow';
import {getLaneMetrics} from './LaneDrawing';

const PAGE_ROW_COUNT = 200;
const PAGE_INTERVAL_MS = 300;
const MIN_SINGLE_LINE_WIDTH = 1100;
const MAX_LANE_WIDTH = {stacked: 104, singleLine: 200};

/** Returns the graph's `{value, error}`, and `loadRows(count)`, which extends it. */
function useGraph() {
  const [count, setCount] = useState(PAGE_ROW_COUNT);
  const loadRows = useMemo(() => throttle(setCount, PAGE_INTERVAL_MS), []);
  useEffect(() => () => loadRows.cancel(), [loadRows]);
  const readGraph = useCallback(
    repository => repository.getGraph({count}),
    [count],
  );
  return {...useRepositoryValue(readGraph), loadRows};
}

export const GraphTab = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {isCompact, width} = useLayout();
  const selection = useOverlayState();
  const menu = useOverlayState();
  const {value: graph, error, loadRows} = useGraph();
  if (!graph) {
    return <ReadFallback error={error} />;
  }

  const {rows, hasMore, laneCount} = graph;
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="source-commit"
        title={t('git.graph.emptyTitle')}
        message={t('git.graph.emptyMessage')}
        actions={[
          {
            label: t('git.graph.showChanges'),
            onPress: () => dispatch(tabSelected('changes')),
          },
        ]}
      />
    );
  }

  const selectedRow =
    rows.find(({oid}) => oid === selection.subject) ?? rows[0];
  const isStacked = width < MIN_SINGLE_LINE_WIDTH;
  const laneMetrics = getLaneMetrics(
    laneCount,
    isStacked ? MAX_LANE_WIDTH.stacked : MAX_LANE_WIDTH.singleLine,
  );
  const openMenu = subject => {
    selection.close();
    menu.open(subject);
  };
  const renderRow = ({item}) => (
    <GraphRow
      row={item}
      laneWidth={laneMetrics.width}
      laneSpacing={laneMetrics.laneSpacing}
      isSelected={!isCompact && item === selectedRow}
      isStacked={isStacked}
      onSelect={selection.open}
    />
  );

  return (
    <DetailLayout
      isListWide
      detail={
        <CommitDetail
          key={selectedRow.oid}
          oid={selectedRow.oid}
          refs={selectedRow.refs}
          onOpenMenu={openMenu}
        />
      }
      sheetTitle={t('git.graph.commitTitle')}
      isSheetVisible={selection.isVisible}
      onCloseSheet={selection.close}>
      <FlashList
        data={rows}
        keyExtractor={row => row.oid}
        renderItem={renderRow}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListFooterComponent={hasMore ? LoadingState : null}
        onEndReachedThreshold={2}
        onEndReached={() => hasMore && loadRows(rows.length + PAGE_ROW_COUNT)}
      />
      {menu.subject && (
        <CommitMenu
          {...menu.subject}
          isVisible={menu.isVisible}
          onClose={menu.close}
        />
      )}
    </DetailLayout>
  );
};
