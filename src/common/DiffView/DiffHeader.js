import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {FileIcon} from 'common/Icon/FileIcon';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

export const DiffHeader = ({path, diff, isExpanded, accessory, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {addedCount, removedCount} = diff ?? {};

  return (
    <View style={styles.header}>
      <Touchable
        label={path}
        aria-expanded={isExpanded}
        accessibilityHint={
          diff ? t('diff.counts', {addedCount, removedCount}) : undefined
        }
        style={styles.headerButton}
        onPress={onPress}>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={18} />
        <FileIcon path={path} size={18} />
        <AppText
          variant="label"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.path}>
          {path}
        </AppText>
        {addedCount > 0 && (
          <AppText variant="code" color="success">{`+${addedCount}`}</AppText>
        )}
        {removedCount > 0 && (
          <AppText variant="code" color="danger">{`-${removedCount}`}</AppText>
        )}
      </Touchable>
      {accessory}
    </View>
  );
};
