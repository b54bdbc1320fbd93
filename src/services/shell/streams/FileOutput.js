import {Buffer} from 'buffer';
import {encodeLosslessText} from 'utils/losslessText';
import {assertBufferable, replaceFile} from '../fileOperations';
import {createShellError} from '../shellErrors';

/**
 * The target of `>` or `>>`. Output is collected and written once, after the
 * pipeline ends, so `sort a > a` reads the whole of `a` first.
 */
export class FileOutput {
  constructor({files, path, operand, isAppend}) {
    this.files = files;
    this.path = path;
    this.operand = operand;
    this.isAppend = isAppend;
    this.buffers = [];
    this.byteCount = 0;
  }

  /** Throws before the command runs if the file cannot be written. */
  async assertWritable() {
    const entry = await this.files.getEntry(this.path);
    if (entry?.isDirectory || this.operand.endsWith('/')) {
      throw createShellError('IS_DIRECTORY');
    }
    if (!entry) {
      await this.files.assertNameAvailable(this.path);
    }
  }

  write(text) {
    const buffer = encodeLosslessText(text);
    this.buffers.push(buffer);
    this.byteCount += buffer.length;
    assertBufferable(this.byteCount);
  }

  /** Writes the file. Throws LEFT_UNCHANGED rather than let a failed pipeline empty it. */
  async commit({hasFailed}) {
    const entry = await this.files.getEntry(this.path);
    const hasContent = entry !== null && entry.size > 0;
    if (hasContent && this.byteCount === 0) {
      if (this.isAppend) {
        return;
      }
      if (hasFailed) {
        throw createShellError('LEFT_UNCHANGED');
      }
    }
    const isExtended = hasContent && this.isAppend;
    assertBufferable(this.byteCount + (isExtended ? entry.size : 0));
    const buffers = isExtended
      ? [await this.files.readBytes(this.path), ...this.buffers]
      : this.buffers;
    await replaceFile(this.files, this.path, Buffer.concat(buffers));
  }
}
