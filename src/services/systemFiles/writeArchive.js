import {Buffer} from 'buffer';
import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import {readChunks} from 'services/files/readChunks';
import {listUnignoredEntries} from 'services/files/walkUnignoredEntries';
import {AppError} from 'utils/AppError';
import {clamp} from 'utils/clamp';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {getBaseName} from 'utils/paths';

const MAX_ARCHIVE_MEGABYTES = 100;
// The zip format without its 64-bit extension counts entries in 16 bits, and one is the root.
const MAX_ENTRY_COUNT = 65_534;
const CHUNK_BYTES = 32 * 1024;
// fflate throws for a local date outside 1980 to 2099.
const MIN_MODIFIED_AT = Date.UTC(1980, 0, 2);
const MAX_MODIFIED_AT = Date.UTC(2099, 11, 30);

function assertWithinLimits(entries) {
  const byteCount = entries
    .filter(entry => !entry.isDirectory)
    .reduce((sum, entry) => sum + entry.size, 0);
  if (
    entries.length > MAX_ENTRY_COUNT ||
    byteCount > MAX_ARCHIVE_MEGABYTES * 1024 ** 2
  ) {
    throw new AppError(
      'ARCHIVE_TOO_LARGE',
      `${entries.length} entries with ${byteCount} bytes exceed the archive limits`,
      {megabytes: MAX_ARCHIVE_MEGABYTES, entryCount: MAX_ENTRY_COUNT},
    );
  }
}

/**
 * Writes `directoryPath` of the ProjectFiles `files` as a zip to the absolute
 * `archivePath`, in chunks, so that memory use does not depend on file sizes.
 * The archive holds one top-level directory.
 */
export async function writeArchive({
  files,
  directoryPath,
  archivePath,
  storage,
}) {
  const entries = await listUnignoredEntries(files, directoryPath);
  assertWithinLimits(entries);

  const rootName = getBaseName(files.resolvePath(directoryPath));
  const yieldIfNeeded = createTimeSlicer();
  const outputChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });

  async function flushOutput() {
    const bytes = Buffer.concat(outputChunks.splice(0));
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      await yieldIfNeeded();
      const base64 = bytes.toString('base64', offset, offset + CHUNK_BYTES);
      await storage.appendBase64(archivePath, base64);
    }
  }

  async function addEntry({path, isDirectory, modifiedAt}) {
    const relativePath = path.slice(directoryPath.length).replace(/^\//, '');
    const name = relativePath ? `${rootName}/${relativePath}` : rootName;
    const stream = isDirectory
      ? new ZipPassThrough(`${name}/`)
      : new ZipDeflate(name, {level: 1, mem: 4});
    stream.mtime = clamp(modifiedAt, MIN_MODIFIED_AT, MAX_MODIFIED_AT);
    zip.add(stream);

    const chunks = isDirectory
      ? [new Uint8Array()]
      : readChunks(files, path, CHUNK_BYTES);
    for await (const chunk of chunks) {
      const isFinal = chunk.length < CHUNK_BYTES;
      stream.push(chunk, isFinal);
      await flushOutput();
    }
  }

  await storage.writeBytes(archivePath, new Uint8Array());
  await addEntry({
    path: directoryPath,
    isDirectory: true,
    modifiedAt: Date.now(),
  });
  for (const entry of entries) {
    await addEntry(entry);
  }
  zip.end();
  await flushOutput();
}
