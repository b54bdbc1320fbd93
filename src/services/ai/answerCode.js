import {getBlockCode, parseMarkdown} from 'services/markdown/parseMarkdown';

const findCodeBlocks = nodes =>
  nodes.flatMap(node =>
    node.type === 'fence' ? [node] : findCodeBlocks(node.children),
  );

/** Returns the code of each fenced block in `answerText`, in order. */
export function getCodeBlocks(answerText) {
  return findCodeBlocks(parseMarkdown(answerText).blocks).map(getBlockCode);
}

/** Returns the fenced code of an answer without its prose, or the whole answer if it has none. */
export function getAnswerCode(answerText) {
  const codeBlocks = getCodeBlocks(answerText);
  return codeBlocks.length > 0 ? codeBlocks.join('\n\n') : answerText;
}

/**
 * Returns the edit that puts `code` in place of the `selection` of `doc`, with
 * the whole lines that it touches as `oldText` and `newText`. The selection's
 * final line break is kept, and indentation before it is not doubled.
 */
export function createReplacement(doc, {from, to}, code) {
  const selectedText = doc.sliceString(from, to);
  const endsAtLineStart = selectedText.endsWith('\n');
  const firstLine = doc.lineAt(from);
  const prefix = doc.sliceString(firstLine.from, from);
  const suffix = endsAtLineStart
    ? ''
    : doc.sliceString(to, doc.lineAt(to).to + 1);

  const repeatsIndentation = prefix.trim() === '' && code.startsWith(prefix);
  const insert =
    (repeatsIndentation ? code.slice(prefix.length) : code) +
    (endsAtLineStart && !code.endsWith('\n') ? '\n' : '');
  return {
    change: {from, to, insert},
    firstLineNumber: firstLine.number,
    oldText: prefix + selectedText + suffix,
    newText: prefix + insert + suffix,
  };
}
