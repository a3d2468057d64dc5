const { isAppWorklet, isolateWorklet } = require('../isolate-worklet');

const reanimated = jest.requireActual('react-native-reanimated');

const WORKLET_CONSUMER_NAMES = [
  'useAnimatedProps',
  'useAnimatedReaction',
  'useAnimatedStyle',
  'useDerivedValue',
  'useFrameCallback',
  'withSpring',
  'withTiming',
];

// Hooks list their worklet as a dependency, so each worklet must map to one copy.
const copiesByWorklet = new WeakMap();

function isolateArgument(argument) {
  // `isolateWorklet` rejects a function that Babel did not workletise, which Jest alone would run.
  const isLibraryWorklet = argument?.__initData !== undefined && !isAppWorklet(argument);
  if (typeof argument !== 'function' || isLibraryWorklet) return argument;
  if (!copiesByWorklet.has(argument)) copiesByWorklet.set(argument, isolateWorklet(argument));
  return copiesByWorklet.get(argument);
}

module.exports = { __esModule: true, ...reanimated };

for (const name of WORKLET_CONSUMER_NAMES) {
  module.exports[name] = (...args) => reanimated[name](...args.map(isolateArgument));
}
