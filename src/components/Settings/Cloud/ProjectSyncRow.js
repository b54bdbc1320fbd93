import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Icon} from 'common/Icon/Icon';
import {SwitchRow} from 'common/List/SwitchRow';
import {SYNC_STATE_ICONS} from 'components/Cloud/syncStates';
import {getErrorMessage} from 'localization/i18n';
import {getOriginalPath} from 'services/cloud/conflictNames';
import {
  selectIsCloudAvailable,
  selectSyncState,
  selectSyncStatus,
} from 'store/cloud/cloudSelectors';
import {projectMoveRequested} from 'store/cloud/cloudSlice';
import {getBaseName} from 'utils/paths';

export const ProjectSyncRow = ({project}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isAvailable = useSelector(selectIsCloudAvailable);
  const syncState = useSelector(state => selectSyncState(state, project));
  const {error, conflictPaths = []} =
    useSelector(state => selectSyncStatus(state, project.id)) ?? {};
  const {icon, color} = SYNC_STATE_ICONS[syncState];
  const description =
    syncState === 'failed'
      ? getErrorMessage(error)
      : t(`cloud.descriptions.${syncState}`, {
          count: conflictPaths.length,
          name: getBaseName(getOriginalPath(conflictPaths[0] ?? '')),
        });

  return (
    <SwitchRow
      title={project.name}
      subtitle={description}
      leading={<Icon name={icon} color={color} />}
      value={project.storage === 'cloud'}
      disabled={!isAvailable}
      onValueChange={isSynced =>
        dispatch(
          projectMoveRequested({
            projectId: project.id,
            storage: isSynced ? 'cloud' : 'local',
          }),
        )
      }
    />
  );
};
