import {MAX_ROW_LENGTH, MAX_SCROLLBACK_ROWS} from './scrollbackRows';
import {StyleParser} from './StyleParser';

const isHighSurrogate = code => code >= 0xd800 && code <= 0xdbff;

/**
 * The rows on the terminal's screen. A row is `{id, lineId, commandId, kind,
 * directory, spans, isContinuation}`, where `kind` is "command", "output" or
 * "error", and `directory` is the working directory when it was printed.
 * Text is parsed in `getRows`, so output that scrolls away unseen costs little.
 */
export class Scrollback {
  constructor() {
    this.nextRowId = 1;
    this.commandId = 0;
    this.clear();
  }

  clear() {
    this.rows = [];
    this.pendingWrites = [];
    this.isTruncated = false;
    this.resetLine();
  }

  resetLine() {
    this.isLineOpen = false;
    this.styleParser = new StyleParser();
  }

  addCommand(commandLine, directory) {
    this.parsePendingWrites();
    this.resetLine();
    this.commandId++;
    this.addLine(commandLine, {kind: 'command', directory});
    this.resetLine();
  }

  write(text, kind, directory) {
    const lastWrite = this.pendingWrites.at(-1);
    if (lastWrite?.kind === kind && lastWrite.directory === directory) {
      lastWrite.text += text;
    } else {
      this.pendingWrites.push({text, kind, directory});
    }
  }

  /** Returns a new array, in which unchanged rows keep their identity. */
  getRows() {
    this.parsePendingWrites();
    if (this.rows.length > MAX_SCROLLBACK_ROWS) {
      this.rows = this.rows.slice(-MAX_SCROLLBACK_ROWS);
      this.isTruncated = true;
    }
    return [...this.rows];
  }

  parsePendingWrites() {
    for (const {text, ...source} of this.pendingWrites.splice(0)) {
      // The first of these lines exceeds the cap, so it cannot extend a kept row.
      const lines = text.split('\n').slice(-MAX_SCROLLBACK_ROWS - 2);
      const unterminatedLine = lines.pop();
      for (const line of lines) {
        this.addLine(line, source);
        this.isLineOpen = false;
      }
      if (unterminatedLine !== '') {
        this.addLine(unterminatedLine, source);
        this.isLineOpen = true;
      }
    }
  }

  addRow({kind, directory}, lineId) {
    const id = this.nextRowId++;
    const row = {
      id,
      lineId: lineId ?? id,
      commandId: this.commandId,
      kind,
      directory,
      spans: [],
      isContinuation: lineId !== undefined,
    };
    this.rows.push(row);
    return row;
  }

  // Rows that getRows has returned are immutable, so the open row is replaced by a copy.
  reopenLastRow() {
    const lastRow = this.rows.pop();
    const row = {...lastRow, spans: [...lastRow.spans]};
    this.rows.push(row);
    return row;
  }

  addLine(line, source) {
    const extendsRow = this.isLineOpen && this.rows.at(-1).kind === source.kind;
    let row = extendsRow ? this.reopenLastRow() : this.addRow(source);
    let rowLength = row.spans.reduce((sum, span) => sum + span.text.length, 0);

    for (const span of this.styleParser.parseSpans(line)) {
      for (let offset = 0; offset < span.text.length;) {
        if (rowLength >= MAX_ROW_LENGTH) {
          row = this.addRow(source, row.lineId);
          rowLength = 0;
        }
        let end = offset + MAX_ROW_LENGTH - rowLength;
        end += isHighSurrogate(span.text.charCodeAt(end - 1)) ? 1 : 0;
        const text = span.text.slice(offset, end);
        row.spans.push({...span, text});
        rowLength += text.length;
        offset = end;
      }
    }
  }
}
