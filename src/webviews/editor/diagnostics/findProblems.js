import {findJsonProblems} from './findJsonProblems';
import {
  findJavaScriptProblems,
  findTypeScriptProblems,
} from './findScriptProblems';
import {findYamlProblems} from './findYamlProblems';

const MAX_PROBLEM_COUNT = 100;

// One entry for each language whose table row has `isChecked`.
const CHECKERS = {
  javascript: findJavaScriptProblems,
  jsx: findJavaScriptProblems,
  typescript: (text, path) =>
    findTypeScriptProblems(text, {path, hasJsx: false}),
  tsx: (text, path) => findTypeScriptProblems(text, {path, hasJsx: true}),
  json: text => findJsonProblems(text, {allowsComments: false}),
  jsonc: text => findJsonProblems(text, {allowsComments: true}),
  yaml: findYamlProblems,
};

/** Moves a problem at the end of `text` onto the last visible character, and keeps its range on one line. */
function getVisibleRange(text, contentLength, problem) {
  const from = Math.max(0, Math.min(problem.from, contentLength - 1));
  const [firstLine] = text.slice(from, problem.to).split('\n', 1);
  return {
    from,
    to: Math.min(text.length, from + Math.max(1, firstLine.length)),
  };
}

/** Returns the syntax errors `{from, to, message}` of `text` in order, one for each position. */
export function findProblems({text, languageId, path}) {
  const contentLength = text.trimEnd().length;
  return CHECKERS[languageId](text, path)
    .slice(0, MAX_PROBLEM_COUNT)
    .map(problem => ({
      ...problem,
      ...getVisibleRange(text, contentLength, problem),
    }))
    .sort((first, second) => first.from - second.from)
    .filter(({from}, index, problems) => from !== problems[index - 1]?.from);
}
