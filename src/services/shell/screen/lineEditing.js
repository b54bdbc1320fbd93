// Each edit maps a line of the form `{text, start, end}` to a new one. `start`
// and `end` are the selection, which is the cursor if they are equal.

export const createLine = (text, cursor = text.length) => ({
  text,
  start: cursor,
  end: cursor,
});

function replaceRange({text}, from, to, insertedText = '') {
  return createLine(
    text.slice(0, from) + insertedText + text.slice(to),
    from + insertedText.length,
  );
}

export const insertText = (line, insertedText) =>
  replaceRange(line, line.start, line.end, insertedText);

function moveLeft({text, start, end}) {
  const character = start === end ? [...text.slice(0, start)].at(-1) : '';
  return createLine(text, start - (character?.length ?? 0));
}

function moveRight({text, start, end}) {
  const [character] = start === end ? text.slice(end) : '';
  return createLine(text, end + (character?.length ?? 0));
}

function deleteWord(line) {
  const precedingText = line.text.slice(0, line.start).trimEnd();
  return replaceRange(line, precedingText.lastIndexOf(' ') + 1, line.end);
}

export const LINE_EDITS = {
  moveLeft,
  moveRight,
  moveToStart: ({text}) => createLine(text, 0),
  moveToEnd: ({text}) => createLine(text),
  deleteToStart: line => replaceRange(line, 0, line.end),
  deleteWord,
};

/** Returns the character whose insertion turns `oldText` into `newText`, or null. */
export function findTypedCharacter(oldText, newText) {
  let index = 0;
  while (index < oldText.length && oldText[index] === newText[index]) {
    index++;
  }
  const isOneInsertion =
    newText.length === oldText.length + 1 &&
    newText.slice(index + 1) === oldText.slice(index);
  return isOneInsertion ? newText[index] : null;
}
