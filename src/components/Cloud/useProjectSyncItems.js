import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectSyncState} from 'store/cloud/cloudSelectors';
import {
  deletionReviewRequested,
  projectMoveRequested,
  syncRequested,
} from 'store/cloud/cloudSlice';

/** Returns the cloud items of a project's menu. */
export function useProjectSyncItems(project) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const syncState = useSelector(state => selectSyncState(state, project));
  const projectId = project.id;
  const createItem = (labelKey, icon, action) => ({
    label: t(labelKey),
    icon,
    onPress: () => dispatch(action),
  });

  if (syncState === 'local') {
    return [
      createItem(
        'cloud.startSyncing',
        'cloud-upload-outline',
        projectMoveRequested({projectId, storage: 'cloud'}),
      ),
    ];
  }
  if (project.isUnavailable) {
    return [];
  }
  return [
    syncState === 'paused'
      ? createItem(
          'cloud.reviewDeletion',
          'delete-alert-outline',
          deletionReviewRequested(projectId),
        )
      : createItem('cloud.syncNow', 'sync', syncRequested(projectId)),
    createItem(
      'cloud.stopSyncing',
      'cloud-off-outline',
      projectMoveRequested({projectId, storage: 'local'}),
    ),
  ];
}
