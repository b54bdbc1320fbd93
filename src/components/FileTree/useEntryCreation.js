import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useOpenProjectFiles} from 'hooks/useOpenProjectFiles';
import {useOverlayState} from 'hooks/useOverlayState';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {entryRevealed} from 'store/tree/treeSlice';
import {joinPath} from 'utils/paths';
import {EntryNameDialog} from './EntryNameDialog';

/** Returns the New file and New folder actions for `directoryPath`, and the `dialog` that they open. */
export function useEntryCreation(directoryPath) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const files = useOpenProjectFiles();
  const {subject, isVisible, key, open, close} = useOverlayState();
  const createdFilePathRef = useRef(null);
  const isDirectory = subject?.isDirectory;

  const createEntry = async name => {
    const path = joinPath(directoryPath, name);
    if (isDirectory) {
      await files.createDirectory(path);
      dispatch(entryRevealed(path));
    } else {
      await files.createFile(path);
      createdFilePathRef.current = path;
    }
  };

  // The editor can take the focus only after the dialog has released it.
  const openCreatedFile = () => {
    const path = createdFilePathRef.current;
    createdFilePathRef.current = null;
    if (path) {
      dispatch(fileOpenRequested({path, takesFocus: true}));
    }
  };

  return {
    newFileAction: {
      label: t('files.newFile'),
      icon: 'file-plus-outline',
      onPress: () => open({isDirectory: false}),
    },
    newDirectoryAction: {
      label: t('files.newFolder'),
      icon: 'folder-plus-outline',
      onPress: () => open({isDirectory: true}),
    },
    dialog: subject && (
      <EntryNameDialog
        key={key}
        directoryPath={directoryPath}
        title={t(isDirectory ? 'files.newFolder' : 'files.newFile')}
        message={
          directoryPath && t('files.createIn', {location: directoryPath})
        }
        placeholder={t(
          isDirectory ? 'files.folderPlaceholder' : 'files.filePlaceholder',
        )}
        submitLabel={t('common.create')}
        isVisible={isVisible}
        onSubmit={createEntry}
        onClose={close}
        onHidden={openCreatedFile}
      />
    ),
  };
}
