import {useDispatch} from 'react-redux';
import {ROUTES} from 'navigation/routes';
import {destinationRequested} from 'store/layout/layoutSlice';

export function useOpenProviderSettings() {
  const dispatch = useDispatch();
  return () =>
    dispatch(
      destinationRequested({route: ROUTES.settings, itemId: 'aiProviders'}),
    );
}
