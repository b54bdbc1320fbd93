import {normalizeProjectPath} from 'services/files/projectPaths';
import {AppError} from 'utils/AppError';
import {COMMAND_DEFINITIONS, findCommandDefinition} from './commandDefinitions';
import {expandTilde} from './syntax/expandWord';
import {CONTROL_OPERATORS} from './syntax/parseCommandLine';
import {getWordText, tokenizeCommandLine} from './syntax/tokenizeCommandLine';

const escapeWord = text =>
  text.replace(/[\s\\'"`$|&;<>()*?[\]{}#!~“”„‘’—]/g, '\\$&');

const getName = ({name}) => name;

// Returns the word that ends at the cursor, and the words of its command before it.
function readCursorContext(textBeforeCursor) {
  const tokens = tokenizeCommandLine(textBeforeCursor, {isIncomplete: true});
  const cursor = textBeforeCursor.length;
  const word = tokens.at(-1)?.to === cursor ? tokens.pop() : null;
  const commandTokens = tokens.slice(
    tokens.findLastIndex(token => CONTROL_OPERATORS.includes(token.operator)) +
      1,
  );
  return {
    from: word?.from ?? cursor,
    prefix: word ? getWordText({parts: expandTilde(word.parts)}) : '',
    precedingWords: commandTokens.filter(token => token.parts).map(getWordText),
    isRedirectTarget: commandTokens.at(-1)?.operator !== undefined,
  };
}

async function listPaths(shell, prefix, {isDirectoryOnly} = {}) {
  const directory = prefix.slice(0, prefix.lastIndexOf('/') + 1);
  const path = normalizeProjectPath(directory, shell.workingDirectory);
  if (!(await shell.files.getEntry(path))?.isDirectory) {
    return [];
  }
  const showsHidden = prefix[directory.length] === '.';
  const entries = await shell.files.listDirectory(path);
  return entries
    .filter(entry => showsHidden || !entry.name.startsWith('.'))
    .filter(entry => entry.isDirectory || !isDirectoryOnly)
    .map(entry => directory + entry.name + (entry.isDirectory ? '/' : ''));
}

async function listBranchNames({services, projectId}) {
  const git = await services.loadGit();
  const {local, remote} = await git.getRepository(projectId).listBranches();
  return [...local, ...remote].map(getName);
}

async function listCandidates(shell, cursorContext) {
  const {prefix, precedingWords, isRedirectTarget} = cursorContext;
  const [name, subcommandName] = precedingWords;
  if (isRedirectTarget) {
    return listPaths(shell, prefix);
  }
  if (name === undefined || name === 'help') {
    return COMMAND_DEFINITIONS.map(getName);
  }
  const command = findCommandDefinition(name);
  if (command?.subcommands && subcommandName === undefined) {
    return command.subcommands.map(getName);
  }
  const definition = command?.subcommands
    ? findCommandDefinition(subcommandName, command.subcommands)
    : command;
  if (definition && prefix.startsWith('-')) {
    return definition.options.flatMap(option => option.flags);
  }
  if (definition?.takesBranches && !precedingWords.includes('--')) {
    const branchNames = await listBranchNames(shell);
    if (branchNames.some(branchName => branchName.startsWith(prefix))) {
      return branchNames;
    }
  }
  return listPaths(shell, prefix, {isDirectoryOnly: name === 'cd'});
}

// A phone keyboard makes capitals slow, so letter case counts only if it selects something.
function filterByPrefix(candidates, prefix) {
  const exactMatches = candidates.filter(text => text.startsWith(prefix));
  return exactMatches.length > 0
    ? exactMatches
    : candidates.filter(text =>
        text.toLowerCase().startsWith(prefix.toLowerCase()),
      );
}

function getCommonPrefix(sortedTexts) {
  const firstCharacters = [...sortedTexts[0]];
  const lastCharacters = [...sortedTexts.at(-1)];
  const length = firstCharacters.findIndex(
    (character, index) => character !== lastCharacters[index],
  );
  return length < 0
    ? sortedTexts[0]
    : firstCharacters.slice(0, length).join('');
}

const getLastSegment = path => /[^/]*\/?$/.exec(path)[0];

async function findCompletion(shell, textBeforeCursor) {
  const cursorContext = readCursorContext(textBeforeCursor);
  const {from, prefix} = cursorContext;
  const candidates = await listCandidates(shell, cursorContext);
  const matches = filterByPrefix(candidates, prefix).sort();
  const replaceWord = text =>
    textBeforeCursor.slice(0, from) + escapeWord(text);

  if (matches.length === 1) {
    const suffix = matches[0].endsWith('/') ? '' : ' ';
    return {text: replaceWord(matches[0]) + suffix, choices: []};
  }
  const commonPrefix = matches.length > 0 ? getCommonPrefix(matches) : '';
  return commonPrefix.length > prefix.length
    ? {text: replaceWord(commonPrefix), choices: []}
    : {
        text: textBeforeCursor,
        choices: prefix.includes('/') ? matches.map(getLastSegment) : matches,
      };
}

/**
 * Completes the command, option, path or branch that ends `textBeforeCursor`.
 * Resolves with `{text, choices}`: the new text before the cursor, and the
 * alternatives to show if it could not be extended.
 */
export async function completeCommandLine(shell, textBeforeCursor) {
  try {
    return await findCompletion(shell, textBeforeCursor);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    // Invalid syntax, a path outside the project or a missing repository has no
    // completions. Running the line reports the cause.
    return {text: textBeforeCursor, choices: []};
  }
}
