import fc from 'fast-check';

import { PATIENTS } from '@/content/patients';
import { getReadouts, loadPatient } from '@test/simulation';

import {
  COMPLICATION_TYPES,
  getSettingRange,
  getTreatment,
  NUMERIC_SETTING_KEYS,
  SAMPLE_CHANNELS,
  validateSettings,
  VENT_MODES,
} from '.';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 100 };

function generateSettings(patient) {
  const numericFields = NUMERIC_SETTING_KEYS.map((key) => {
    const { min, max, step } = getSettingRange(key, patient);
    return [key, fc.nat(Math.round((max - min) / step)).map((stepCount) => Math.min(max, min + stepCount * step))];
  });
  return fc
    .record({
      ...Object.fromEntries(numericFields),
      mode: fc.constantFrom(...VENT_MODES),
      simvMandatoryType: fc.constantFrom('volume', 'pressure'),
    })
    .filter((settings) => validateSettings(settings, patient) === null);
}

/** A patient, start settings, and up to 75 s of commands, so that the whole run stays in the sample buffer. */
function generateRun(complicationTypes) {
  return fc.constantFrom(...PATIENTS).chain((patient) => {
    const command = fc.oneof(
      fc.tuple(fc.constant('applySettings'), generateSettings(patient)),
      fc.tuple(fc.constant('requestHold'), fc.constantFrom('inspiratory', 'expiratory')),
      fc.tuple(fc.constant('toggleComplication'), fc.constantFrom(...complicationTypes)),
    );
    const steps = fc.array(fc.record({ command, tickCount: fc.nat(1250) }), { minLength: 2, maxLength: 6 });
    return fc.record({ patient: fc.constant(patient), settings: generateSettings(patient), steps });
  });
}

function applyCommand(simulation, [name, argument]) {
  const { untreatedComplication } = simulation.getState();
  if (name !== 'toggleComplication') simulation[name](argument);
  else if (untreatedComplication) simulation.applyTreatment(getTreatment(untreatedComplication));
  else simulation.startComplication(argument);
}

function executeRun({ patient, settings, steps }, chunkTicks = Infinity) {
  const simulation = loadPatient(patient.id, settings);
  const startTick = simulation.tick - 1;
  for (const { command, tickCount } of steps) {
    applyCommand(simulation, command);
    for (let remaining = tickCount; remaining > 0; remaining -= chunkTicks) {
      simulation.advanceTicks(Math.min(remaining, chunkTicks));
    }
  }
  const samples = Object.fromEntries(
    SAMPLE_CHANNELS.map((channel) => [channel, simulation.samples.readRange(channel, startTick, simulation.tick)]),
  );
  return { state: simulation.getState(), samples };
}

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
}

describe('for any valid settings, change, hold and complication', () => {
  it('has only finite numbers in its state', () => {
    fc.assert(
      fc.property(generateRun(COMPLICATION_TYPES), (run) => {
        expect(listNumbers(executeRun(run).state).every(Number.isFinite)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('writes only finite samples', () => {
    fc.assert(
      fc.property(generateRun(COMPLICATION_TYPES), (run) => {
        const { samples } = executeRun(run);

        expect(SAMPLE_CHANNELS.filter((channel) => !samples[channel].every(Number.isFinite))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives identical output for any chunking of time', () => {
    fc.assert(
      fc.property(generateRun(COMPLICATION_TYPES), fc.integer({ min: 1, max: 137 }), (run, chunkTicks) => {
        const whole = executeRun(run);
        const chunked = executeRun(run, chunkTicks);

        const differingChannels = SAMPLE_CHANNELS.filter((channel) =>
          chunked.samples[channel].some((sample, index) => sample !== whole.samples[channel][index]),
        );
        expect(differingChannels).toEqual([]);
        expect(JSON.stringify(chunked.state)).toBe(JSON.stringify(whole.state));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('conserves volume in a sealed circuit: integrated flow equals the change in lung volume', () => {
  // Inverts Pel = V/C + 0.04·max(0, V/C − inflection)².
  function computeLungVolumeMl({ complianceMlPerCmH2O, upperInflectionCmH2O }, samples, index) {
    const elasticCmH2O = samples.alveolarPressure.at(index) + samples.effort.at(index);
    const excessCmH2O = (Math.sqrt(1 + 0.16 * Math.max(0, elasticCmH2O - upperInflectionCmH2O)) - 1) / 0.08;
    return complianceMlPerCmH2O * (Math.min(elasticCmH2O, upperInflectionCmH2O) + excessCmH2O);
  }

  fc.assert(
    fc.property(generateRun(['tubeObstruction', 'bronchospasm']), (run) => {
      const { samples } = executeRun(run);

      const integratedMl = samples.flow.slice(1).reduce((sum, flowLpm) => sum + flowLpm / 6, 0);
      const changeMl = computeLungVolumeMl(run.patient, samples, -1) - computeLungVolumeMl(run.patient, samples, 0);
      expect(integratedMl).toBeCloseTo(changeMl, 1);
    }),
    PROPERTY_OPTIONS,
  );
});

it('rejects a fractional tickCount', () => {
  expect(() => loadPatient('ards').advanceTicks(0.5)).toThrow('tickCount');
});

describe('history', () => {
  it('merges setting changes less than 2 s apart into one event', () => {
    const simulation = loadPatient('healthy-passive');

    simulation.applySettings({ peepCmH2O: 6 });
    simulation.advanceSeconds(1);
    simulation.applySettings({ peepCmH2O: 7 });

    expect(simulation.getState().events).toMatchObject([{ previous: { peepCmH2O: 5 }, current: { peepCmH2O: 7 } }]);
  });

  it('records no event for an unchanged value', () => {
    const simulation = loadPatient('healthy-passive');

    simulation.applySettings({ peepCmH2O: 5 });

    expect(simulation.getState().events).toEqual([]);
  });

  it('keeps 10 minutes of trend points', () => {
    const simulation = loadPatient('healthy-passive');

    simulation.advanceSeconds(900);

    expect(simulation.getState().trend).toHaveLength(600);
  });
});

it.each(['healthy-passive', 'copd'])('shows no drift in the readouts of %s over 24 hours', (patientId) => {
  const simulation = loadPatient(patientId);
  simulation.advanceSeconds(1200);
  const initialValues = listNumbers(getReadouts(simulation));

  simulation.advanceSeconds(24 * 60 * 60);

  expect(listNumbers(getReadouts(simulation))).toEqual(initialValues.map((value) => expect.closeTo(value, 3)));
});
