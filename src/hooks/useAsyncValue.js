import {useEffect, useState} from 'react';
import {serializeError} from 'utils/AppError';

/**
 * Calls `loadValue`, which must be memoised, whenever it changes. Returns
 * `{value, error, isLoading}`; a result of an earlier `loadValue` is never returned.
 */
export function useAsyncValue(loadValue) {
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const storeResult = fields =>
      isCurrent && setResult({loadValue, ...fields});
    loadValue().then(
      value => storeResult({value}),
      error => storeResult({error: serializeError(error)}),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return result.loadValue === loadValue
    ? {value: result.value, error: result.error, isLoading: false}
    : {isLoading: true};
}
