import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/Button/IconButton';
import {FileIcon} from 'common/Icon/FileIcon';
import {Icon} from 'common/Icon/Icon';
import {useLayout} from 'hooks/useLayout';
import {formatRelativeTime} from 'localization/formatters';
import {
  getItemName,
  getRemainingDays,
  isProjectItem,
} from 'services/trash/trashItems';
import {getParentPath, joinPath} from 'utils/paths';
import {useStyles} from './styles';

export const TrashRow = ({item, onRestore, onDelete}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact} = useLayout();
  const {path, projectName, isDirectory, deletedAt} = item;
  const name = getItemName(item);
  const restoreLabel = t('trash.restoreItem', {name});
  const isProject = isProjectItem(item);

  return (
    <View style={styles.row}>
      {isProject ? (
        <Icon name="view-grid-outline" color="accentText" size={24} />
      ) : (
        <FileIcon path={path} isDirectory={isDirectory} size={24} />
      )}
      <View style={styles.rowText}>
        <AppText weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <AppText
          variant="small"
          color="textMuted"
          numberOfLines={1}
          ellipsizeMode="middle">
          {isProject
            ? t('trash.project')
            : joinPath(projectName, getParentPath(path))}
        </AppText>
        <AppText variant="small" color="textMuted">
          {t('trash.age', {
            time: formatRelativeTime(deletedAt),
            count: getRemainingDays(item),
          })}
        </AppText>
      </View>
      {isCompact ? (
        <IconButton
          icon="restore"
          color="accentText"
          label={restoreLabel}
          onPress={onRestore}
        />
      ) : (
        <Button
          variant="tonal"
          label={t('trash.restore')}
          aria-label={restoreLabel}
          onPress={onRestore}
        />
      )}
      <IconButton
        icon="delete-forever-outline"
        label={t('trash.deleteItem', {name})}
        onPress={onDelete}
      />
    </View>
  );
};
