import {useEffect, useState} from 'react';
import {serializeError} from 'utils/AppError';

/**
 * Calls `loadValue`, which must be memoised, whenever it changes. Returns
 * `{value, error, isLoading, retry}`; a result of an earlier `loadValue` is never returned.
 */
export function useAsyncValue(loadValue) {
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);
  const retry = () => {
    setResult({});
    setAttemptCount(count => count + 1);
  };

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
  }, [loadValue, attemptCount]);

  return result.loadValue === loadValue
    ? {value: result.value, error: result.error, isLoading: false, retry}
    : {isLoading: true, retry};
}
