import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOperationRunning} from 'store/git/gitSelectors';
import {operationRequested} from 'store/git/gitSlice';

/** Returns `runOperation(name, parameters?)` for the operations in store/git/operations. */
export function useGitOperation() {
  const dispatch = useDispatch();
  return useCallback(
    (name, parameters = {}) => dispatch(operationRequested({name, parameters})),
    [dispatch],
  );
}

export const useIsOperationRunning = name =>
  useSelector(state => selectIsOperationRunning(state, name));
