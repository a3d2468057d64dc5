// Every worklet that the app hands to Reanimated or to a gesture runs through `isolateWorklet`, in every test.

const { Gesture } = require('react-native-gesture-handler');

const { isAppWorklet, isolateWorklet } = require('../isolate-worklet');

const GESTURE_CALLBACK_NAMES = ['onBegin', 'onStart', 'onUpdate', 'onChange', 'onEnd', 'onFinalize'];

jest.mock('react-native-reanimated', () => require('./isolated-reanimated'));

function isolateGestureCallbacks(gesture) {
  for (const name of GESTURE_CALLBACK_NAMES.filter((callbackName) => callbackName in gesture)) {
    const registerCallback = gesture[name].bind(gesture);
    gesture[name] = (callback) => {
      if (!isAppWorklet(callback)) return registerCallback(callback);
      // `runOnJS(true)` may follow in the builder chain, so the runtime is selected when the event arrives.
      const dispatchEvent = (...args) => (gesture.config.runOnJS ? callback : isolateWorklet(callback))(...args);
      return registerCallback(Object.assign(dispatchEvent, callback));
    };
  }
  return gesture;
}

for (const [gestureName, createGesture] of Object.entries(Gesture)) {
  Gesture[gestureName] = (...args) => isolateGestureCallbacks(createGesture(...args));
}
