import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from 'hooks/useServices';
import {
  selectIsGitScreenVisible,
  selectStatusVersion,
} from 'store/git/gitSelectors';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {serializeError} from 'utils/AppError';

/**
 * Returns the `{value, error}` of `readValue(repository)`, which must be memoised.
 * It is read again with each status while the Git screen shows, unless
 * `isImmutable`. The previous result stays until the next one arrives.
 */
export function useRepositoryValue(readValue, {isImmutable = false} = {}) {
  const {loadGit} = useServices();
  const projectId = useSelector(selectOpenProjectId);
  const isVisible = useSelector(
    state => isImmutable || selectIsGitScreenVisible(state),
  );
  const version = useSelector(state =>
    isImmutable ? 0 : selectStatusVersion(state),
  );
  const [result, setResult] = useState({});

  // The repository answers in order, so the last result is the newest.
  useEffect(() => {
    if (isVisible) {
      loadGit()
        .then(git => readValue(git.getRepository(projectId)))
        .then(
          value => setResult({value}),
          error => setResult({error: serializeError(error)}),
        );
    }
  }, [loadGit, projectId, readValue, isVisible, version]);

  return result;
}
