import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Written by `npm run build:phone -- --source-maps`. */
const EXPORT_DIRECTORY = path.join(__dirname, '../dist/phone');
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|test)\//;

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, { bundle: string }> }>('metadata.json');

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  assert(
    sources.includes('/src/App.tsx'),
    `The ${platform} source map lacks /src/App.tsx: its path format has changed`,
  );
  assert(developmentSources.length === 0, `The ${platform} bundle contains ${developmentSources.join(', ')}`);

  const sizeMb = statSync(path.join(EXPORT_DIRECTORY, bundle)).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, no development code`);
}
