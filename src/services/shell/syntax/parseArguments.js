import {createShellError} from '../shellErrors';

const HELP_OPTION = {flags: ['--help'], key: 'showsHelp'};

/**
 * Parses `args` as GNU getopt does, by the `options` of a command definition.
 * Returns `{options, operands, separatorIndex}`: values by option `key`, and
 * the number of operands before "--", or null without one.
 */
export function parseArguments(definition, args) {
  const options = {};
  const operands = [];
  let index = 0;

  function findOption(flag) {
    const option = [...definition.options, HELP_OPTION].find(candidate =>
      candidate.flags.includes(flag),
    );
    if (!option) {
      throw createShellError('UNSUPPORTED_OPTION', {option: flag});
    }
    return option;
  }

  function setValue(option, flag, attachedValue) {
    const value = attachedValue ?? args[index++];
    if (value === undefined) {
      throw createShellError('MISSING_OPTION_VALUE', {option: flag});
    }
    options[option.key] = option.isRepeatable
      ? [...(options[option.key] ?? []), value]
      : value;
  }

  function readLongOption(argument) {
    const [, flag, attachedValue] = /^([^=]*)(?:=(.*))?$/s.exec(argument);
    const option = findOption(flag);
    if (option.argument) {
      setValue(option, flag, attachedValue);
    } else if (attachedValue === undefined) {
      options[option.key] = true;
    } else {
      throw createShellError('UNSUPPORTED_OPTION', {option: argument});
    }
  }

  function readShortOptions(argument) {
    const letters = [...argument.slice(1)];
    for (const [letterIndex, letter] of letters.entries()) {
      const option = findOption(`-${letter}`);
      if (option.argument) {
        const attachedValue = letters.slice(letterIndex + 1).join('');
        setValue(option, `-${letter}`, attachedValue || undefined);
        return;
      }
      options[option.key] = true;
    }
  }

  while (index < args.length) {
    const argument = args[index++];
    if (argument === '--') {
      return {
        options,
        operands: operands.concat(args.slice(index)),
        separatorIndex: operands.length,
      };
    }
    if (definition.numberOptionKey && /^-\d+$/.test(argument)) {
      options[definition.numberOptionKey] = argument.slice(1);
    } else if (argument.startsWith('--')) {
      readLongOption(argument);
    } else if (argument.startsWith('-') && argument !== '-') {
      readShortOptions(argument);
    } else {
      operands.push(argument);
    }
  }
  return {options, operands, separatorIndex: null};
}

/** Returns `text` as a non-negative integer, or `defaultValue` if it is undefined. */
export function parseCount(text, defaultValue) {
  if (text === undefined) {
    return defaultValue;
  }
  if (!/^\d+$/.test(text)) {
    throw createShellError('INVALID_NUMBER', {value: text});
  }
  return Number(text);
}

export function assertOperandCount(operands, minimum, maximum = Infinity) {
  if (operands.length < minimum) {
    throw createShellError('MISSING_OPERAND');
  }
  if (operands.length > maximum) {
    throw createShellError('EXTRA_OPERAND', {operand: operands[maximum]});
  }
}
