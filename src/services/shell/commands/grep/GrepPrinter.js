import {parseCount} from '../../syntax/parseArguments';

/** Formats selected lines and their context. `takeOutput` returns what is ready. */
export class GrepPrinter {
  constructor(context, matcher) {
    const {options} = context;
    const contextCount = parseCount(options.contextCount, 0);
    this.context = context;
    this.options = options;
    this.matcher = matcher;
    this.beforeCount = parseCount(options.beforeCount, contextCount);
    this.afterCount = parseCount(options.afterCount, contextCount);
    this.separatesGroups =
      (options.contextCount ?? options.beforeCount ?? options.afterCount) !==
      undefined;
    this.hasPrinted = false;
    this.output = '';
  }

  /** `name` is null if lines are printed without a file name. */
  startFile(name) {
    this.name = name;
    this.precedingLines = [];
    this.remainingAfterCount = 0;
    this.lastLineNumber = null;
  }

  addSelectedLine(line, lineNumber) {
    const precedingLines = this.precedingLines.slice(-this.beforeCount);
    precedingLines.forEach((precedingLine, index) =>
      this.printLine(
        precedingLine,
        lineNumber - precedingLines.length + index,
        '-',
      ),
    );
    this.precedingLines = [];
    this.printLine(line, lineNumber, ':');
    this.remainingAfterCount = this.afterCount;
  }

  addOtherLine(line, lineNumber) {
    if (this.remainingAfterCount > 0) {
      this.remainingAfterCount--;
      this.printLine(line, lineNumber, '-');
    } else if (
      this.beforeCount > 0 &&
      this.precedingLines.push(line) > 2 * this.beforeCount
    ) {
      this.precedingLines = this.precedingLines.slice(-this.beforeCount);
    }
  }

  takeOutput() {
    const {output} = this;
    this.output = '';
    return output;
  }

  formatName(separator) {
    return this.name === null
      ? ''
      : this.context.styleText('magenta', this.name + separator);
  }

  printLine(line, lineNumber, separator) {
    const {context, options} = this;
    const isAdjacent = this.lastLineNumber === lineNumber - 1;
    if (this.separatesGroups && this.hasPrinted && !isAdjacent) {
      this.output += `${context.styleText('muted', '--')}\n`;
    }
    this.hasPrinted = true;
    this.lastLineNumber = lineNumber;

    const prefix =
      this.formatName(separator) +
      (options.showsLineNumbers
        ? context.styleText('green', lineNumber + separator)
        : '');
    if (options.showsOnlyMatches) {
      for (const {from, to} of this.matcher.findMatches(line)) {
        const text = context.styleText('match', line.slice(from, to));
        this.output += `${prefix}${text}\n`;
      }
    } else {
      const text = context.isTerminalOutput ? this.highlightLine(line) : line;
      this.output += `${prefix}${text}\n`;
    }
  }

  highlightLine(line) {
    let text = '';
    let offset = 0;
    for (const {from, to} of this.matcher.findMatches(line)) {
      text +=
        line.slice(offset, from) +
        this.context.styleText('match', line.slice(from, to));
      offset = to;
    }
    return text + line.slice(offset);
  }
}
