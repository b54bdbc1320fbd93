import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {selectSyncState} from 'store/cloud/cloudSelectors';
import {deletionReviewRequested} from 'store/cloud/cloudSlice';
import {useStyles} from '../styles';

/** Reopens the deletion question of a paused project. Any other project has no banner. */
export const PausedProjectBanner = ({project}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const syncState = useSelector(state => selectSyncState(state, project));
  const reviewAction = {
    label: t('cloud.reviewDeletion'),
    onPress: () => dispatch(deletionReviewRequested(project.id)),
  };

  return (
    syncState === 'paused' && (
      <Banner
        tone="warning"
        message={t('cloud.pausedNotice', {name: project.name})}
        actions={[reviewAction]}
        style={styles.banner}
      />
    )
  );
};
