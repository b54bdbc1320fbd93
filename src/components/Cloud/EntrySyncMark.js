import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Icon} from 'common/Icon/Icon';
import {selectEntryMark} from 'store/cloud/cloudSelectors';
import {useStyles} from './styles';

const MARKS = {
  conflict: {
    icon: 'alert-outline',
    color: 'warning',
    labelKey: 'cloud.states.conflict',
  },
  placeholder: {
    icon: 'cloud-download-outline',
    color: 'textMuted',
    labelKey: 'cloud.notDownloaded',
  },
};

/** Flags a tree row that is a conflict copy, holds one, or is not downloaded. */
export const EntrySyncMark = ({path}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const mark = MARKS[useSelector(state => selectEntryMark(state, path))];

  return mark ? (
    <View role="img" aria-label={t(mark.labelKey)} style={styles.entryMark}>
      <Icon name={mark.icon} color={mark.color} size={18} />
    </View>
  ) : null;
};
