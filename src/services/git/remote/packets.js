// The pkt-line format and the side bands of gitprotocol-common(5) and gitprotocol-pack(5).
import {Buffer} from 'buffer';
import {AppError} from 'utils/AppError';

export const FLUSH_PACKET = '0000';
export const DATA_BAND = 1;
export const PROGRESS_BAND = 2;
export const ERROR_BAND = 3;

export const createTruncationError = () =>
  new AppError('NO_CONNECTION', 'response is incomplete', {
    isTimeout: false,
  });

export const formatPacket = line =>
  `${(Buffer.byteLength(line) + 5).toString(16).padStart(4, '0')}${line}\n`;

/** Yields the payload of each packet that has one. */
export function* readPackets(bytes) {
  for (let offset = 0; offset < bytes.length;) {
    const length = parseInt(bytes.toString('latin1', offset, offset + 4), 16);
    if (!(offset + length <= bytes.length) || length < 0) {
      throw createTruncationError();
    }
    if (length > 4) {
      yield bytes.slice(offset + 4, offset + length);
    }
    offset += Math.max(length, 4);
  }
}
