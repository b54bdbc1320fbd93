import {createTimeSlicer} from 'utils/createTimeSlicer';
import {getFileEntry, resolveOperand} from './fileOperations';
import {createShellError} from './shellErrors';
import {FileOutput} from './streams/FileOutput';
import {readFileChunks} from './streams/readFileChunks';
import {expandWord} from './syntax/expandWord';

const NULL_DEVICE_PATH = '/dev/null';
const NULL_DEVICE = {write() {}, readChunks: () => []};

async function openStream({shell, signal}, redirect, operand) {
  const {files} = shell;
  if (operand === NULL_DEVICE_PATH) {
    return NULL_DEVICE;
  }
  if (redirect.streamNames.includes('stdin')) {
    const {path, size} = await getFileEntry(shell, operand);
    const yieldIfNeeded = createTimeSlicer(signal);
    const chunks = readFileChunks(files, path, size, yieldIfNeeded);
    return {size, readChunks: () => chunks};
  }
  const path = resolveOperand(shell, operand);
  const {isAppend} = redirect;
  const output = new FileOutput({files, path, operand, isAppend});
  await output.assertWritable();
  return output;
}

async function openTarget(environment, redirect) {
  const {shell, signal} = environment;
  const operands = await expandWord(shell, redirect.target, signal);
  if (operands.length > 1) {
    throw createShellError('AMBIGUOUS_REDIRECT');
  }
  try {
    return await openStream(environment, redirect, operands[0]);
  } catch (error) {
    error.operand = operands[0];
    throw error;
  }
}

/**
 * Replaces entries of `environment.streams` as `redirects` say, from left to
 * right, and resolves with the FileOutput objects to commit afterwards.
 */
export async function applyRedirects(environment, redirects) {
  const {streams} = environment;
  const fileOutputs = [];
  for (const redirect of redirects) {
    const stream = redirect.sourceStreamName
      ? streams[redirect.sourceStreamName]
      : await openTarget(environment, redirect);
    for (const streamName of redirect.streamNames) {
      streams[streamName] = stream;
    }
    if (redirect.target && stream instanceof FileOutput) {
      fileOutputs.push(stream);
    }
  }
  return fileOutputs;
}
