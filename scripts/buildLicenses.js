const fs = require('node:fs');
const path = require('node:path');
const {packages: lockEntries} = require('../package-lock.json');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const FONTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/assets/fonts');
const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  'src/assets/generated/licenses.js',
);

// React Native and Expo list their build tools as dependencies; the app does not contain them.
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime|parser)|babel-|metro|@expo\/|@types\/|@jest\/|jest-|yargs|commander|react-devtools|hermes-compiler|expo-modules-autolinking|@react-native\/(babel|codegen|community-cli|gradle))/;

/** Returns the lock file key of the package `name`, as Node resolves it from the package at `key`. */
function resolveLockKey(key, name) {
  const candidate = path.posix.join(key, 'node_modules', name);
  if (lockEntries[candidate] || key === '') {
    return candidate;
  }
  return resolveLockKey(
    key.slice(0, Math.max(0, key.lastIndexOf('/node_modules/'))),
    name,
  );
}

function collectLockKeys(key, keysByName = new Map()) {
  for (const name of Object.keys(lockEntries[key].dependencies ?? {})) {
    if (!keysByName.has(name) && !BUILD_TOOL_PATTERN.test(name)) {
      keysByName.set(name, resolveLockKey(key, name));
      collectLockKeys(keysByName.get(name), keysByName);
    }
  }
  return keysByName;
}

function readLicenseText(directory) {
  const fileName = fs
    .readdirSync(directory)
    .find(name => /^(licen[cs]e|copying)(\.|-|$)/i.test(name));
  return (
    fileName && fs.readFileSync(path.join(directory, fileName), 'utf8').trim()
  );
}

function listFontLicenses() {
  return fs
    .readdirSync(FONTS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.txt'))
    .map(fileName => ({
      name: fileName.split('-')[0],
      licenseName: 'OFL-1.1',
      text: fs
        .readFileSync(path.join(FONTS_DIRECTORY, fileName), 'utf8')
        .trim(),
    }));
}

/** Writes the licences of the app's fonts and packages, each distinct text once, for Settings. */
function buildLicenses() {
  const packageLicenses = [...collectLockKeys('')].map(([name, key]) => ({
    name,
    licenseName: lockEntries[key].license,
    text: readLicenseText(path.join(ROOT_DIRECTORY, key)),
  }));
  const licenses = [...listFontLicenses(), ...packageLicenses].sort(
    (first, second) => first.name.localeCompare(second.name),
  );
  const texts = [...new Set(licenses.map(({text}) => text).filter(Boolean))];
  const packages = licenses.map(({text, ...license}) => ({
    ...license,
    textIndex: texts.indexOf(text),
  }));

  fs.mkdirSync(path.dirname(OUTPUT_PATH), {recursive: true});
  fs.writeFileSync(
    OUTPUT_PATH,
    `export default ${JSON.stringify({packages, texts})};\n`,
  );
}

module.exports = {buildLicenses};
