import {ChangeSet} from '@codemirror/state';
import {createLineMatcher} from 'services/textMatching/createLineMatcher';
import {expandReplacement} from 'services/textMatching/expandReplacement';
import {AppError, serializeError} from 'utils/AppError';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {createStaleError, openFileForEdit} from './openFileForEdit';

/** Matches each listed line again, so that only what the user saw is replaced. */
async function createChangeSet(
  text,
  {path, matches},
  {query, replacement, matcher},
) {
  const yieldIfNeeded = createTimeSlicer();
  const changes = [];
  let line = null;
  let matchesByColumn = null;
  for (const match of matches) {
    await yieldIfNeeded();
    if (match.line > text.lines) {
      throw createStaleError(path);
    }
    if (line?.number !== match.line) {
      line = text.line(match.line);
      matchesByColumn = new Map(
        matcher.findMatches(line.text).map(found => [found.from + 1, found]),
      );
    }
    const currentMatch = matchesByColumn.get(match.column);
    if (currentMatch?.groups[0] !== match.groups[0]) {
      throw createStaleError(path);
    }
    changes.push({
      from: line.from + currentMatch.from,
      to: line.from + currentMatch.to,
      insert: expandReplacement(replacement, currentMatch, query),
    });
  }
  return ChangeSet.of(changes, text.length);
}

const compileRequest = ({query, replacement}) => ({
  query,
  replacement,
  matcher: createLineMatcher(query.text, query),
});

const hashText = ({hashBytes}, text) =>
  hashBytes(new TextEncoder().encode(text.toString()));

/** One file's failure does not stop the others. */
async function editEachFile(
  services,
  items,
  editFile,
  {signal, onProgress} = {},
) {
  const yieldIfNeeded = createTimeSlicer();
  const outcome = {edits: [], failures: []};
  await services.documents.syncPage();
  for (const [index, item] of items.entries()) {
    await yieldIfNeeded();
    if (signal?.aborted) {
      break;
    }
    try {
      outcome.edits.push(await editFile(item));
    } catch (error) {
      outcome.failures.push({path: item.path, error: serializeError(error)});
    }
    onProgress?.((index + 1) / items.length);
  }
  return outcome;
}

/** Resolves with the `{oldText, newText}` of one result's file, and changes nothing. */
export async function previewReplacement(
  services,
  {projectId, result, ...request},
) {
  const {text} = await openFileForEdit(services, projectId, result.path);
  const changeSet = await createChangeSet(
    text,
    result,
    compileRequest(request),
  );
  return {oldText: text.toString(), newText: changeSet.apply(text).toString()};
}

/**
 * Replaces the matches of `results`, and resolves with `{edits, failures}`. An
 * edit has `path` and `matchCount`, and is the input of `undoReplacement`; a
 * failure is `{path, error}`. An aborted `options.signal` ends it after the current file.
 */
export function replaceMatches(
  services,
  {projectId, results, ...request},
  options,
) {
  const compiledRequest = compileRequest(request);

  async function replaceInFile(result) {
    const {path, matches} = result;
    const {text, applyChanges} = await openFileForEdit(
      services,
      projectId,
      path,
    );
    const changeSet = await createChangeSet(text, result, compiledRequest);
    const newTextHash = await hashText(services, changeSet.apply(text));
    await applyChanges(changeSet);
    return {
      path,
      matchCount: matches.length,
      newTextHash,
      inverseChangeSet: changeSet.invert(text),
    };
  }

  return editEachFile(services, results, replaceInFile, options);
}

/** Reverts `edits`, except in files that have changed since. Resolves like `replaceMatches`. */
export function undoReplacement(services, {projectId, edits}, options) {
  return editEachFile(
    services,
    edits,
    async edit => {
      const {text, applyChanges} = await openFileForEdit(
        services,
        projectId,
        edit.path,
      );
      if ((await hashText(services, text)) !== edit.newTextHash) {
        throw new AppError(
          'REPLACE_UNDO_STALE',
          `${edit.path} differs from newTextHash`,
        );
      }
      await applyChanges(edit.inverseChangeSet);
      return edit;
    },
    options,
  );
}
