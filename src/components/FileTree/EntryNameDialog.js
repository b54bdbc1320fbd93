import {useSelector} from 'react-redux';
import {NameDialog} from 'common/Dialog/NameDialog';
import {getFileNameError} from 'services/files/fileNames';
import {selectDirectoryEntries} from 'store/tree/treeSelectors';

/** A NameDialog for an entry of `directoryPath`. Its `initialName` does not count as taken. */
export const EntryNameDialog = ({directoryPath, ...dialogProps}) => {
  const siblings =
    useSelector(state => selectDirectoryEntries(state, directoryPath)) ?? [];
  const getNameError = name =>
    getFileNameError(
      name,
      siblings
        .map(entry => entry.name)
        .filter(siblingName => siblingName !== dialogProps.initialName),
    );
  return <NameDialog getNameError={getNameError} {...dialogProps} />;
};
