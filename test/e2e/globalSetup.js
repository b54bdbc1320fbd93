module.exports = require('../../scripts/generateSources').generateSources;
