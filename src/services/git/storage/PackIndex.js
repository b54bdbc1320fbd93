import {findFirstIndex} from '../findFirstIndex';
import {toDataView} from './bytes';

const SIGNATURE = 0xff744f63;
const FANOUT_OFFSET = 8;
const OIDS_OFFSET = FANOUT_OFFSET + 256 * 4;
const OID_BYTES = 20;
const LARGE_OFFSET_FLAG = 0x80000000;

/** A version 2 pack index, searched in place. */
export class PackIndex {
  constructor(bytes) {
    this.bytes = bytes;
    this.view = toDataView(bytes);
    if (this.view.getUint32(0) !== SIGNATURE || this.view.getUint32(4) !== 2) {
      throw new Error('bytes is not a version 2 pack index');
    }
    this.objectCount = this.view.getUint32(OIDS_OFFSET - 4);
    this.offsetTableStart = OIDS_OFFSET + this.objectCount * (OID_BYTES + 4);
  }

  getOid(position) {
    const start = OIDS_OFFSET + position * OID_BYTES;
    return this.bytes.toString('hex', start, start + OID_BYTES);
  }

  getOffset(position) {
    const value = this.view.getUint32(this.offsetTableStart + position * 4);
    if (value < LARGE_OFFSET_FLAG) {
      return value;
    }
    const largeTableStart = this.offsetTableStart + this.objectCount * 4;
    const start = largeTableStart + (value - LARGE_OFFSET_FLAG) * 8;
    return (
      this.view.getUint32(start) * 2 ** 32 + this.view.getUint32(start + 4)
    );
  }

  /** Returns the positions of the objects whose oid starts with `prefix`. */
  findPositions(prefix) {
    const getLeadingWord = position =>
      this.view.getUint32(OIDS_OFFSET + position * OID_BYTES);
    const lowestWord = parseInt(prefix.slice(0, 8).padEnd(8, '0'), 16);
    const highestWord = parseInt(prefix.slice(0, 8).padEnd(8, 'f'), 16);

    const positions = [];
    let position = findFirstIndex(
      this.objectCount,
      index => getLeadingWord(index) >= lowestWord,
    );
    while (
      position < this.objectCount &&
      getLeadingWord(position) <= highestWord
    ) {
      if (this.getOid(position).startsWith(prefix)) {
        positions.push(position);
      }
      position++;
    }
    return positions;
  }

  /** Returns the pack offset of `oid`, or null. */
  findOffset(oid) {
    const [position] = this.findPositions(oid);
    return position === undefined ? null : this.getOffset(position);
  }
}
