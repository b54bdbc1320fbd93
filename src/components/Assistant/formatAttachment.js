import {i18n} from 'localization/i18n';
import {getBaseName} from 'utils/paths';

/** Returns text such as "summary.ts · lines 3–9" for a file context. */
export function formatAttachment({path, firstLine, lastLine}) {
  const key =
    firstLine === lastLine
      ? 'assistant.attachmentLine'
      : 'assistant.attachmentLines';
  return i18n.t(key, {name: getBaseName(path), firstLine, lastLine});
}
