import {MapMode, RangeSet, RangeValue, Text} from '@codemirror/state';
import {createTimeSlicer} from 'utils/createTimeSlicer';

const BOM = '\uFEFF';
const PARSE_CHUNK_LENGTH = 64 * 1024;

export const LINE_ENDING_NAMES = {'\n': 'LF', '\r\n': 'CRLF', '\r': 'CR'};

/** Marks a line break whose ending differs from the file's usual one, until the break is deleted. */
class LineEndingMark extends RangeValue {
  constructor(lineEnding) {
    super();
    this.lineEnding = lineEnding;
    this.mapMode = MapMode.TrackAfter;
    this.startSide = 1;
    this.endSide = 1;
  }
}

/**
 * The immutable content of a text file. `text` is what the editor sees: no BOM,
 * and one position per line break. The other fields restore the exact source.
 */
class DocumentContent {
  constructor({text, hasBom, lineEnding, lineEndingMarks}) {
    this.text = text;
    this.hasBom = hasBom;
    this.lineEnding = lineEnding;
    this.lineEndingMarks = lineEndingMarks;
  }

  get hasMixedLineEndings() {
    return this.lineEndingMarks.size > 0;
  }

  applyChanges(changeSet) {
    return new DocumentContent({
      ...this,
      text: changeSet.apply(this.text),
      lineEndingMarks: this.lineEndingMarks.map(changeSet),
    });
  }

  /** Returns the offset in `serialize()` of a position in `text`. The line endings must not be mixed. */
  getSourceOffset(position) {
    const lineBreakCount = this.text.lineAt(position).number - 1;
    return (
      (this.hasBom ? BOM.length : 0) +
      position +
      lineBreakCount * (this.lineEnding.length - 1)
    );
  }

  /** Returns the source string, with its BOM and line endings. */
  serialize() {
    const parts = [this.hasBom ? BOM : ''];
    let position = 0;
    for (const mark = this.lineEndingMarks.iter(); mark.value; mark.next()) {
      parts.push(
        this.text.sliceString(position, mark.from, this.lineEnding),
        mark.value.lineEnding,
      );
      position = mark.from + 1;
    }
    parts.push(
      this.text.sliceString(position, this.text.length, this.lineEnding),
    );
    return parts.join('');
  }
}

export const EMPTY_CONTENT = new DocumentContent({
  text: Text.empty,
  hasBom: false,
  lineEnding: '\n',
  lineEndingMarks: RangeSet.empty,
});

/** Splits `source` into chunks without separating a CR from its LF. */
function* splitIntoChunks(source, startOffset) {
  for (let offset = startOffset; offset < source.length;) {
    const endOffset = offset + PARSE_CHUNK_LENGTH;
    const chunk = source.slice(
      offset,
      source[endOffset] === '\n' ? endOffset + 1 : endOffset,
    );
    yield chunk;
    offset += chunk.length;
  }
}

/** Resolves with the DocumentContent whose `serialize()` returns `source`. */
export async function parseContent(source) {
  const yieldIfNeeded = createTimeSlicer();
  const hasBom = source.startsWith(BOM);
  const positionsByEnding = {'\n': [], '\r\n': [], '\r': []};
  let text = Text.empty;

  for (const chunk of splitIntoChunks(source, hasBom ? BOM.length : 0)) {
    const lines = chunk.split(chunk.includes('\r') ? /\r\n?|\n/ : '\n');
    let offset = 0;
    let position = text.length;
    for (const line of lines.slice(0, -1)) {
      offset += line.length;
      position += line.length;
      const lineEnding = chunk.startsWith('\r\n', offset)
        ? '\r\n'
        : chunk[offset];
      positionsByEnding[lineEnding].push(position++);
      offset += lineEnding.length;
    }
    text = text.append(Text.of(lines));
    await yieldIfNeeded();
  }

  const [[lineEnding], ...otherEntries] = Object.entries(
    positionsByEnding,
  ).sort(([, first], [, second]) => second.length - first.length);
  const ranges = otherEntries.flatMap(([otherEnding, positions]) => {
    const mark = new LineEndingMark(otherEnding);
    return positions.map(position => mark.range(position));
  });
  return new DocumentContent({
    text,
    hasBom,
    lineEnding,
    lineEndingMarks: RangeSet.of(ranges, true),
  });
}
