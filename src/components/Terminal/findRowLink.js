import {findPathLink} from 'services/shell/screen/findPathLink';
import {getRowText} from 'services/shell/screen/scrollbackRows';

/** Returns the `findPathLink` result of an output row, with its `directory`, or null. */
export function findRowLink(row) {
  if (row.kind === 'command' || row.isContinuation) {
    return null;
  }
  const pathLink = findPathLink(getRowText(row));
  return pathLink && {...pathLink, directory: row.directory};
}
