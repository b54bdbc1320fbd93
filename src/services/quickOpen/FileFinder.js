import fuzzysort from 'fuzzysort';
import {createTimeSlicer} from 'utils/createTimeSlicer';

const MAX_RESULT_COUNT = 50;
const PREPARE_BATCH_SIZE = 200;
const MATCH_OPTIONS = {limit: MAX_RESULT_COUNT, threshold: 0};
// Scores run from 0 to 1. A recent file goes first unless it matches much worse.
const RECENT_BONUS = 0.25;

/** Fuzzy search over a project's paths, with recently opened files first. */
class FileFinder {
  constructor(paths, targets, recentPaths) {
    const pathSet = new Set(paths);
    this.paths = paths;
    this.targets = fuzzysort.snapshot(targets);
    this.recentPaths = recentPaths.filter(path => pathSet.has(path));
  }

  /** Returns at most 50 `{path, indexes}`; `indexes` are the matched offsets in `path`. */
  findFiles(query) {
    if (query === '') {
      const paths = new Set([
        ...this.recentPaths,
        ...this.paths.slice(0, MAX_RESULT_COUNT),
      ]);
      return [...paths]
        .slice(0, MAX_RESULT_COUNT)
        .map(path => ({path, indexes: []}));
    }
    const toMatch = bonus => result => ({
      path: result.target,
      score: result.score + bonus,
      indexes: result.indexes,
    });
    const recentMatches = fuzzysort
      .go(query, this.recentPaths, MATCH_OPTIONS)
      .map(toMatch(RECENT_BONUS));
    const otherMatches = fuzzysort
      .go(query, this.targets, MATCH_OPTIONS)
      .filter(result => !this.recentPaths.includes(result.target))
      .map(toMatch(0));
    return [...recentMatches, ...otherMatches]
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_RESULT_COUNT);
  }
}

/** `recentPaths` starts with the most recent. */
export async function createFileFinder(paths, recentPaths) {
  const yieldIfNeeded = createTimeSlicer();
  const targets = [];
  for (const [index, path] of paths.entries()) {
    targets.push(fuzzysort.prepare(path));
    if (index % PREPARE_BATCH_SIZE === 0) {
      await yieldIfNeeded();
    }
  }
  return new FileFinder(paths, targets, recentPaths);
}
