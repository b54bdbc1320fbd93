module.exports = require('../../scripts/buildWebViews').buildWebViews;
