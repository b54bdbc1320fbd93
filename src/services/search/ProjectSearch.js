import {
  MAX_EDITABLE_BYTES,
  readTextBytes,
} from 'services/documents/readDiskVersion';
import {decodeText, UTF_8} from 'services/documents/textCodec';
import {walkUnignoredEntries} from 'services/files/walkUnignoredEntries';
import {createLineMatcher} from 'services/textMatching/createLineMatcher';
import {AppError} from 'utils/AppError';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {createPathFilter} from './createPathFilter';
import {findTextMatches} from './findTextMatches';
import {
  MAX_LITERAL_LINE_LENGTH,
  MAX_MATCH_COUNT,
  MAX_REGEX_LINE_LENGTH,
} from './searchLimits';

// Each read is a round trip to native code, so several small files are in flight at once.
const READ_AHEAD_FILE_COUNT = 8;
const READ_AHEAD_BYTES = 64 * 1024;

function compileQueryField(field, compile) {
  try {
    return compile();
  } catch (error) {
    throw error instanceof AppError
      ? new AppError(error.code, error.message, {...error.details, field})
      : error;
  }
}

/** Groups the entries that `shouldInclude` accepts into batches to read together. */
async function* batchEntries(entries, shouldInclude) {
  let batch = [];
  let byteCount = 0;
  for await (const entry of entries) {
    if (shouldInclude(entry)) {
      batch.push(entry);
      byteCount += entry.size;
    }
    if (
      batch.length === READ_AHEAD_FILE_COUNT ||
      byteCount > READ_AHEAD_BYTES
    ) {
      yield batch;
      batch = [];
      byteCount = 0;
    }
  }
  yield batch;
}

/**
 * One query on one project. `query` is `{text, globs, isRegex, isCaseSensitive,
 * isWholeWord}`. For an invalid query the constructor throws an AppError whose
 * `details.field` is "text" or "globs".
 *
 * A result is `{path, order, matches}`; see `findTextMatches`. `order` is the
 * file's position in the walk.
 */
export class ProjectSearch {
  /** Every file that the query covers, with or without a match. */
  ordersByPath = new Map();

  constructor(
    {projects, documents},
    projectId,
    {text, globs = '', ...options},
  ) {
    this.documents = documents;
    this.projectId = projectId;
    this.files = projects.getFiles(projectId);
    this.maxLineLength = options.isRegex
      ? MAX_REGEX_LINE_LENGTH
      : MAX_LITERAL_LINE_LENGTH;
    this.matcher = compileQueryField('text', () =>
      createLineMatcher(text, options),
    );
    this.includesPath = compileQueryField('globs', () =>
      createPathFilter(globs),
    );
  }

  /**
   * Calls `onResult` for each file with a match, in order, and resolves with
   * `{searchedCount, skippedCounts, isTruncated}`. `skippedCounts` has the keys
   * "ignoredFiles", "ignoredDirectories", "binary", "tooLarge", "unreadable" and
   * "longLines" (files searched except for such lines) that apply. Throws CANCELLED.
   */
  async searchAllFiles({signal, onResult}) {
    const yieldIfNeeded = createTimeSlicer(signal);
    const summary = {searchedCount: 0, skippedCounts: {}, isTruncated: false};
    const countSkipped = reason => {
      summary.skippedCounts[reason] = (summary.skippedCounts[reason] ?? 0) + 1;
    };
    const onIgnored = ({path, isDirectory}) => {
      if (isDirectory || this.includesPath(path)) {
        countSkipped(isDirectory ? 'ignoredDirectories' : 'ignoredFiles');
      }
    };
    await this.documents.syncPage();
    this.encodingsByPath = await this.documents.records.listEncodings(
      this.projectId,
    );

    let remainingCount = MAX_MATCH_COUNT;
    for await (const batch of batchEntries(
      walkUnignoredEntries(this.files, '', {signal, onIgnored}),
      entry => !entry.isDirectory && this.includesPath(entry.path),
    )) {
      const sources = await Promise.all(
        batch.map(entry => this.readSource(entry)),
      );
      for (const [index, {path}] of batch.entries()) {
        await yieldIfNeeded();
        const order = this.ordersByPath.size;
        this.ordersByPath.set(path, order);
        // One match past the limit shows that the results are incomplete.
        const {
          matches = [],
          skipReason,
          hasSkippedLine,
        } = await this.matchSource(sources[index], {
          maxCount: remainingCount + 1,
          yieldIfNeeded,
        });
        if (skipReason) {
          countSkipped(skipReason);
          continue;
        }
        summary.searchedCount++;
        if (hasSkippedLine) {
          countSkipped('longLines');
        }
        if (matches.length > 0 && remainingCount > 0) {
          onResult({path, order, matches: matches.slice(0, remainingCount)});
        }
        remainingCount -= matches.length;
        if (remainingCount < 0) {
          return {...summary, isTruncated: true};
        }
      }
    }
    return summary;
  }

  /** Searches the covered files among `paths` again, and resolves with a result for each, even without matches. */
  async searchFiles(paths) {
    const yieldIfNeeded = createTimeSlicer();
    const results = [];
    for (const path of paths.filter(value => this.ordersByPath.has(value))) {
      await yieldIfNeeded();
      const entry = await this.files.getEntry(path);
      const source = await this.readSource({path, size: entry?.size ?? 0});
      const {matches = []} = await this.matchSource(source, {
        maxCount: MAX_MATCH_COUNT,
        yieldIfNeeded,
      });
      results.push({path, order: this.ordersByPath.get(path), matches});
    }
    return results;
  }

  /** Resolves with `{text}`, which is the unsaved text of an open file, or with `{skipReason}`. */
  async readSource({path, size}) {
    const openText = this.documents.getText(this.projectId, path);
    if (openText !== null) {
      return {text: openText};
    }
    if (size > MAX_EDITABLE_BYTES) {
      return {skipReason: 'tooLarge'};
    }
    try {
      const encoding = this.encodingsByPath.get(path) ?? UTF_8;
      const bytes = await readTextBytes(this.files, path, encoding);
      if (!bytes) {
        return {skipReason: 'binary'};
      }
      const {text} = await decodeText(bytes, encoding);
      return {text: text.replace(/^\uFEFF/, '')};
    } catch (error) {
      // Each further cloud file would wait for the same timeout, so the search fails at the first.
      if (
        !(error instanceof AppError) ||
        ['NOT_DOWNLOADED', 'CLOUD_UNAVAILABLE'].includes(error.code)
      ) {
        throw error;
      }
      return {skipReason: 'unreadable'};
    }
  }

  async matchSource({text, skipReason}, options) {
    if (skipReason || !this.matcher.mayMatch(text)) {
      return {skipReason};
    }
    const lines = text.split(text.includes('\r') ? /\r\n?|\n/ : '\n');
    const isTooLong = line => line.length > this.maxLineLength;
    const hasSkippedLine = lines.some(
      line => isTooLong(line) && this.matcher.mayMatch(line),
    );
    const searchedLines = hasSkippedLine
      ? lines.map(line => (isTooLong(line) ? '' : line))
      : lines;
    return {
      matches: await findTextMatches(searchedLines, this.matcher, options),
      hasSkippedLine,
    };
  }
}
