const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const WEBVIEWS_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/webviews');
const OUTPUT_DIRECTORY = path.join(WEBVIEWS_DIRECTORY, 'generated');

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src data:',
  'worker-src blob:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

// A page on file:// cannot load other files. `import source from './worker.js?bundle'`
// gives the bundled script as a string, for a Blob worker.
const inlineBundlePlugin = {
  name: 'inline-bundle',
  setup(build) {
    build.onResolve({filter: /\?bundle$/}, ({path: specifier, resolveDir}) => ({
      path: path.resolve(resolveDir, specifier.replace(/\?bundle$/, '')),
      namespace: 'inline-bundle',
    }));
    build.onLoad(
      {filter: /./, namespace: 'inline-bundle'},
      async ({path: entryPath}) => ({
        contents: await bundleScript(entryPath),
        loader: 'text',
      }),
    );
  },
};

async function bundleScript(entryPath) {
  const {outputFiles} = await esbuild.build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16.4', 'chrome100'],
    loader: {'.ttf': 'dataurl', '.wasm': 'binary'},
    plugins: [inlineBundlePlugin],
  });
  return outputFiles[0].text;
}

// esbuild leaves regular expressions unescaped, and one non-ASCII character makes
// the WebView decode and scan the whole script as UTF-16.
function escapeNonAscii(script) {
  return script.replace(/\\\\|\\?([\u0080-\uFFFF])/g, (match, character) =>
    character
      ? `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
      : match,
  );
}

/** Returns the self-contained HTML of the page whose entry is src/webviews/<pageName>/main.js. */
async function buildPageHtml(pageName) {
  const script = await bundleScript(
    path.join(WEBVIEWS_DIRECTORY, pageName, 'main.js'),
  );
  // esbuild escapes "</script"; "<!--" would also change how HTML tokenises the script.
  const inlineScript = escapeNonAscii(script).replaceAll('<!--', '\\x3C!--');
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<title>Tabstop ${pageName}</title>
</head>
<body><script>${inlineScript}</script></body>
</html>`;
}

// The page is stored as base64, the form that the file system takes, so the
// device writes it without converting it.
async function writePageModule(pageName) {
  const html = Buffer.from(await buildPageHtml(pageName));
  const hash = createHash('sha1').update(html).digest('hex');
  const page = {name: pageName, hash, base64: html.toString('base64')};
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${pageName}Page.js`),
    `export default ${JSON.stringify(page)};\n`,
  );
}

/** Writes src/webviews/generated/<pageName>Page.js for every page. */
async function buildWebViews() {
  const pageNames = fs
    .readdirSync(WEBVIEWS_DIRECTORY)
    .filter(name =>
      fs.existsSync(path.join(WEBVIEWS_DIRECTORY, name, 'main.js')),
    );
  await Promise.all(pageNames.map(writePageModule));
}

module.exports = {buildPageHtml, buildWebViews};
