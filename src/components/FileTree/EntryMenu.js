import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {FileIcon} from 'common/Icon/FileIcon';
import {useConflictItems} from 'components/Cloud/useConflictItems';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useOpenProjectFiles} from 'hooks/useOpenProjectFiles';
import {useOverlayState} from 'hooks/useOverlayState';
import {formatFileSize} from 'localization/formatters';
import {fileHistoryOpened} from 'store/history/historySlice';
import {selectOpenProject} from 'store/projects/projectsSelectors';
import {
  entryDeleteRequested,
  entryDuplicateRequested,
} from 'store/tree/treeSlice';
import {getParentPath, joinPath} from 'utils/paths';
import {EntryNameDialog} from './EntryNameDialog';
import {MoveDialog} from './MoveDialog';
import {useEntryCreation} from './useEntryCreation';
import {useSystemFileItems} from './useSystemFileItems';

/** The context menu of a tree row, with the dialogs that it opens. */
export const EntryMenu = ({entry, ...menuProps}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const files = useOpenProjectFiles();
  const {name, path, isDirectory} = entry;
  const parentPath = getParentPath(path);
  const creation = useEntryCreation(isDirectory ? path : parentPath);
  const systemFileItems = useSystemFileItems(project.id, path);
  const conflictItems = useConflictItems(entry);
  const renameDialog = useOverlayState();
  const moveDialog = useOverlayState();

  const {value: diskEntry} = useAsyncValue(
    useCallback(
      async () =>
        menuProps.isVisible && !isDirectory ? files.getEntry(path) : null,
      [files, path, isDirectory, menuProps.isVisible],
    ),
  );
  const subtitle = [
    parentPath || project.name,
    diskEntry && formatFileSize(diskEntry.size),
  ]
    .filter(Boolean)
    .join(' · ');

  const renameEntry = async newName => {
    if (newName !== name) {
      await files.move(path, joinPath(parentPath, newName));
    }
  };

  const items = [
    ...conflictItems,
    {...creation.newFileAction, startsGroup: conflictItems.length > 0},
    creation.newDirectoryAction,
    {
      label: t('common.rename'),
      icon: 'pencil-outline',
      onPress: () => renameDialog.open(),
    },
    {
      label: t('files.move'),
      icon: 'folder-move-outline',
      onPress: () => moveDialog.open(),
    },
    {
      label: t('files.copy'),
      icon: 'content-duplicate',
      onPress: () => dispatch(entryDuplicateRequested(path)),
    },
    !isDirectory && {
      label: t('commands.showFileHistory'),
      icon: 'history',
      onPress: () => dispatch(fileHistoryOpened(path)),
    },
    ...systemFileItems,
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      startsGroup: true,
      onPress: () => dispatch(entryDeleteRequested(path)),
    },
  ];

  return (
    <>
      <ActionMenu
        title={name}
        subtitle={subtitle}
        leading={<FileIcon path={path} isDirectory={isDirectory} size={26} />}
        items={items}
        {...menuProps}
      />
      {creation.dialog}
      <EntryNameDialog
        key={`rename${renameDialog.key}`}
        directoryPath={parentPath}
        title={t('files.renameTitle', {name})}
        submitLabel={t('common.rename')}
        initialName={name}
        isVisible={renameDialog.isVisible}
        onSubmit={renameEntry}
        onClose={renameDialog.close}
      />
      {moveDialog.key > 0 && (
        <MoveDialog
          key={`move${moveDialog.key}`}
          entry={entry}
          isVisible={moveDialog.isVisible}
          onClose={moveDialog.close}
        />
      )}
    </>
  );
};
