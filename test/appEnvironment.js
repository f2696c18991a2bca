const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's environment with the CanvasKit global that Skia's Jest setup reads. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit({});
  }
};
