import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Banner} from 'common/Banner/Banner';
import {Dialog} from 'common/Dialog/Dialog';
import {Icon} from 'common/Icon/Icon';
import {ListRow} from 'common/List/ListRow';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useOpenProjectFiles} from 'hooks/useOpenProjectFiles';
import {useServices} from 'hooks/useServices';
import {getErrorMessage} from 'localization/i18n';
import {sortEntries} from 'services/files/sortEntries';
import {selectOpenProject} from 'store/projects/projectsSelectors';
import {entryRevealed} from 'store/tree/treeSlice';
import {serializeError} from 'utils/AppError';
import {getParentPath, joinPath} from 'utils/paths';
import {useStyles} from './styles';

/** Browses the project's directories for the destination of `entry`. */
export const MoveDialog = ({entry, ...dialogProps}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {prompts} = useServices();
  const project = useSelector(selectOpenProject);
  const files = useOpenProjectFiles();
  const [directoryPath, setDirectoryPath] = useState(getParentPath(entry.path));
  const [moveError, setMoveError] = useState(null);

  const {value: directories, error: listError} = useAsyncValue(
    useCallback(async () => {
      const entries = await files.listDirectory(directoryPath);
      return sortEntries(
        entries.filter(
          ({isDirectory, name, path}) =>
            isDirectory && name !== '.git' && path !== entry.path,
        ),
      );
    }, [files, directoryPath, entry.path]),
  );

  const openDirectory = path => {
    setDirectoryPath(path);
    setMoveError(null);
  };

  const moveEntry = async () => {
    const destinationPath = joinPath(directoryPath, entry.name);
    try {
      await files.move(entry.path, destinationPath);
      dispatch(entryRevealed(destinationPath));
      dialogProps.onClose();
      prompts.showToast(t('files.moved', {name: entry.name}));
    } catch (error) {
      setMoveError(serializeError(error));
    }
  };

  const visibleError = moveError ?? listError;
  const moveAction = {
    label: t('files.moveHere'),
    variant: 'primary',
    disabled: directoryPath === getParentPath(entry.path),
    onPress: moveEntry,
  };
  const parentRow = directoryPath !== '' && (
    <ListRow
      title={t('files.parentFolder')}
      leading={<Icon name="arrow-up-left" />}
      style={styles.destinationRow}
      onPress={() => openDirectory(getParentPath(directoryPath))}
    />
  );

  return (
    <Dialog
      isFullHeight
      title={t('files.moveTitle', {name: entry.name})}
      actions={[moveAction]}
      {...dialogProps}>
      <AppText
        variant="label"
        color="textMuted"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.destinationPath}>
        {joinPath(project.name, directoryPath).replaceAll('/', ' / ')}
      </AppText>
      {visibleError && (
        <Banner tone="danger" message={getErrorMessage(visibleError)} />
      )}
      {parentRow}
      <FlatList
        data={directories}
        keyExtractor={directory => directory.path}
        renderItem={({item}) => (
          <ListRow
            hasChevron
            title={item.name}
            leading={<Icon name="folder" />}
            style={styles.destinationRow}
            onPress={() => openDirectory(item.path)}
          />
        )}
        ListEmptyComponent={
          directories && (
            <AppText
              variant="label"
              color="textMuted"
              style={styles.noDirectories}>
              {t('files.noFolders')}
            </AppText>
          )
        }
      />
    </Dialog>
  );
};
