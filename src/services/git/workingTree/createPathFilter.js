import {getAncestorPaths, getParentPath} from 'utils/paths';

/** Selects `paths` and everything below them. */
export function createPathFilter(paths) {
  const selectedPaths = new Set(paths);
  const ancestorPaths = new Set(paths.flatMap(getAncestorPaths));

  function isSelected(path) {
    return (
      selectedPaths.has('') ||
      selectedPaths.has(path) ||
      (path.includes('/') && isSelected(getParentPath(path)))
    );
  }

  return {
    isSelected,
    shouldEnter: path => ancestorPaths.has(path) || isSelected(path),
  };
}
