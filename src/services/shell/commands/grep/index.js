import {walkDirectory} from 'services/files/walkDirectory';
import {createNameMatcher} from 'services/textMatching/createNameMatcher';
import {getBaseName} from 'utils/paths';
import {getDisplayPath, getOperandEntry} from '../../fileOperations';
import {createShellError, EXIT_CODES} from '../../shellErrors';
import {getShellText} from '../../shellMessages';
import {readLineBatches} from '../../streams/streamText';
import {assertOperandCount} from '../../syntax/parseArguments';
import {createGrepMatcher} from './createGrepMatcher';
import {GrepPrinter} from './GrepPrinter';

const LINES_PER_SLICE = 256;

function createGlobsTest(globs = []) {
  const matchers = globs.map(glob => createNameMatcher(glob));
  return name => matchers.some(isMatch => isMatch(name));
}

class GrepSearch {
  constructor(context, patterns) {
    const {options} = context;
    this.context = context;
    this.options = options;
    this.matcher = createGrepMatcher(patterns, options);
    this.printer = new GrepPrinter(context, this.matcher);
    this.isIncluded = createGlobsTest(options.includeGlobs ?? ['*']);
    this.isExcluded = createGlobsTest(options.excludeGlobs);
    this.isDirectoryExcluded = createGlobsTest(options.excludeDirectoryGlobs);
    this.hasSelectedLine = false;
  }

  /** An empty `label` prints the paths below the operand without a prefix. */
  async searchOperand(operand, {label, showsName}) {
    const {context} = this;
    if (operand === '-') {
      const name = `(${getShellText('standardInput')})`;
      await this.searchInput(await context.openInput('-'), name, showsName);
      return;
    }
    const root = await getOperandEntry(context.shell, operand);
    if (!root.isDirectory) {
      await this.searchFile(root, label, showsName);
      return;
    }
    if (!this.options.isRecursive) {
      throw createShellError('IS_DIRECTORY');
    }
    const entries = walkDirectory(context.files, root.path, {
      shouldEnter: entry => !this.isDirectoryExcluded(entry.name),
      signal: context.signal,
    });
    for await (const entry of entries) {
      if (!entry.isDirectory) {
        await context.forEachOperand(
          [getDisplayPath(label, root.path, entry.path)],
          name => this.searchFile(entry, name, true),
        );
      }
    }
  }

  async searchFile(entry, name, showsName) {
    const baseName = getBaseName(entry.path);
    if (this.isIncluded(baseName) && !this.isExcluded(baseName)) {
      await this.searchInput(this.context.readFile(entry), name, showsName);
    }
  }

  async searchInput(chunks, name, showsName) {
    const {context, options, printer} = this;
    printer.startFile(showsName && !options.hidesNames ? name : null);
    const {selectedCount, isBinary} = await this.scanLines(chunks);
    this.hasSelectedLine ||= selectedCount > 0;

    if (options.isQuiet) {
      return;
    }
    if (options.listsFiles) {
      if (selectedCount > 0) {
        await context.writeLine(context.styleText('magenta', name));
      }
    } else if (options.showsCounts) {
      await context.writeLine(printer.formatName(':') + selectedCount);
    } else if (isBinary && selectedCount > 0) {
      await context.writeErrorLine(getShellText('binaryFileMatches', {name}));
    }
  }

  async scanLines(chunks) {
    const {context, options, matcher, printer} = this;
    const isInverted = options.isInverted === true;
    const result = {selectedCount: 0, isBinary: false};
    let lineNumber = 0;

    for await (const lines of readLineBatches(chunks)) {
      const text = lines.join('\n');
      result.isBinary ||= text.includes('\0');
      if (!isInverted && !printer.separatesGroups && !matcher.mayMatch(text)) {
        lineNumber += lines.length;
        continue;
      }
      const printsLines = !(
        options.isQuiet ||
        options.listsFiles ||
        options.showsCounts ||
        result.isBinary
      );
      for (const line of lines) {
        lineNumber++;
        if (matcher.testLine(line) !== isInverted) {
          result.selectedCount++;
          if (printsLines) {
            printer.addSelectedLine(line, lineNumber);
          } else if (!options.showsCounts) {
            return result;
          }
        } else if (printsLines) {
          printer.addOtherLine(line, lineNumber);
        }
        if (lineNumber % LINES_PER_SLICE === 0) {
          await context.write(printer.takeOutput());
        }
      }
      await context.write(printer.takeOutput());
    }
    return result;
  }
}

export async function runGrep(context) {
  const {options} = context;
  assertOperandCount(context.operands, options.patterns ? 0 : 1);
  const patterns = options.patterns ?? context.operands.slice(0, 1);
  const operands = context.operands.slice(options.patterns ? 0 : 1);
  const search = new GrepSearch(context, patterns);

  const isImplicitRoot = options.isRecursive && operands.length === 0;
  await context.forEachOperand(
    isImplicitRoot ? ['.'] : context.getInputOperands(operands),
    operand =>
      search.searchOperand(operand, {
        label: isImplicitRoot ? '' : operand,
        showsName: operands.length > 1,
      }),
  );
  if (options.isQuiet && search.hasSelectedLine) {
    context.exitCode = EXIT_CODES.success;
  } else if (
    context.exitCode === EXIT_CODES.success &&
    !search.hasSelectedLine
  ) {
    context.exitCode = EXIT_CODES.failure;
  }
}
