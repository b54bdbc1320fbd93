import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useLayout} from 'hooks/useLayout';
import {useServices} from 'hooks/useServices';
import {selectDestinationRequest} from 'store/layout/layoutSelectors';
import {destinationRequested, paneOpened} from 'store/layout/layoutSlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {AppError} from 'utils/AppError';
import {getDestination} from './destinations';
import {DETAIL_ROUTE, ROUTES} from './routes';

/** Carries out `destinationRequested` actions, and moves a screen into its pane when the window widens. */
export function useDestinationRequests(navigationRef) {
  const dispatch = useDispatch();
  const {prompts} = useServices();
  const {isCompact} = useLayout();
  const request = useSelector(selectDestinationRequest);
  const hasProject = useSelector(selectOpenProjectId) !== null;
  const showsPanes = hasProject && !isCompact;

  const showDestination = useEffectEvent(({route, itemId}) => {
    const destination = getDestination(route);
    const needsProject = route === ROUTES.editor || destination.needsProject;
    if (needsProject && !hasProject) {
      navigationRef.navigate(ROUTES.projects);
      prompts.showError(
        new AppError('PROJECT_NEEDED', `route needs a project: ${route}`),
      );
    } else if (destination?.pane && showsPanes) {
      dispatch(paneOpened({position: destination.pane, id: route}));
      navigationRef.navigate(ROUTES.editor);
    } else {
      navigationRef.navigate(
        route,
        itemId && {
          screen: DETAIL_ROUTE,
          params: {itemId},
          initial: false,
          pop: true,
        },
      );
    }
  });

  useEffect(() => {
    if (request && navigationRef.isReady()) {
      showDestination(request);
    }
  }, [request, navigationRef]);

  useEffect(() => {
    const route =
      navigationRef.isReady() && navigationRef.getCurrentRoute().name;
    if (!isCompact && getDestination(route)?.pane) {
      dispatch(destinationRequested({route}));
    }
  }, [isCompact, navigationRef, dispatch]);
}
