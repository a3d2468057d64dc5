import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { casesSchema } from './simulate/cases';

const SETTINGS = { mode: 'VCV', tidalVolumeMl: 450, peepCmH2O: 5, fio2: 0.3, triggerFlowLpm: 2 };
const VALID_CASE = { name: 'baseline', patientId: 'healthy-passive', settings: SETTINGS, durationS: 10 };

function runCommand(fileContent) {
  const directory = mkdtempSync(join(tmpdir(), 'bellows-simulate-'));
  const filePath = join(directory, 'cases.json');
  writeFileSync(filePath, fileContent);
  const result = spawnSync('npm', ['run', '-s', 'simulate', '--', filePath], { encoding: 'utf8' });
  rmSync(directory, { recursive: true });
  return result;
}

describe('simulate command', () => {
  it('prints the readouts of each case as a JSON array', () => {
    const { stdout } = runCommand(JSON.stringify([VALID_CASE]));

    expect(JSON.parse(stdout)).toEqual([
      { name: 'baseline', readouts: expect.objectContaining({ vte: expect.closeTo(450) }) },
    ]);
  });

  it('exits with status 1 and the path of an invalid field', () => {
    const result = runCommand(JSON.stringify([VALID_CASE, { ...VALID_CASE, durationS: -1 }]));

    expect(result).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('[1].durationS') });
  });

  it('exits with status 1 on malformed JSON', () => {
    expect(runCommand('[{')).toMatchObject({ status: 1, stderr: expect.stringContaining('cases.json: SyntaxError') });
  });
});

describe('casesSchema', () => {
  it.each([
    ['patientId', { patientId: 'unknown' }],
    ['settings.mode', { settings: { ...SETTINGS, mode: 'HFOV' } }],
    ['settings.fio2', { settings: { ...SETTINGS, fio2: 30 } }],
    ['settings.tidalVolumeMl', { patientId: 'child-bronchiolitis' }],
    ['settings.inspTimeS', { settings: { ...SETTINGS, rateBpm: 30, inspTimeS: 3 } }],
    ['settings.pHighCmH2O', { settings: { ...SETTINGS, mode: 'APRV', pHighCmH2O: 10, pLowCmH2O: 10 } }],
    ['patientOverrides.complianceMlPerCmH2O', { patientOverrides: { complianceMlPerCmH2O: 0 } }],
    ['alarmLimits.lowVtMlPerKg', { alarmLimits: { lowVtMlPerKg: 11 } }],
  ])('reports an invalid %s', (expectedPath, overrides) => {
    const { error } = casesSchema.safeParse([{ ...VALID_CASE, ...overrides }]);

    expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([`0.${expectedPath}`]);
  });

  it('names both values of a conflict', () => {
    const { error } = casesSchema.safeParse([{ ...VALID_CASE, alarmLimits: { lowVtMlPerKg: 11 } }]);

    expect(error.issues[0].message).toBe('lowVtMlPerKg 11 must be less than highVtMlPerKg 10');
  });

  it('names a misspelt setting instead of using the default', () => {
    const { error } = casesSchema.safeParse([{ ...VALID_CASE, settings: { ...SETTINGS, rate: 20 } }]);

    expect(error.issues[0].message).toContain('"rate"');
  });

  it('accepts identifiers with surrounding spaces and in any letter case', () => {
    const [{ scenario }] = casesSchema.parse([
      { ...VALID_CASE, patientId: ' ARDS ', settings: { ...SETTINGS, mode: ' pcv' } },
    ]);

    expect(scenario).toMatchObject({ patient: { id: 'ards' }, settings: { mode: 'PCV' } });
  });
});
