const fs = require('node:fs');
const path = require('node:path');
const debounce = require('lodash.debounce');
const {generateSources} = require('../../scripts/generateSources');
const {createHosts} = require('../hosts/createHosts');
const {buildPreview} = require('./buildPreview');
const {seedSampleProjects} = require('./seedSampleProjects');
const {startPreviewServer} = require('./startPreviewServer');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const DEFAULT_PORT = 8081;
const REBUILD_DELAY_MS = 200;

async function buildAll() {
  await generateSources();
  return buildPreview({isDevelopment: true});
}

function rebuildOnChange(server) {
  const rebuild = debounce(
    () =>
      buildAll().then(server.replaceBundle, error =>
        console.error(error.message),
      ),
    REBUILD_DELAY_MS,
  );
  for (const name of ['src', 'dev']) {
    fs.watch(
      path.join(ROOT_DIRECTORY, name),
      {recursive: true},
      (eventType, fileName) => {
        if (!fileName?.includes('generated')) {
          rebuild();
        }
      },
    );
  }
}

async function startPreview() {
  const {TABSTOP_DATA_DIRECTORY, PORT = DEFAULT_PORT} = process.env;
  const dataDirectory = path.resolve(
    TABSTOP_DATA_DIRECTORY || path.join(ROOT_DIRECTORY, '.preview-data'),
  );
  if (!TABSTOP_DATA_DIRECTORY && !fs.existsSync(dataDirectory)) {
    seedSampleProjects(path.join(dataDirectory, 'Documents'));
  }

  const server = await startPreviewServer({
    port: Number(PORT),
    hosts: createHosts({dataDirectory}),
    bundle: await buildAll(),
    isLoopbackOnly: Boolean(TABSTOP_DATA_DIRECTORY),
  });
  rebuildOnChange(server);
  console.log(
    `Tabstop is running at ${server.url}\nData directory: ${dataDirectory}`,
  );
}

startPreview();
