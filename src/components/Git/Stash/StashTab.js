import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {IconTile} from 'common/Icon/IconTile';
import {useLayout} from 'hooks/useLayout';
import {useOverlayState} from 'hooks/useOverlayState';
import {DetailLayout} from '../DetailLayout';
import {DetailPlaceholder} from '../DetailPlaceholder';
import {formatAge} from '../formatters';
import {GitRow} from '../GitRow';
import {ReadFallback} from '../ReadFallback';
import {useStyles} from '../styles';
import {useGitOperation} from '../useGitOperation';
import {useRepositoryValue} from '../useRepositoryValue';
import {StashComposer} from './StashComposer';
import {StashDetail} from './StashDetail';

const listStashes = repository => repository.listStashes();

const StashRow = ({entry, isSelected, onPress}) => {
  const {t} = useTranslation();
  const runOperation = useGitOperation();
  return (
    <GitRow
      title={entry.label}
      subtitle={[formatAge(entry.timestamp), entry.branch]
        .filter(Boolean)
        .join(' · ')}
      leading={<IconTile name="archive-outline" size={36} />}
      isSelected={isSelected}
      onPress={onPress}>
      <Button
        variant="plain"
        label={t('git.stash.pop')}
        accessibilityHint={entry.label}
        onPress={() => runOperation('popStash', {entry})}
      />
    </GitRow>
  );
};

export const StashTab = ({status}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact} = useLayout();
  const selection = useOverlayState();
  const {value: entries, error} = useRepositoryValue(listStashes);
  if (!entries) {
    return <ReadFallback error={error} />;
  }

  const selectedEntry =
    entries.find(({commit}) => commit === selection.subject) ?? entries[0];
  const detail = selectedEntry ? (
    <StashDetail
      key={selectedEntry.commit}
      entry={selectedEntry}
      onAction={selection.close}
    />
  ) : (
    <DetailPlaceholder text={t('git.stash.noSelection')} />
  );

  return (
    <DetailLayout
      detail={detail}
      sheetTitle={t('git.stash.entryTitle')}
      isSheetVisible={selection.isVisible}
      onCloseSheet={selection.close}>
      {entries.length > 0 ? (
        <FlashList
          data={entries}
          keyExtractor={entry => entry.label}
          renderItem={({item}) => (
            <StashRow
              entry={item}
              isSelected={!isCompact && item === selectedEntry}
              onPress={() => selection.open(item.commit)}
            />
          )}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      ) : (
        <EmptyState
          icon="archive-outline"
          title={t('git.stash.emptyTitle')}
          message={t('git.stash.emptyMessage')}
        />
      )}
      <StashComposer status={status} />
    </DetailLayout>
  );
};
