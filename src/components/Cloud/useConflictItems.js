import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {getOriginalPath, isConflictPath} from 'services/cloud/conflictNames';
import {
  comparisonOpened,
  conflictResolutionRequested,
} from 'store/cloud/cloudSlice';
import {selectDirectoryEntries} from 'store/tree/treeSelectors';
import {getParentPath} from 'utils/paths';

/** Returns the menu items of a file that is a conflict copy or has one. */
export function useConflictItems({path, isDirectory}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const siblings = useSelector(state =>
    selectDirectoryEntries(state, getParentPath(path)),
  );
  const keepsCopy = isConflictPath(path);
  const conflictPath = keepsCopy
    ? path
    : siblings?.find(
        entry =>
          !entry.isDirectory &&
          entry.path !== path &&
          getOriginalPath(entry.path) === path,
      )?.path;

  if (isDirectory || !conflictPath) {
    return [];
  }
  return [
    {
      label: t('cloud.conflict.compare'),
      icon: 'file-compare',
      onPress: () => dispatch(comparisonOpened(conflictPath)),
    },
    {
      label: t('cloud.conflict.keepVersion'),
      icon: 'check',
      onPress: () =>
        dispatch(conflictResolutionRequested({conflictPath, keepsCopy})),
    },
  ];
}
