import {ProjectSearch} from 'services/search/ProjectSearch';

/** Searches a test project, and resolves with the summary and `results`. */
export async function runSearch({services, id}, query, options) {
  const results = [];
  const summary = await new ProjectSearch(services, id, query).searchAllFiles({
    onResult: result => results.push(result),
    ...options,
  });
  return {...summary, results};
}

/** Returns "path:line:column" for each match. */
export function listPositions(results) {
  return results.flatMap(({path, matches}) =>
    matches.map(({line, column}) => `${path}:${line}:${column}`),
  );
}
