import {createShellError} from '../shellErrors';

const CAPACITY_CHARACTERS = 64 * 1024;

/** Connects two commands. The writer waits while the pipe is full. */
export class Pipe {
  constructor() {
    this.bufferedText = '';
    this.isWriterClosed = false;
    this.isReaderClosed = false;
    this.waiters = [];
  }

  waitForChange() {
    return new Promise(resolve => this.waiters.push(resolve));
  }

  notifyChange() {
    this.waiters.splice(0).forEach(resolve => resolve());
  }

  /** Throws BROKEN_PIPE after the reader has finished. */
  async write(text) {
    while (
      this.bufferedText.length >= CAPACITY_CHARACTERS &&
      !this.isReaderClosed
    ) {
      await this.waitForChange();
    }
    if (this.isReaderClosed) {
      throw createShellError('BROKEN_PIPE');
    }
    this.bufferedText += text;
    this.notifyChange();
  }

  async *readChunks() {
    while (this.bufferedText !== '' || !this.isWriterClosed) {
      if (this.bufferedText === '') {
        await this.waitForChange();
      } else {
        const text = this.bufferedText;
        this.bufferedText = '';
        this.notifyChange();
        yield text;
      }
    }
  }

  closeWriter() {
    this.isWriterClosed = true;
    this.notifyChange();
  }

  closeReader() {
    this.isReaderClosed = true;
    this.notifyChange();
  }
}
