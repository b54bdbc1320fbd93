import {useCallback, useState} from 'react';
import {Banner} from 'common/Banner/Banner';
import {DiffView} from 'common/DiffView/DiffView';
import {getErrorMessage} from 'localization/i18n';
import {useRepositoryValue} from './useRepositoryValue';

/**
 * The diff of `change`, which is a stored FileChange or `{path, area}`, and must
 * keep its identity between renders. A collapsed diff is read when it is expanded.
 */
export const FileDiff = ({change, isInitiallyCollapsed = false}) => {
  const [isRequested, setIsRequested] = useState(!isInitiallyCollapsed);
  const readDiff = useCallback(
    repository => (isRequested ? repository.getFileDiff(change) : null),
    [change, isRequested],
  );
  const {value: diff, error} = useRepositoryValue(readDiff, {
    isImmutable: !change.area,
  });
  const kind = diff?.kind ?? 'loading';

  if (error) {
    return (
      <Banner
        tone="danger"
        message={`${change.path}: ${getErrorMessage(error)}`}
      />
    );
  }
  return (
    <DiffView
      path={change.path}
      oldText={diff?.oldText}
      newText={diff?.newText}
      status={kind === 'text' ? undefined : kind}
      isInitiallyCollapsed={isInitiallyCollapsed}
      onExpand={() => setIsRequested(true)}
    />
  );
};
