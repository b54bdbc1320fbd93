import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {trashOpened} from 'store/history/historySlice';
import {useStyles} from './styles';
import {useTrashItems} from './useTrashItems';

/** Ends the workspace and the file tree while there is something to restore. With `projectId`, only its items count. */
export const RecentlyDeletedButton = ({projectId}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {items = []} = useTrashItems();

  return (
    items.some(item => !projectId || item.projectId === projectId) && (
      <Button
        variant="plain"
        icon="delete-restore"
        label={t('trash.title')}
        style={styles.link}
        onPress={() => dispatch(trashOpened())}
      />
    )
  );
};
