import fc from 'fast-check';

import { getPatient, PATIENTS } from '@/content/patients';
import {
  createScenario,
  getSettingRange,
  NUMERIC_SETTING_KEYS,
  runToCompletion,
  validateSettings,
  VENT_MODES,
} from '@/engine';
import { measureScenario } from '@/modules/compare/outcome/measure-scenario';
import { transferSettings } from '@/modules/compare/sides';
import { snapToStep } from '@/shared/format';

export function measurePatient(patientId, settings = {}, alarmLimits = {}) {
  return runToCompletion(measureScenario(createScenario(getPatient(patientId), settings, alarmLimits)));
}

export function measurePair({ A, B }) {
  return { A: runToCompletion(measureScenario(A)), B: runToCompletion(measureScenario(B)) };
}

/** Moves a few settings anywhere in their ranges, and sometimes changes the mode. The result may be invalid. */
function generateVariation({ patient, settings }) {
  const change = fc.tuple(fc.constantFrom(...NUMERIC_SETTING_KEYS), fc.nat(100)).map(([key, percent]) => {
    const range = getSettingRange(key, patient);
    return [key, snapToStep(range.min + ((range.max - range.min) * percent) / 100, range)];
  });
  return fc
    .tuple(
      fc.array(change, { minLength: 1, maxLength: 5 }),
      fc.oneof(fc.constant(settings.mode), fc.constantFrom(...VENT_MODES)),
      fc.constantFrom('volume', 'pressure'),
    )
    .map(([changes, mode, simvMandatoryType]) =>
      createScenario(patient, { ...settings, ...Object.fromEntries(changes), mode, simvMandatoryType }),
    );
}

/** Valid pairs: one patient on two settings, two patients on one setting, or unrelated sides. */
export function generateScenarioPair() {
  const anyPatient = fc.constantFrom(...PATIENTS);
  const anyScenario = anyPatient.chain((patient) => generateVariation(createScenario(patient)));
  const pair = anyScenario.chain((A) =>
    fc.record({
      A: fc.constant(A),
      B: fc.oneof(
        generateVariation(A),
        anyPatient.map((patient) => transferSettings(A, patient)),
        anyScenario,
      ),
    }),
  );
  return fc
    .noBias(pair)
    .filter(({ A, B }) => [A, B].every(({ settings, patient }) => !validateSettings(settings, patient)));
}
