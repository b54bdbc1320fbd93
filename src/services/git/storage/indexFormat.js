// The index file of gitformat-index(5). In memory it is a Map from path to
// either `{oid, mode, isSkipped?, isIntentToAdd?}` or, for a conflict,
// `{stages: [base, current, incoming]}`, where an absent stage is null.
import {Buffer} from 'buffer';
import {sortBytewise} from '../entries';
import {ByteReader, concatBytes, toDataView} from './bytes';

export const CHECKSUM_BYTES = 20;

const HEADER_BYTES = 12;
const FIELD = {seconds: 8, nanoseconds: 12, mode: 24, size: 36, oid: 40};
const FLAGS_OFFSET = 60;
const EXTENDED_FLAG = 0x4000;
const SKIP_WORKTREE_FLAG = 0x4000;
const INTENT_TO_ADD_FLAG = 0x2000;
const MAX_NAME_LENGTH = 0xfff;
const ENTRIES_PER_SLICE = 200;

const alignRecordLength = length => (length + 8) & ~7;

function readRecord(bytes, view, start, version, previousPathBytes) {
  const flags = view.getUint16(start + FLAGS_OFFSET);
  const isExtended = flags & EXTENDED_FLAG;
  const extendedFlags = isExtended
    ? view.getUint16(start + FLAGS_OFFSET + 2)
    : 0;
  const reader = new ByteReader(
    bytes,
    start + FLAGS_OFFSET + (isExtended ? 4 : 2),
  );
  const strippedLength = version === 4 ? reader.readOffset() : 0;
  let pathEnd = reader.offset;
  while (bytes[pathEnd]) {
    pathEnd++;
  }

  const entry = {
    oid: bytes.toString('hex', start + FIELD.oid, start + FLAGS_OFFSET),
    mode: view.getUint32(start + FIELD.mode),
  };
  if (extendedFlags) {
    entry.isSkipped = Boolean(extendedFlags & SKIP_WORKTREE_FLAG);
    entry.isIntentToAdd = Boolean(extendedFlags & INTENT_TO_ADD_FLAG);
  }
  const stat = {
    oid: entry.oid,
    size: view.getUint32(start + FIELD.size),
    modifiedAt:
      view.getUint32(start + FIELD.seconds) * 1000 +
      Math.floor(view.getUint32(start + FIELD.nanoseconds) / 1e6),
  };
  const stage = (flags >> 12) & 0x03;
  if (version < 4) {
    const path = bytes.toString('utf8', reader.offset, pathEnd);
    const end = start + alignRecordLength(pathEnd - start);
    return {entry, stat, stage, path, end};
  }
  // Version 4 stores a path as an edit of the previous one, without padding.
  const pathBytes = Buffer.concat([
    previousPathBytes.slice(0, previousPathBytes.length - strippedLength),
    bytes.slice(reader.offset, pathEnd),
  ]);
  const path = pathBytes.toString();
  return {entry, stat, stage, path, pathBytes, end: pathEnd + 1};
}

// A lower-case signature, as of a split or sparse index, changes what the entries mean.
function assertOptionalExtensions(bytes, view, start) {
  let offset = start;
  while (offset < bytes.length - CHECKSUM_BYTES) {
    const signature = bytes.toString('latin1', offset, offset + 4);
    if (!/^[A-Z]/.test(signature)) {
      throw new Error(`extension is required: ${signature}`);
    }
    offset += 8 + view.getUint32(offset + 4);
  }
}

/** Returns `{entries, stats}`, where `stats` maps a path to `{oid, size, modifiedAt}`. */
export async function parseIndex(bytes, yieldIfNeeded) {
  const view = toDataView(bytes);
  const version = view.getUint32(4);
  if (bytes.toString('latin1', 0, 4) !== 'DIRC' || version < 2 || version > 4) {
    throw new Error(`header is invalid for version ${version}`);
  }
  const entries = new Map();
  const stats = new Map();
  let record = {end: HEADER_BYTES, pathBytes: Buffer.alloc(0)};
  for (let count = view.getUint32(8); count > 0; count--) {
    record = readRecord(bytes, view, record.end, version, record.pathBytes);
    const {path, entry, stage} = record;
    if (stage === 0) {
      entries.set(path, entry);
      stats.set(path, record.stat);
    } else {
      const stages = entries.get(path)?.stages ?? [null, null, null];
      stages[stage - 1] = entry;
      entries.set(path, {stages});
    }
    if (count % ENTRIES_PER_SLICE === 0) {
      await yieldIfNeeded();
    }
  }
  assertOptionalExtensions(bytes, view, record.end);
  return {entries, stats};
}

const getExtendedFlags = entry =>
  (entry.isSkipped ? SKIP_WORKTREE_FLAG : 0) |
  (entry.isIntentToAdd ? INTENT_TO_ADD_FLAG : 0);

// Zeroed stat fields make git compare the file's content.
function serializeRecord(path, entry, stage, stat) {
  const pathBytes = Buffer.from(path);
  const extendedFlags = getExtendedFlags(entry);
  const pathOffset = FLAGS_OFFSET + (extendedFlags ? 4 : 2);
  const bytes = Buffer.alloc(alignRecordLength(pathOffset + pathBytes.length));
  const view = toDataView(bytes);

  if (stat?.oid === entry.oid) {
    view.setUint32(FIELD.seconds, Math.floor(stat.modifiedAt / 1000));
    view.setUint32(FIELD.nanoseconds, (stat.modifiedAt % 1000) * 1e6);
    view.setUint32(FIELD.size, stat.size);
  }
  view.setUint32(FIELD.mode, entry.mode);
  bytes.write(entry.oid, FIELD.oid, 'hex');
  view.setUint16(
    FLAGS_OFFSET,
    (extendedFlags ? EXTENDED_FLAG : 0) |
      (stage << 12) |
      Math.min(pathBytes.length, MAX_NAME_LENGTH),
  );
  view.setUint16(FLAGS_OFFSET + 2, extendedFlags);
  bytes.set(pathBytes, pathOffset);
  return bytes;
}

/** Returns the index file's bytes up to its checksum. */
export async function serializeIndex(entries, stats, yieldIfNeeded) {
  const records = [];
  let version = 2;
  for (const path of sortBytewise([...entries.keys()], key => key)) {
    const entry = entries.get(path);
    if (entry.stages) {
      entry.stages.forEach((stageEntry, index) => {
        if (stageEntry) {
          records.push(serializeRecord(path, stageEntry, index + 1));
        }
      });
    } else {
      records.push(serializeRecord(path, entry, 0, stats.get(path)));
      version = getExtendedFlags(entry) ? 3 : version;
    }
    if (records.length % ENTRIES_PER_SLICE === 0) {
      await yieldIfNeeded();
    }
  }
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('DIRC');
  header.writeUInt32BE(version, 4);
  header.writeUInt32BE(records.length, 8);
  return concatBytes([header, ...records], yieldIfNeeded);
}
