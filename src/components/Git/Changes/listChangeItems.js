/**
 * Returns the list's items for `status`: a `{type: 'header', area, changes}` before
 * each non-empty area's `{type: 'file', area, ...change}` items. Each has a `key`.
 */
export function listChangeItems(status) {
  return ['conflicts', 'staged', 'unstaged']
    .filter(area => status[area].length > 0)
    .flatMap(area => [
      {type: 'header', key: area, area, changes: status[area]},
      ...status[area].map(change => ({
        ...change,
        type: 'file',
        key: `${area}:${change.path}`,
        area,
      })),
    ]);
}

/** Returns the item to detail: `selection`, else its file in another area, else the first. */
export function findSelectedItem(items, selection) {
  const fileItems = items.filter(({type}) => type === 'file');
  return (
    fileItems.find(({key}) => key === selection?.key) ??
    fileItems.find(({path}) => path === selection?.path) ??
    fileItems[0]
  );
}
