// The dropdown imports the whole of lodash for this one function.
exports.debounce = require('lodash/debounce');
