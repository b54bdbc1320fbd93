import {useSelector} from 'react-redux';
import {useBackHandler} from 'hooks/useBackButton';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {ROUTES} from './routes';

/**
 * Android's Back button leads from a screen to the editor, then to Projects, then
 * out of the app. A history could lead to a screen whose project has been deleted.
 */
export function useBackNavigation(navigationRef) {
  const hasProject = useSelector(selectOpenProjectId) !== null;

  useBackHandler(() => {
    const {name} = navigationRef.getCurrentRoute();
    // The navigator closes an open drawer or a detail page.
    if (navigationRef.canGoBack() || name === ROUTES.projects) {
      return false;
    }
    navigationRef.navigate(
      hasProject && name !== ROUTES.editor ? ROUTES.editor : ROUTES.projects,
    );
    return true;
  });
}
