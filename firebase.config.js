const { existsSync } = require('node:fs');
const path = require('node:path');

function findFile(name) {
  return existsSync(path.join(__dirname, name)) ? `./${name}` : undefined;
}

// Firebase's native code stops a build that lacks Google's service file, so crash reports are
// linked and configured for a platform only when its file is in the project's root.
module.exports = {
  android: findFile('google-services.json'),
  ios: findFile('GoogleService-Info.plist'),
};
