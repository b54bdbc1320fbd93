const {buildLicenses} = require('./buildLicenses');
const {buildWebViews} = require('./buildWebViews');

/** Writes the modules in the "generated" directories of src/, which git ignores. */
async function generateSources() {
  buildLicenses();
  await buildWebViews();
}

if (require.main === module) {
  generateSources();
}

module.exports = {generateSources};
