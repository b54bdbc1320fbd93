import {
  MAX_CONSOLE_LINE_COUNT,
  MAX_CONSOLE_LINE_LENGTH,
  MAX_CONSOLE_TOTAL_LENGTH,
} from '../protocol';
import {formatArguments, inspect} from './format';
import {formatTable} from './formatTable';
import {callHost} from './host';
import {formatFrames, getCurrentFrames} from './stack';

const OUTPUT_LIMIT_NOTICE =
  'Output limit reached. The program continues, but later lines are not shown.';
const {now: getTimestamp} = Date;

let lineCount = 0;
let totalLength = 0;
let isFull = false;
let indentation = '';

function truncateText(text) {
  const excessLength = text.length - MAX_CONSOLE_LINE_LENGTH;
  return excessLength > 0
    ? `${text.slice(0, MAX_CONSOLE_LINE_LENGTH)}… ${excessLength} more characters`
    : text;
}

function postLine(level, text, isValue = false) {
  const [{path = null, line = null} = {}] = getCurrentFrames();
  callHost('writeLine', {
    level,
    text: text.toWellFormed(),
    ts: getTimestamp(),
    path,
    line,
    isValue,
  });
}

function writeText(level, text, isValue) {
  if (isFull) {
    return;
  }
  if (
    lineCount >= MAX_CONSOLE_LINE_COUNT ||
    totalLength >= MAX_CONSOLE_TOTAL_LENGTH
  ) {
    isFull = true;
    postLine('warn', OUTPUT_LIMIT_NOTICE);
    return;
  }
  const indentedText =
    indentation + truncateText(text).replaceAll('\n', `\n${indentation}`);
  lineCount++;
  totalLength += indentedText.length;
  postLine(level, indentedText, isValue);
}

function writeArguments(level, args) {
  if (!isFull) {
    const isValue = args.every(
      value => typeof value !== 'string' && !(value instanceof Error),
    );
    writeText(level, formatArguments(args), isValue);
  }
}

function formatDuration(durationMs) {
  return durationMs >= 1000
    ? `${(durationMs / 1000).toFixed(3)}s`
    : `${Number(durationMs.toFixed(3))}ms`;
}

export function createConsole() {
  const counts = new Map();
  const startTimes = new Map();

  function logElapsedTime(label, args) {
    if (!startTimes.has(label)) {
      writeText('warn', `No such label '${label}'`);
      return;
    }
    const duration = formatDuration(
      callHost('getTime') - startTimes.get(label),
    );
    writeArguments('log', ['%s: %s', label, duration, ...args]);
  }

  function startGroup(...args) {
    if (args.length > 0) {
      writeArguments('log', args);
    }
    indentation += '  ';
  }

  return {
    log: (...args) => writeArguments('log', args),
    debug: (...args) => writeArguments('log', args),
    info: (...args) => writeArguments('info', args),
    warn: (...args) => writeArguments('warn', args),
    error: (...args) => writeArguments('error', args),
    dir: (value, options) => writeText('log', inspect(value, options), true),
    trace(...args) {
      const heading = args.length ? `Trace: ${formatArguments(args)}` : 'Trace';
      writeText('error', heading + formatFrames(getCurrentFrames()));
    },
    table(data, columnNames) {
      if (typeof data === 'object' && data !== null) {
        writeText('log', formatTable(data, columnNames));
      } else {
        writeArguments('log', [data]);
      }
    },
    assert(condition, ...args) {
      if (!condition) {
        const detail = args.length > 0 ? `: ${formatArguments(args)}` : '';
        writeText('error', `Assertion failed${detail}`);
      }
    },
    count(label = 'default') {
      const count = (counts.get(`${label}`) ?? 0) + 1;
      counts.set(`${label}`, count);
      writeText('log', `${label}: ${count}`);
    },
    countReset(label = 'default') {
      counts.delete(`${label}`);
    },
    time(label = 'default') {
      startTimes.set(`${label}`, callHost('getTime'));
    },
    timeLog: (label = 'default', ...args) => logElapsedTime(`${label}`, args),
    timeEnd(label = 'default') {
      logElapsedTime(`${label}`, []);
      startTimes.delete(`${label}`);
    },
    group: startGroup,
    groupCollapsed: startGroup,
    groupEnd() {
      indentation = indentation.slice(2);
    },
    // As in Node when the output is not a terminal.
    clear() {},
  };
}
