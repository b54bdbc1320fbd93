import {useSelector} from 'react-redux';
import {NameDialog} from 'common/Dialog/NameDialog';
import {getProjectNameError} from 'services/files/fileNames';
import {selectTakenProjectNames} from 'store/projects/projectsSelectors';

/** A NameDialog with the rules for project names. `ownName` does not count as taken. */
export const ProjectNameDialog = ({ownName, ...dialogProps}) => {
  const takenNames = useSelector(selectTakenProjectNames).filter(
    name => name !== ownName,
  );
  return (
    <NameDialog
      getNameError={name => getProjectNameError(name, takenNames)}
      {...dialogProps}
    />
  );
};
