import {
  MAX_EDITABLE_BYTES,
  readTextBytes,
} from 'services/documents/readDiskVersion';
import {decodeText, encodeText, UTF_8} from 'services/documents/textCodec';
import {getParentPath} from 'utils/paths';

async function getFileEncoding({documents}, {projectId, path}) {
  const source =
    documents.getDocument(projectId, path) ??
    (await documents.records.getRecord(projectId, path));
  return source?.encoding ?? UTF_8;
}

async function readVersionText({history, storage}, version, encoding) {
  if (version.size > MAX_EDITABLE_BYTES) {
    return {status: 'tooLarge'};
  }
  const bytes = await readTextBytes(
    storage,
    history.getContentPath(version),
    encoding,
  );
  return bytes ? decodeText(bytes, encoding) : {status: 'binary'};
}

async function readCurrentText(services, {projectId, path}, encoding) {
  const textDocument = services.documents.getDocument(projectId, path);
  if (textDocument?.isEditable) {
    return {text: textDocument.content.serialize()};
  }
  const files = services.projects.getFiles(projectId);
  const entry = await files.getEntry(path);
  const isReadable =
    entry && !entry.isDirectory && entry.size <= MAX_EDITABLE_BYTES;
  const bytes = isReadable && (await readTextBytes(files, path, encoding));
  return bytes ? decodeText(bytes, encoding) : {text: ''};
}

/**
 * Resolves with `{currentText, versionText}`, or with a `status` of "binary" or
 * "tooLarge". `currentText` includes unsaved edits, and is empty if the file
 * has no text to compare.
 */
export async function compareVersion(services, version) {
  await services.documents.syncPage();
  const fileEncoding = await getFileEncoding(services, version);
  const {status, text: versionText} = await readVersionText(
    services,
    version,
    version.encoding ?? fileEncoding,
  );
  if (status) {
    return {status};
  }
  const {text} = await readCurrentText(services, version, fileEncoding);
  return {currentText: text, versionText};
}

/** Gives the file the contents of `version`. What it held, saved or not, becomes a version too. */
export async function restoreVersion(services, version) {
  const {history, documents, projects} = services;
  const {projectId, path, encoding} = version;
  const files = projects.getFiles(projectId);

  let bytes = await history.readVersionBytes(version);
  if (encoding) {
    const {text} = await decodeText(bytes, encoding);
    bytes = await encodeText(text, await getFileEncoding(services, version));
  }
  await documents.syncPage();
  if (!(await files.exists(getParentPath(path)))) {
    await files.ensureDirectory(getParentPath(path));
  }
  await files.writeBytes(path, bytes, {reason: 'restore'});

  const textDocument = documents.getDocument(projectId, path);
  if (textDocument) {
    await documents.reloadDocument(textDocument);
  }
}
