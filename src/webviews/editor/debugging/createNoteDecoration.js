import {Decoration, WidgetType} from '@codemirror/view';

// In a narrower page the end of a line is usually off screen.
const MIN_INLINE_NOTE_WIDTH_PX = 600;

export class NoteWidget extends WidgetType {
  constructor(kind, className, text) {
    super();
    this.kind = kind;
    this.className = className;
    this.text = text;
  }

  eq(other) {
    return other.className === this.className && other.text === this.text;
  }

  toDOM() {
    const element = document.createElement('span');
    element.className = this.className;
    element.textContent = this.text;
    return element;
  }
}

/** Returns the decoration that shows `text` after, or under, a line of `kind` "paused" or "error". */
export function createNoteDecoration(kind, text) {
  const isBlock = window.innerWidth < MIN_INLINE_NOTE_WIDTH_PX;
  const className = `run-note run-note-${kind}${isBlock ? ' run-note-block' : ''}`;
  return Decoration.widget({
    widget: new NoteWidget(kind, className, text),
    side: 1,
    block: isBlock,
  });
}
