import { locateExpiration, locateInspiration, locateExpiratoryMinimum, locateTime, locateTrigger } from './anchors';
import { NORMAL_LUNGS, STIFF_LUNGS, type DiagramDefinition } from './definition';

export const MODE_DIAGRAMS: Record<string, DiagramDefinition> = {
  'breath-phases': {
    kind: 'waveforms',
    signals: ['pressure', 'flow'],
    durationS: 3.4,
    run: {
      patientId: 'inadequate-spontaneous',
      patientOverrides: { muscleEffortCmH2O: 5 },
      settings: { mode: 'PCV', inspPressureCmH2O: 11, rateBpm: 6, inspTimeS: 0.8, triggerFlowLpm: 4 },
    },
    anchors: [
      ['pressure', locateTrigger()],
      ['pressure', locateInspiration(0.5)],
      ['flow', locateInspiration(1)],
      ['pressure', locateTime(3)],
    ],
  },
  vcv: {
    kind: 'waveforms',
    signals: ['pressure', 'flow', 'volume'],
    durationS: 3.6,
    run: STIFF_LUNGS,
    reference: NORMAL_LUNGS,
    anchors: [
      ['flow', locateInspiration(0.7)],
      ['volume', locateInspiration(1)],
      ['pressure', locateInspiration(1)],
    ],
  },
  pcv: {
    kind: 'waveforms',
    signals: ['pressure', 'flow', 'volume'],
    thumbnailSignal: 'flow',
    durationS: 3.6,
    run: { ...STIFF_LUNGS, settings: { mode: 'PCV' } },
    reference: { ...NORMAL_LUNGS, settings: { mode: 'PCV' } },
    anchors: [
      ['pressure', locateInspiration(0.6)],
      ['flow', locateInspiration(0.55)],
      ['volume', locateInspiration(1)],
    ],
  },
  prvc: {
    kind: 'waveforms',
    signals: ['pressure', 'volume'],
    durationS: 31.5,
    run: {
      ...NORMAL_LUNGS,
      settings: { mode: 'PRVC', rateBpm: 15 },
      events: [[1.25, (simulation) => simulation.startComplication('endobronchialIntubation')]],
    },
    anchors: [
      ['volume', locateInspiration(1, 1)],
      ['pressure', locateInspiration(0.5, 3)],
      ['volume', locateInspiration(1, 6)],
    ],
    scales: { pressure: { min: 0, max: 40 }, volume: { min: 0, max: 800 } },
  },
  simv: {
    kind: 'waveforms',
    signals: ['pressure', 'flow'],
    durationS: 12.5,
    run: {
      patientId: 'healthy-spontaneous',
      settings: { mode: 'SIMV', tidalVolumeMl: 550, rateBpm: 6, pressureSupportCmH2O: 5 },
      isFirstBreath: ({ kind }) => kind === 'assisted',
    },
    anchors: [
      ['flow', locateInspiration(0.9)],
      ['pressure', locateInspiration(0.5, 1)],
      ['pressure', locateTrigger(2)],
    ],
  },
  psv: {
    kind: 'waveforms',
    signals: ['pressure', 'flow'],
    thumbnailSignal: 'flow',
    durationS: 3.2,
    run: { patientId: 'healthy-spontaneous', settings: { pressureSupportCmH2O: 8, triggerFlowLpm: 4 } },
    scales: { pressure: { min: 0, max: 16 } },
    anchors: [
      ['pressure', locateTrigger()],
      ['pressure', locateInspiration(0.6)],
      ['flow', locateInspiration(1)],
    ],
  },
  aprv: {
    kind: 'waveforms',
    signals: ['pressure', 'flow'],
    durationS: 5.2,
    run: { patientId: 'ards', settings: { mode: 'APRV' } },
    anchors: [
      ['pressure', locateInspiration(0.5)],
      ['flow', locateExpiratoryMinimum()],
      ['flow', locateExpiration(1)],
    ],
  },
};
