module.exports = require('./choices');
