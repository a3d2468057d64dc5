import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Written by `npm run build:phone`, either as bytecode or with `-- --no-bytecode --source-maps`. */
const EXPORT_DIRECTORY = path.join(__dirname, '../dist/phone');
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|test)\//;
const MAX_BYTECODE_BYTES = 6_000_000;

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

function checkSources(platform: string, bundle: string): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  assert(
    sources.includes('/src/App.tsx'),
    `The ${platform} source map lacks /src/App.tsx: its path format has changed`,
  );
  assert(developmentSources.length === 0, `The ${platform} bundle contains ${developmentSources.join(', ')}`);
  console.log(`${platform}: no development code`);
}

function checkBytecodeSize(platform: string, bundle: string): void {
  const { size } = statSync(path.join(EXPORT_DIRECTORY, bundle));

  assert(size <= MAX_BYTECODE_BYTES, `The ${platform} bundle has ${size} bytes, more than ${MAX_BYTECODE_BYTES}`);
  console.log(`${platform}: ${size} bytes of bytecode`);
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, { bundle: string }> }>('metadata.json');

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  if (bundle.endsWith('.hbc')) checkBytecodeSize(platform, bundle);
  else checkSources(platform, bundle);
}
