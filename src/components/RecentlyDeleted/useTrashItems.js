import throttle from 'lodash.throttle';
import {useCallback, useEffect, useState} from 'react';
import {useServices} from 'hooks/useServices';
import {serializeError} from 'utils/AppError';

// Deleting many files reports a change for each.
const RELOAD_INTERVAL_MS = 200;

/** Returns `{items, error, reloadItems}`, kept current. `items` is undefined until the first load. */
export function useTrashItems() {
  const {trash} = useServices();
  const [result, setResult] = useState({});
  const reloadItems = useCallback(() => {
    trash.listItems().then(
      items => setResult({items}),
      error => setResult({error: serializeError(error)}),
    );
  }, [trash]);

  useEffect(() => {
    const scheduleReload = throttle(reloadItems, RELOAD_INTERVAL_MS);
    reloadItems();
    trash.on('changed', scheduleReload);
    return () => {
      trash.off('changed', scheduleReload);
      scheduleReload.cancel();
    };
  }, [trash, reloadItems]);

  return {...result, reloadItems};
}
