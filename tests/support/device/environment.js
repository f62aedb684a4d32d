const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { require: requireTypeScript } = require('tsx/cjs/api');

/**
 * React Native's test environment, with a door to plain Node. The server and the rig are loaded through
 * that door, so they run as they do in production: untouched by the app's Babel preset and mocks.
 */
module.exports = class DeviceEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    const from = path.join(config.projectConfig.rootDir, 'package.json');
    this.global.requireInNode = (id) => requireTypeScript(id, from);
  }
};
