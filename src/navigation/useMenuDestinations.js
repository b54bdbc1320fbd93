import {useSelector} from 'react-redux';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {DESTINATIONS} from './destinations';

/** Returns the destinations that can open now, as `{workspace, project, app}` groups. */
export function useMenuDestinations() {
  const hasProject = useSelector(selectOpenProjectId) !== null;
  const listGroup = group =>
    DESTINATIONS.filter(
      destination =>
        destination.group === group &&
        (hasProject || !destination.needsProject),
    );
  return {
    workspace: listGroup('workspace'),
    project: listGroup('project'),
    app: listGroup('app'),
  };
}
