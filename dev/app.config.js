const path = require('node:path');

const { expo } = require('../app.json');

module.exports = {
  // Asset paths in app.json are relative to the repository root, one level above this project root.
  ...JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../')),
  // Expo resolves this one against the working directory instead.
  web: { ...expo.web, favicon: path.join(__dirname, '..', expo.web.favicon) },
};
