// Lets tools that run on Node.js import the app's `.sql` migrations, which Babel inlines elsewhere.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (sqlModule, fileName) => {
  sqlModule.exports = readFileSync(fileName, 'utf8');
};
