import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  selectChangedDirectories,
  selectFileStatuses,
} from 'store/git/gitSelectors';
import {useStyles} from '../styles';
import {StatusLetter} from './StatusLetter';

/** A file's status letter, or a dot for a directory with changes inside. */
export const TreeStatus = ({path, isDirectory}) => {
  const styles = useStyles();
  const status = useSelector(state => selectFileStatuses(state).get(path));
  const containsChanges = useSelector(
    state => isDirectory && selectChangedDirectories(state).has(path),
  );

  if (containsChanges) {
    return <View style={styles.directoryDot} />;
  }
  return status && <StatusLetter status={status} />;
};
