import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {IconButton} from 'common/Button/IconButton';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Header} from 'common/Header/Header';
import {LoadingState} from 'common/Progress/LoadingState';
import {RecentlyDeletedButton} from 'components/RecentlyDeleted/RecentlyDeletedButton';
import {useLayout} from 'hooks/useLayout';
import {useOverlayState} from 'hooks/useOverlayState';
import {getErrorMessage} from 'localization/i18n';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {selectActivePath} from 'store/tabs/tabsSelectors';
import {
  selectDirectoryEntries,
  selectTreeLoadError,
  selectTreeRows,
} from 'store/tree/treeSelectors';
import {treeRefreshRequested} from 'store/tree/treeSlice';
import {EntryMenu} from './EntryMenu';
import {useStyles} from './styles';
import {TreeRow} from './TreeRow';
import {useEntryCreation} from './useEntryCreation';

const TreeList = ({rows, onOpenMenu}) => {
  const styles = useStyles();
  const listRef = useRef(null);
  const revealedPathRef = useRef(null);
  const activePath = useSelector(selectActivePath);

  const revealActiveRow = useCallback(() => {
    const index = rows.findIndex(row => row.path === activePath);
    const list = listRef.current;
    if (
      index === -1 ||
      revealedPathRef.current === activePath ||
      !list.getLayout(index)
    ) {
      return;
    }
    revealedPathRef.current = activePath;
    const {startIndex, endIndex} = list.computeVisibleIndices();
    if (index < startIndex || index > endIndex) {
      list.scrollToIndex({index, viewPosition: 0.5, animated: false});
    }
  }, [rows, activePath]);
  useEffect(revealActiveRow, [revealActiveRow]);

  const renderRow = useCallback(
    ({item}) => <TreeRow row={item} onOpenMenu={onOpenMenu} />,
    [onOpenMenu],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.path}
      renderItem={renderRow}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.list}
      onLoad={revealActiveRow}
    />
  );
};

export const FileTree = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isCompact} = useLayout();
  const projectId = useSelector(selectOpenProjectId);
  const rows = useSelector(selectTreeRows);
  const isLoaded = useSelector(state =>
    Boolean(selectDirectoryEntries(state, '')),
  );
  const loadError = useSelector(selectTreeLoadError);
  const menu = useOverlayState();
  const creation = useEntryCreation('');

  return (
    <>
      <Header title={t('files.title')} hasBorder={isCompact}>
        <IconButton {...creation.newFileAction} />
        <IconButton {...creation.newDirectoryAction} />
      </Header>
      {loadError && (
        <Banner
          tone="danger"
          message={getErrorMessage(loadError)}
          actions={[
            {
              label: t('common.retry'),
              onPress: () => dispatch(treeRefreshRequested()),
            },
          ]}
        />
      )}
      {!isLoaded && !loadError && <LoadingState />}
      {isLoaded && rows.length === 0 && (
        <EmptyState
          icon="file-plus-outline"
          title={t('files.emptyTitle')}
          message={t('files.emptyMessage')}
          // Beside the editor, the editor's own empty state has this button.
          actions={
            isCompact
              ? [{...creation.newFileAction, label: t('files.createFirst')}]
              : []
          }
        />
      )}
      {rows.length > 0 && <TreeList rows={rows} onOpenMenu={menu.open} />}
      <RecentlyDeletedButton projectId={projectId} />
      {menu.subject && (
        <EntryMenu
          {...menu.subject}
          isVisible={menu.isVisible}
          onClose={menu.close}
        />
      )}
      {creation.dialog}
    </>
  );
};
