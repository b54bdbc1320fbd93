import {getBaseName} from 'utils/paths';
import {LANGUAGE_TABLE} from './languageTable';

const LANGUAGE_DEFAULTS = {
  extensions: [],
  fileNames: [],
  interpreters: [],
  aliases: [],
  icon: 'file-code-outline',
  color: 'comment',
  isChecked: false,
};

export const PLAIN_TEXT = {
  ...LANGUAGE_DEFAULTS,
  id: 'plaintext',
  name: 'Plain text',
  extensions: ['txt'],
  icon: 'file-document-outline',
};

/** Every language that has a grammar; PLAIN_TEXT is not one of them. */
export const LANGUAGES = LANGUAGE_TABLE.map(row => ({
  ...LANGUAGE_DEFAULTS,
  ...row,
}));

const indexLanguages = getKeys =>
  new Map(
    [...LANGUAGES, PLAIN_TEXT].flatMap(language =>
      getKeys(language).map(key => [key, language]),
    ),
  );

const languagesById = indexLanguages(({id}) => [id]);
const languagesByExtension = indexLanguages(({extensions}) => extensions);
const languagesByFileName = indexLanguages(({fileNames}) => fileNames);
const languagesByInterpreter = indexLanguages(({interpreters}) => interpreters);
const languagesByName = indexLanguages(({id, name, aliases}) => [
  id,
  name.toLowerCase(),
  ...aliases,
]);

const fileNamePatterns = [...languagesByFileName]
  .filter(([fileName]) => fileName.includes('*'))
  .map(([fileName, language]) => {
    const [prefix, suffix] = fileName.split('*');
    return {prefix, suffix, language};
  });

function findByFileName(fileName) {
  return (
    languagesByFileName.get(fileName) ??
    fileNamePatterns.find(
      ({prefix, suffix}) =>
        fileName.startsWith(prefix) && fileName.endsWith(suffix),
    )?.language
  );
}

function findByExtension(fileName) {
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex < 0
    ? undefined
    : languagesByExtension.get(fileName.slice(dotIndex + 1));
}

function findByShebang(firstLine) {
  const command = /^\uFEFF?#!(.*)/.exec(firstLine)?.[1] ?? '';
  const program = command
    .split(/\s+/)
    .map(getBaseName)
    .find(word => word !== '' && word !== 'env' && !/^-|=/.test(word));
  // "python3.12" is "python".
  return languagesByInterpreter.get(
    program?.toLowerCase().replace(/[\d.]+$/, ''),
  );
}

/** Returns PLAIN_TEXT for an unknown `id`. */
export function getLanguageById(id) {
  return languagesById.get(id) ?? PLAIN_TEXT;
}

/** Matches the file name, then the extension, then a shebang in `firstLine`. */
export function getLanguageForFile(path, firstLine = '') {
  const fileName = getBaseName(path).toLowerCase();
  return (
    findByFileName(fileName) ??
    findByExtension(fileName) ??
    findByShebang(firstLine) ??
    PLAIN_TEXT
  );
}

/** Resolves the info string of a Markdown fence, such as "ts" or "Python title=a.py". */
export function getLanguageByName(fenceInfo) {
  const name = /[\w#+-]+/.exec(fenceInfo ?? '')?.[0].toLowerCase();
  return (
    languagesByName.get(name) ?? languagesByExtension.get(name) ?? PLAIN_TEXT
  );
}
