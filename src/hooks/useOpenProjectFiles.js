import {useSelector} from 'react-redux';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {useServices} from './useServices';

/** Returns the ProjectFiles of the open project. */
export function useOpenProjectFiles() {
  return useServices().projects.getFiles(useSelector(selectOpenProjectId));
}
