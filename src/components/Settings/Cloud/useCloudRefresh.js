import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {cloudRefreshRequested} from 'store/cloud/cloudSlice';
import {selectIsForeground} from 'store/lifecycle/lifecycleSelectors';

/** Looks up the cloud's availability on mount, and on return from the system settings. */
export function useCloudRefresh() {
  const dispatch = useDispatch();
  const isForeground = useSelector(selectIsForeground);
  useEffect(() => {
    if (isForeground) {
      dispatch(cloudRefreshRequested());
    }
  }, [dispatch, isForeground]);
}
