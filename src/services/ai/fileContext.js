import {getSelectedRange} from 'services/documents/textPositions';

const MAX_CONTEXT_LENGTH = 100_000;

const SENSITIVE_PATH_PATTERNS = [
  /(^|\/)\.(env|envrc|dev\.vars)([.\-_][^/]*)?$/i,
  /\.(env|pem|key|p8|p12|pfx|ppk|jks|keystore|tfvars|tfstate)$/i,
  /(^|\/)id_(rsa|dsa|ecdsa|ed25519)[^/]*$/i,
  /(^|\/)\.(npmrc|netrc|pypirc|pgpass|htpasswd|git-credentials)$/i,
  /(^|\/)\.?(credentials|secrets?)(\.(json|ya?ml|toml|ini|xml|properties|txt))?$/i,
  /(^|\/)\.(ssh|aws|gnupg|kube|git)\//i,
];
const PRIVATE_KEY_PATTERN = /-----BEGIN [A-Z ]{0,20}PRIVATE KEY/;

const isHighSurrogate = character => /[\uD800-\uDBFF]/.test(character);

/**
 * Returns what is sent about the file at `path`: the selection `{from, to}` if
 * it is not empty, otherwise the whole of `doc`, which is a CodeMirror Text.
 * The cost is bounded by MAX_CONTEXT_LENGTH, whatever the size of the file.
 */
export function createFileContext(path, doc, selection = {from: 0, to: 0}) {
  const isSelection = selection.from < selection.to;
  const {from, to} = isSelection ? selection : {from: 0, to: doc.length};
  const isCut = to - from > MAX_CONTEXT_LENGTH;
  let text = doc.sliceString(from, Math.min(to, from + MAX_CONTEXT_LENGTH));
  if (isCut && isHighSurrogate(text.at(-1))) {
    text = text.slice(0, -1);
  }
  return {
    path,
    text,
    isSelection,
    isCut,
    firstLine: doc.lineAt(from).number,
    lastLine: doc.lineAt(from + Math.max(0, text.length - 1)).number,
    isSensitive:
      SENSITIVE_PATH_PATTERNS.some(pattern => pattern.test(path)) ||
      PRIVATE_KEY_PATTERN.test(text),
  };
}

/** Returns the context of an open TextDocument, from its unsaved text, or null if it has no text. */
export function getDocumentContext(
  textDocument,
  {ignoresSelection = false} = {},
) {
  if (!textDocument?.hasText) {
    return null;
  }
  const range = ignoresSelection ? undefined : getSelectedRange(textDocument);
  return createFileContext(textDocument.path, textDocument.text, range);
}
