const { expo } = require('../app.json');

// Asset paths in app.json are relative to the repository root, one level above this project root.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
