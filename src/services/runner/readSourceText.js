import {readDiskVersion} from 'services/documents/readDiskVersion';
import {UTF_8} from 'services/documents/textCodec';
import {AppError} from 'utils/AppError';

const MAX_SOURCE_BYTES = 5 * 1024 * 1024;

/** Resolves with the on-screen or else the stored text of `path`, or null if it is not a file. */
export async function readSourceText(services, projectId, path) {
  const {documents, projects, hashBytes} = services;
  const screenText = documents.getText(projectId, path);
  if (screenText !== null) {
    return screenText;
  }
  const files = projects.getFiles(projectId);
  const entry = await files.getEntry(path);
  if (!entry || entry.isDirectory) {
    return null;
  }
  if (entry.size > MAX_SOURCE_BYTES) {
    throw new AppError(
      'RUN_FILE_TOO_LARGE',
      `${path} has ${entry.size} bytes`,
      {
        path,
      },
    );
  }
  const record = await documents.records.getRecord(projectId, path);
  const {kind, content} = await readDiskVersion(
    {files, hashBytes},
    path,
    record?.encoding ?? UTF_8,
  );
  if (kind === 'binary' || kind === 'invalidText') {
    throw new AppError('RUN_FILE_NOT_TEXT', `${path} is ${kind}`, {path});
  }
  return content.text.toString();
}
