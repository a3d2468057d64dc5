// Prints, as JSON, the name of every worklet that Babel generates from src/ for a phone.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { transformFileSync } = require('@babel/core');

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-(reanimated|gesture-handler|worklets)/;
const CALLER = { name: 'metro', bundler: 'jest', engine: 'hermes', platform: 'ios', supportsReactCompiler: true };

const workletNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .map((relativePath) => path.join(SOURCE_DIRECTORY, relativePath))
  .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
  .filter((filePath) => WORKLET_SOURCE_PATTERN.test(readFileSync(filePath, 'utf8')))
  .flatMap((filePath) => [...transformFileSync(filePath, { caller: CALLER }).code.matchAll(/code: ?"function (\w+)/g)])
  .map(([, name]) => name);

console.log(JSON.stringify(workletNames));
