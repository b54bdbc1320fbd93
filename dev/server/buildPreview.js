const path = require('node:path');
const esbuild = require('esbuild');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');

/** Bundles dev/index.js for the browser, and returns the files by name. Nothing is written to disk. */
async function buildPreview({isDevelopment}) {
  const {outputFiles} = await esbuild.build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/index.js'],
    outdir: OUTPUT_DIRECTORY,
    publicPath: '/bundle',
    write: false,
    bundle: true,
    splitting: true,
    format: 'esm',
    jsx: 'automatic',
    sourcemap: isDevelopment,
    logLevel: 'error',
    alias: {'react-native': 'react-native-web'},
    // React Native libraries ship their browser variants under these names.
    resolveExtensions: ['.web.js', '.js', '.mjs', '.cjs', '.json'],
    // The icon library's optional font loader; dev/loadFonts.js loads the fonts.
    external: ['expo-font'],
    loader: {'.js': 'jsx', '.ttf': 'file', '.png': 'file'},
    define: {
      global: 'globalThis',
      __DEV__: String(isDevelopment),
      'process.env.NODE_ENV': JSON.stringify(
        isDevelopment ? 'development' : 'production',
      ),
      'process.env': '{}',
    },
  });
  return new Map(
    outputFiles.map(file => [
      path.basename(file.path),
      Buffer.from(file.contents),
    ]),
  );
}

module.exports = {buildPreview};
