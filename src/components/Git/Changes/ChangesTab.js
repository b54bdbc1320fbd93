import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from 'common/Banner/Banner';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {useLayout} from 'hooks/useLayout';
import {useOverlayState} from 'hooks/useOverlayState';
import {DetailLayout} from '../DetailLayout';
import {DetailPlaceholder} from '../DetailPlaceholder';
import {useStyles} from '../styles';
import {ChangeDetail} from './ChangeDetail';
import {AreaHeader, ChangeRow} from './ChangeRows';
import {CommitComposer} from './CommitComposer';
import {ConflictDetail, ConflictMenu, ConflictRow} from './ConflictRow';
import {findSelectedItem, listChangeItems} from './listChangeItems';

const ItemDetail = ({item, onAction}) => {
  const {t} = useTranslation();
  if (!item) {
    return <DetailPlaceholder text={t('git.changes.noSelection')} />;
  }
  return item.area === 'conflicts' ? (
    <ConflictDetail conflict={item} />
  ) : (
    <ChangeDetail item={item} onAction={onAction} />
  );
};

export const ChangesTab = ({status}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact} = useLayout();
  const selection = useOverlayState();
  const conflictMenu = useOverlayState();
  const items = useMemo(() => listChangeItems(status), [status]);
  const selectedItem = findSelectedItem(items, selection.subject);
  const {filteredPaths, skippedPaths} = status;

  const renderItem = ({item}) => {
    if (item.type === 'header') {
      return <AreaHeader area={item.area} changes={item.changes} />;
    }
    if (item.area === 'conflicts') {
      return <ConflictRow conflict={item} onOpenMenu={conflictMenu.open} />;
    }
    return (
      <ChangeRow
        item={item}
        isSelected={!isCompact && item === selectedItem}
        onPress={() => selection.open(item)}
      />
    );
  };

  return (
    <DetailLayout
      detail={
        <ItemDetail
          key={selectedItem?.key}
          item={selectedItem}
          onAction={selection.close}
        />
      }
      sheetTitle={t(
        selectedItem?.area === 'staged'
          ? 'git.changes.stagedTitle'
          : 'git.changes.unstagedTitle',
      )}
      isSheetVisible={selection.isVisible}
      onCloseSheet={selection.close}>
      {filteredPaths.length > 0 && (
        <Banner message={t('git.changes.filtered', {paths: filteredPaths})} />
      )}
      {skippedPaths.length > 0 && (
        <Banner message={t('git.changes.skipped', {paths: skippedPaths})} />
      )}
      {items.length > 0 ? (
        <FlashList
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          renderItem={renderItem}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      ) : (
        <EmptyState
          icon="check-circle-outline"
          iconColor="success"
          title={t('git.changes.emptyTitle')}
          message={t('git.changes.emptyMessage')}
        />
      )}
      <CommitComposer status={status} />
      {conflictMenu.subject && (
        <ConflictMenu
          {...conflictMenu.subject}
          isVisible={conflictMenu.isVisible}
          onClose={conflictMenu.close}
        />
      )}
    </DetailLayout>
  );
};
