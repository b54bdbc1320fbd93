import {walkDirectory} from 'services/files/walkDirectory';
import {createNameMatcher} from 'services/textMatching/createNameMatcher';
import {getBaseName} from 'utils/paths';
import {getDisplayPath, getOperandEntry} from '../fileOperations';
import {createShellError} from '../shellErrors';
import {parseCount} from '../syntax/parseArguments';

function createGlobTest(glob, propertyName, options) {
  const isMatch = createNameMatcher(glob, options);
  return entry => isMatch(entry[propertyName]);
}

function createTypeTest(type) {
  if (type !== 'f' && type !== 'd') {
    throw createShellError('UNSUPPORTED_OPTION', {option: `-type ${type}`});
  }
  return entry => entry.isDirectory === (type === 'd');
}

const TEST_FACTORIES = new Map([
  ['-name', glob => createGlobTest(glob, 'name')],
  ['-iname', glob => createGlobTest(glob, 'name', {isCaseSensitive: false})],
  ['-path', glob => createGlobTest(glob, 'displayPath')],
  ['-type', createTypeTest],
]);

const isExpressionStart = argument => /^(-.|[!(]$)/.test(argument);

// An entry is printed if it passes every test of one alternative.
function parseExpression(words) {
  const expression = {alternatives: [[]], minDepth: 0, maxDepth: Infinity};
  const remainingWords = [...words];

  function takeWordAfter(option) {
    if (remainingWords.length === 0) {
      throw createShellError('MISSING_OPTION_VALUE', {option});
    }
    return remainingWords.shift();
  }

  function parseTest(word) {
    if (word === '!' || word === '-not') {
      const test = parseTest(takeWordAfter(word));
      return entry => !test(entry);
    }
    if (TEST_FACTORIES.has(word)) {
      return TEST_FACTORIES.get(word)(takeWordAfter(word));
    }
    throw isExpressionStart(word)
      ? createShellError('UNSUPPORTED_OPTION', {option: word})
      : createShellError('EXTRA_OPERAND', {operand: word});
  }

  while (remainingWords.length > 0) {
    const word = remainingWords.shift();
    if (word === '-maxdepth') {
      expression.maxDepth = parseCount(takeWordAfter(word));
    } else if (word === '-mindepth') {
      expression.minDepth = parseCount(takeWordAfter(word));
    } else if (word === '-o' && expression.alternatives[0].length > 0) {
      expression.alternatives.push([parseTest(takeWordAfter(word))]);
    } else {
      expression.alternatives.at(-1).push(parseTest(word));
    }
  }
  return expression;
}

export async function runFind(context) {
  const {shell, files, args, signal} = context;
  const expressionIndex = args.findIndex(isExpressionStart);
  const operands = expressionIndex < 0 ? args : args.slice(0, expressionIndex);
  const {alternatives, minDepth, maxDepth} = parseExpression(
    args.slice(operands.length),
  );

  const isSelected = entry =>
    entry.depth >= minDepth &&
    alternatives.some(tests => tests.every(test => test(entry)));

  await context.forEachOperand(
    operands.length > 0 ? operands : ['.'],
    async operand => {
      const root = await getOperandEntry(shell, operand);
      const name = getBaseName(operand.replace(/\/$/, ''));
      if (isSelected({...root, name, depth: 0, displayPath: operand})) {
        await context.writeLine(operand);
      }
      if (!root.isDirectory || maxDepth === 0) {
        return;
      }
      const entries = walkDirectory(files, root.path, {
        shouldEnter: entry => entry.depth < maxDepth,
        signal,
      });
      for await (const entry of entries) {
        const displayPath = getDisplayPath(operand, root.path, entry.path);
        if (isSelected({...entry, displayPath})) {
          await context.writeLine(displayPath);
        }
      }
    },
  );
}
