import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {LoadingState} from 'common/Progress/LoadingState';
import {RETENTION_DAYS} from 'services/trash/trashItems';
import {selectIsTrashVisible} from 'store/history/historySelectors';
import {
  trashClosed,
  trashDeleteRequested,
  trashRestoreRequested,
} from 'store/history/historySlice';
import {useStyles} from './styles';
import {TrashRow} from './TrashRow';
import {useTrashItems} from './useTrashItems';

const DIALOG_WIDTH = 560;

const TrashContent = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {items, error, reloadItems} = useTrashItems();
  const retention = t('trash.retention', {count: RETENTION_DAYS});

  if (error) {
    return (
      <ErrorState
        title={t('trash.loadFailed')}
        error={error}
        onRetry={reloadItems}
      />
    );
  }
  if (!items) {
    return <LoadingState />;
  }
  if (items.length === 0) {
    return (
      <EmptyState
        icon="delete-restore"
        title={t('trash.emptyTitle')}
        message={retention}
      />
    );
  }
  return (
    <>
      <AppText variant="label" color="textMuted" style={styles.caption}>
        {retention}
      </AppText>
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => (
          <TrashRow
            item={item}
            onRestore={() => dispatch(trashRestoreRequested([item]))}
            onDelete={() => dispatch(trashDeleteRequested([item]))}
          />
        )}
      />
      <View style={styles.footer}>
        <Button
          icon="delete-forever-outline"
          iconColor="danger"
          label={t('trash.deleteAll')}
          onPress={() => dispatch(trashDeleteRequested(items))}
        />
      </View>
    </>
  );
};

export const RecentlyDeletedDialog = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <Dialog
      isFullHeight
      width={DIALOG_WIDTH}
      title={t('trash.title')}
      isVisible={useSelector(selectIsTrashVisible)}
      onClose={() => dispatch(trashClosed())}>
      <TrashContent />
    </Dialog>
  );
};
