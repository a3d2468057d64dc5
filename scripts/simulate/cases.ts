import { z } from 'zod/v3';

import { getPatient, patientIdSchema } from '@/content/patients';
import {
  alarmLimitsSchema,
  createScenario,
  loadSimulation,
  patientProfileSchema,
  validateAlarmLimits,
  validateSettings,
  ventSettingsSchema,
  type AlarmLimitsError,
  type CompleteScenario,
  type Readouts,
  type SettingsError,
} from '@/engine';

const MAX_DURATION_S = 24 * 60 * 60;

// Quotes each key as it stands in the JSON file.
z.setErrorMap((issue, { defaultError }) => ({
  message: issue.code === 'unrecognized_keys' ? `Unrecognized keys: ${JSON.stringify(issue.keys)}` : defaultError,
}));

const caseSchema = z
  .strictObject({
    name: z.string(),
    source: z.string().optional(),
    patientId: z.string().trim().toLowerCase().pipe(patientIdSchema),
    patientOverrides: patientProfileSchema.omit({ defaultSettings: true, modeDefaults: true }).partial().optional(),
    settings: ventSettingsSchema.extend({ mode: z.string().trim().toUpperCase().pipe(ventSettingsSchema.shape.mode) }),
    alarmLimits: alarmLimitsSchema.partial().optional(),
    durationS: z.number().min(0).max(MAX_DURATION_S),
    expected: z.record(z.string(), z.tuple([z.number(), z.number()])).default({}),
  })
  .transform(({ name, patientId, patientOverrides, settings, alarmLimits, durationS, expected }, context) => {
    const scenario = createScenario({ ...getPatient(patientId), ...patientOverrides }, settings, alarmLimits);
    const errors = {
      settings: validateSettings(scenario.settings, scenario.patient),
      alarmLimits: validateAlarmLimits(scenario.alarmLimits),
    };
    for (const [group, error] of Object.entries(errors)) {
      if (error === null) continue;
      const { field, message } = describeError(error, scenario);
      context.addIssue({ code: 'custom', path: [group, field], message });
    }
    return { name, scenario, durationS, expected };
  });

export const casesSchema = z.array(caseSchema);

export type SimulationCase = z.output<typeof caseSchema>;

export function runCase({ scenario, durationS }: SimulationCase): Readouts {
  const simulation = loadSimulation(scenario);
  simulation.advanceSeconds(durationS);
  return simulation.getState().readouts;
}

function describeError(
  error: SettingsError | AlarmLimitsError,
  { settings, alarmLimits }: CompleteScenario,
): { field: string; message: string } {
  const values = { ...settings, ...alarmLimits };
  const formatField = (key: keyof typeof values): string => `${key} ${values[key]}`;

  switch (error.code) {
    case 'outOfRange':
      return { field: error.key, message: `${formatField(error.key)} must be between ${error.min} and ${error.max}` };
    case 'inspTimeExceedsPeriod':
      return {
        field: 'inspTimeS',
        message: `${formatField('inspTimeS')} must be shorter than the ${error.periodS.toFixed(2)} s period of ${formatField('rateBpm')}`,
      };
    case 'pHighNotAbovePLow':
      return {
        field: 'pHighCmH2O',
        message: `${formatField('pHighCmH2O')} must be greater than ${formatField('pLowCmH2O')}`,
      };
    case 'lowVtNotBelowHighVt':
      return {
        field: 'lowVtMlPerKg',
        message: `${formatField('lowVtMlPerKg')} must be less than ${formatField('highVtMlPerKg')}`,
      };
  }
}
