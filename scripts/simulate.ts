import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { z } from 'zod/v3';

import { casesSchema, runCase, type SimulationCase } from './simulate/cases';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function formatIssue({ path, message }: z.ZodIssue): string {
  const fieldPath = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');
  return `\n  cases${fieldPath}: ${message}`;
}

function readCases(filePath: string): SimulationCase[] {
  try {
    // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', filePath));
    return casesSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    return exitWithError(
      `${filePath}: ${error instanceof z.ZodError ? error.issues.map(formatIssue).join('') : String(error)}`,
    );
  }
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || extraArguments.length > 0) exitWithError('Usage: npm run -s simulate -- FILE');

const results = readCases(filePath).map((simulationCase) => ({
  name: simulationCase.name,
  readouts: runCase(simulationCase),
}));
console.log(JSON.stringify(results, null, 2));
