const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's environment, plus the `CanvasKit` global on which Skia's Jest setup builds a working `Skia` API. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
