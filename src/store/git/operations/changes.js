import {askQuestion, confirmDestruction} from 'services/gitPrompts/questions';
import {runWithRecovery} from 'services/gitPrompts/runWithRecovery';
import {AppError} from 'utils/AppError';
import {getBaseName} from 'utils/paths';
import {draftChanged} from '../gitSlice';
import {offerStashResolution} from './mergeFlow';
import {showResult} from './showResult';

export const initRepository = ({repository}) => repository.initRepository();

export const rebuildIndex = ({repository}) => repository.rebuildIndex();

export const stagePaths = ({repository}, {paths}) =>
  repository.stagePaths(paths);

export const unstagePaths = ({repository}, {paths}) =>
  repository.unstagePaths(paths);

/** Discards exactly the listed `changes`, so a file that changes during the question is kept. */
export async function discardChanges(context, {changes}) {
  const paths = changes.map(({path}) => path);
  const untrackedCount = changes.filter(
    ({status}) => status === 'untracked',
  ).length;
  if (changes.length === 1) {
    const key = untrackedCount > 0 ? 'deleteUntracked' : 'discardFile';
    await confirmDestruction(context, key, {name: getBaseName(paths[0])});
  } else {
    const key = untrackedCount > 0 ? 'discardAndDeleteFiles' : 'discardFiles';
    await confirmDestruction(context, key, {paths, fileCount: paths.length});
  }
  await context.repository.discardPaths(paths, {
    includeUntracked: untrackedCount > 0,
  });
  showResult(context, 'discarded');
}

/** `kind` is "commit", "amend" or "merge". */
export async function commit(context, {kind, message}) {
  const {repository, dispatch} = context;
  // The store's status can predate another app's edit, so it is read again.
  const offerStaging = async () => {
    const {unstaged} = await repository.getStatus();
    const paths = unstaged.map(({path}) => path);
    if (paths.length === 0) {
      throw new AppError('GIT_NOTHING_TO_COMMIT', 'working tree is clean');
    }
    await askQuestion(context, 'stageAll', {paths});
    await repository.stagePaths(paths);
  };
  const {subject, stash} = await runWithRecovery(
    context,
    () => repository.commit({message, amend: kind === 'amend'}),
    {GIT_NOTHING_TO_COMMIT: offerStaging},
  );
  dispatch(draftChanged({kind, message: kind === 'commit' ? '' : null}));
  showResult(context, kind === 'amend' ? 'amended' : 'committed', {subject});
  await offerStashResolution(context, stash);
}

/** The undone commit's message returns to the field, above any draft. */
export async function undoCommit(context) {
  const {repository, status, drafts, dispatch} = context;
  await askQuestion(context, 'undoCommit', {
    subject: status.headMessage.split('\n')[0],
  });
  const {message} = await repository.undoCommit();
  dispatch(
    draftChanged({
      kind: 'commit',
      message: `${message.trim()}\n\n${drafts.commit}`.trim(),
    }),
  );
  showResult(context, 'commitUndone');
}
