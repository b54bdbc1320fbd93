import {ROUTES} from 'navigation/routes';
import {confirmAbort} from 'services/gitPrompts/questions';
import {destinationRequested} from 'store/layout/layoutSlice';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {getBaseName} from 'utils/paths';
import {findConflictBlocks} from 'webviews/editor/git/conflictBlocks';
import {tabSelected} from '../gitSlice';
import {offerStashResolution} from './mergeFlow';
import {showResult} from './showResult';

/** Opens the file in the editor, at its first conflict. */
export async function openConflict({repository, dispatch}, {path}) {
  const {newText} = await repository.getFileDiff({path, area: 'unstaged'});
  const [firstBlock] = findConflictBlocks(newText?.split(/\r?\n/) ?? []);
  dispatch(fileOpenRequested({path, line: firstBlock?.startLine}));
}

/** `choice` is "current" or "incoming" for that whole side, or "edited" for the saved file. */
export async function resolveConflict(context, {path, choice}) {
  await context.repository.resolveConflict(path, choice);
  showResult(context, 'resolved', {name: getBaseName(path)});
  context.dispatch(tabSelected('changes'));
  context.dispatch(destinationRequested({route: ROUTES.git}));
}

export async function abortMerge(context) {
  await confirmAbort(context, context.status.operation);
  const {stash} = await context.repository.abortMerge();
  showResult(context, 'aborted');
  await offerStashResolution(context, stash);
}
