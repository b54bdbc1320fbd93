import {createNameMatcher} from 'services/textMatching/createNameMatcher';
import {AppError} from 'utils/AppError';

const MAX_GLOB_COUNT = 100;
const ANY_DEPTH = '**';

const BRACE_GROUP = /\{([^{}]*)\}/;

/** Returns the globs that `glob` stands for: "*.{js,ts}" gives "*.js" and "*.ts". */
function expandBraces(glob) {
  const globs = [];
  const pendingGlobs = [glob];
  while (pendingGlobs.length > 0) {
    if (globs.length + pendingGlobs.length > MAX_GLOB_COUNT) {
      throw new AppError('TOO_MANY_GLOBS', `glob expands too far: ${glob}`, {
        limit: MAX_GLOB_COUNT,
      });
    }
    const pendingGlob = pendingGlobs.pop();
    const group = BRACE_GROUP.exec(pendingGlob);
    if (group) {
      for (const alternative of group[1].split(',')) {
        pendingGlobs.push(
          pendingGlob.replace(BRACE_GROUP, () => alternative.trim()),
        );
      }
    } else {
      globs.push(pendingGlob);
    }
  }
  return globs;
}

/** Splits at the commas outside braces. */
function splitGlobList(globList) {
  const globs = [''];
  let depth = 0;
  for (const character of globList) {
    depth += Number(character === '{') - Number(character === '}');
    if (character === ',' && depth <= 0) {
      globs.push('');
    } else {
      globs[globs.length - 1] += character;
    }
  }
  return globs
    .map(glob => glob.trim())
    .filter(glob => glob !== '' && glob !== '!');
}

/** Returns a predicate on a path's names: true if the glob matches the path or one of its ancestors. */
function compileGlob(glob) {
  const isAnchored = glob.replace(/\/$/, '').includes('/');
  const segments = glob
    .split('/')
    .filter(segment => segment !== '' && segment !== '.');
  const matchers = (isAnchored ? segments : [ANY_DEPTH, ...segments]).map(
    segment =>
      segment === ANY_DEPTH
        ? null
        : createNameMatcher(segment, {isCaseSensitive: false}),
  );

  return names => {
    // The indexes in `names` at which the next segment can start, ascending.
    let indexes = [0];
    for (const matchesName of matchers) {
      const [firstIndex] = indexes;
      indexes = matchesName
        ? indexes
            .filter(index => index < names.length && matchesName(names[index]))
            .map(index => index + 1)
        : [...names.keys()].slice(firstIndex);
      if (indexes.length === 0) {
        return false;
      }
    }
    return true;
  };
}

/**
 * Returns a predicate on project paths for a comma-separated list of globs, in
 * which "!" excludes. As in .gitignore, a glob without an inner "/" applies at
 * any depth, and a matched directory covers its contents. Case is ignored.
 */
export function createPathFilter(globList) {
  const globs = splitGlobList(globList).flatMap(expandBraces);
  const includes = globs.filter(glob => !glob.startsWith('!')).map(compileGlob);
  const excludes = globs
    .filter(glob => glob.startsWith('!'))
    .map(glob => compileGlob(glob.slice(1)));

  return path => {
    const names = path.split('/');
    const matchesPath = matchesGlob => matchesGlob(names);
    return (
      (includes.length === 0 || includes.some(matchesPath)) &&
      !excludes.some(matchesPath)
    );
  };
}
