const fs = require('node:fs');
const path = require('node:path');
const {DevicePaths} = require('./DevicePaths');
const {DocumentTreesHost} = require('./DocumentTreesHost');
const {FileSystemHost} = require('./FileSystemHost');
const {ICloudHost} = require('./ICloudHost');
const {SqliteHost} = require('./SqliteHost');
const {SystemUiHost} = require('./SystemUiHost');

/**
 * Creates the Node halves of the fakes, which keep their data in
 * `dataDirectory`. Their methods take and return JSON values: Jest calls them
 * directly, and the preview calls them over HTTP.
 */
function createHosts({
  dataDirectory,
  platform = 'ios',
  isCaseSensitive = true,
}) {
  for (const name of ['Documents', 'Library']) {
    fs.mkdirSync(path.join(dataDirectory, name), {recursive: true});
  }
  const paths = new DevicePaths({dataDirectory, platform, isCaseSensitive});
  const fileSystem = new FileSystemHost({paths, platform});

  return {
    fileSystem,
    documentTrees: new DocumentTreesHost({paths, fileSystem}),
    iCloud: new ICloudHost({paths, fileSystem}),
    systemUi: new SystemUiHost({paths}),
    sqlite: new SqliteHost({paths}),
  };
}

module.exports = {createHosts};
