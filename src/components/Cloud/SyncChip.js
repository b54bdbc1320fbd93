import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from 'common/Chip/Chip';
import {selectSyncState} from 'store/cloud/cloudSelectors';
import {useStyles} from './styles';
import {SYNC_STATE_ICONS} from './syncStates';

/** The sync state on a project's card. A local project has none. */
export const SyncChip = ({project}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const syncState = useSelector(state => selectSyncState(state, project));

  return syncState === 'local' ? null : (
    <Chip
      label={t(`cloud.states.${syncState}`)}
      style={styles.chip}
      {...SYNC_STATE_ICONS[syncState]}
    />
  );
};
