import {lazy, Suspense} from 'react';
import {LoadingState} from 'common/Progress/LoadingState';

/**
 * Returns a component whose code is evaluated on first render: the export
 * `exportName` of `importModule()`. It shows `fallback` meanwhile.
 */
export function createLazyComponent(
  importModule,
  exportName,
  {fallback = <LoadingState />} = {},
) {
  const LoadedComponent = lazy(async () => ({
    default: (await importModule())[exportName],
  }));

  return function LazyComponent(props) {
    return (
      <Suspense fallback={fallback}>
        <LoadedComponent {...props} />
      </Suspense>
    );
  };
}
