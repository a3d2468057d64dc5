import {
  locateDecay,
  locateExpiration,
  locateInspiration,
  locateExpiratoryMinimum,
  locateMissedEffort,
  locateTime,
} from './anchors';
import { BRONCHOSPASM, NORMAL_LUNGS, STIFF_LUNGS, type DiagramDefinition } from './definition';
import type { SimulationRun } from './recording';

const INSPIRATORY_HOLD: Partial<SimulationRun> = {
  events: [[0.5, (simulation) => simulation.requestHold('inspiratory')]],
};

const FAST_RATE_WITH_EXPIRATORY_HOLD: Partial<SimulationRun> = {
  settings: { tidalVolumeMl: 420, rateBpm: 24, inspTimeS: 0.8, peepCmH2O: 3 },
  events: [[3, (simulation) => simulation.requestHold('expiratory')]],
};

const LARGE_BREATH: Partial<SimulationRun> = {
  settings: { tidalVolumeMl: 750, rateBpm: 12, inspTimeS: 1.5, peepCmH2O: 10 },
};

export const WAVEFORM_DIAGRAMS: Record<string, DiagramDefinition> = {
  'pressure-flow-volume': {
    kind: 'waveforms',
    signals: ['pressure', 'flow', 'volume'],
    thumbnailSignal: 'flow',
    durationS: 4.9,
    run: NORMAL_LUNGS,
    anchors: [
      ['pressure', locateInspiration(0)],
      ['pressure', locateInspiration(0.7)],
      ['flow', locateTime(1.8)],
      ['volume', locateTime(4.4)],
    ],
  },
  'peak-and-plateau': {
    kind: 'waveforms',
    signals: ['pressure', 'flow'],
    durationS: 5,
    run: { ...BRONCHOSPASM, ...INSPIRATORY_HOLD, name: 'Narrow airways' },
    reference: { ...NORMAL_LUNGS, ...INSPIRATORY_HOLD },
    anchors: [
      ['pressure', locateTime(1.19)],
      ['flow', locateTime(2.2)],
      ['pressure', locateTime(2.8)],
    ],
  },
  'peak-and-plateau-stiff': {
    kind: 'waveforms',
    signals: ['pressure'],
    durationS: 5,
    run: { ...STIFF_LUNGS, ...INSPIRATORY_HOLD, patientOverrides: { complianceMlPerCmH2O: 19 } },
    reference: { ...NORMAL_LUNGS, ...INSPIRATORY_HOLD },
    anchors: [
      ['pressure', locateTime(1.19)],
      ['pressure', locateTime(2.8)],
    ],
  },
  'time-constants': {
    kind: 'waveforms',
    signals: ['volume'],
    durationS: 8,
    run: { ...BRONCHOSPASM, name: 'Obstructed lungs', settings: { rateBpm: 4 } },
    reference: { ...NORMAL_LUNGS, settings: { rateBpm: 4 } },
    anchors: [
      ['volume', locateDecay(Math.exp(-1)), 'reference'],
      ['volume', locateDecay(Math.exp(-3)), 'reference'],
      ['volume', locateTime(3.15)],
    ],
  },
  'auto-peep': {
    kind: 'waveforms',
    signals: ['pressure', 'flow'],
    thumbnailSignal: 'flow',
    durationS: 6.9,
    run: { name: 'Asthma', patientId: 'acute-asthma', ...FAST_RATE_WITH_EXPIRATORY_HOLD },
    reference: { ...NORMAL_LUNGS, ...FAST_RATE_WITH_EXPIRATORY_HOLD },
    anchors: [
      ['flow', locateExpiration(1)],
      ['pressure', locateTime(4.6)],
      ['pressure', locateTime(6.2)],
    ],
  },
  'pressure-volume-loop': {
    kind: 'loop',
    xChannel: 'pressure',
    durationS: 5.01,
    run: { name: 'ARDS', patientId: 'ards', ...LARGE_BREATH },
    reference: { ...NORMAL_LUNGS, ...LARGE_BREATH },
    anchors: [
      ['volume', locateExpiration(1)],
      ['volume', locateInspiration(0.3)],
      ['volume', locateInspiration(0.93)],
    ],
  },
  'pressure-volume-loop-wide': {
    kind: 'loop',
    xChannel: 'pressure',
    durationS: 5.01,
    run: BRONCHOSPASM,
    reference: NORMAL_LUNGS,
    anchors: [
      ['volume', locateInspiration(0)],
      ['volume', locateInspiration(0.6)],
    ],
  },
  'flow-volume-loop': {
    kind: 'loop',
    xChannel: 'volume',
    durationS: 3.76,
    run: { ...BRONCHOSPASM, settings: { rateBpm: 16 } },
    reference: { ...NORMAL_LUNGS, settings: { rateBpm: 16 } },
    scales: { flow: { min: -50, max: 40 } },
    anchors: [
      ['flow', locateInspiration(0.3)],
      ['flow', locateExpiratoryMinimum()],
      ['flow', locateExpiration(1)],
    ],
  },
  'flow-volume-loop-leak': {
    kind: 'loop',
    xChannel: 'volume',
    durationS: 5,
    run: { ...NORMAL_LUNGS, name: 'Cuff leak', complicationType: 'cuffLeak' },
    reference: { ...NORMAL_LUNGS, name: 'No leak' },
    scales: { flow: { min: -50, max: 40 } },
    anchors: [
      ['flow', locateInspiration(1)],
      ['volume', locateExpiratoryMinimum()],
    ],
  },
  asynchrony: {
    kind: 'waveforms',
    signals: ['pressure', 'flow', 'effort'],
    thumbnailSignal: 'flow',
    durationS: 9,
    run: { patientId: 'copd', settings: { pressureSupportCmH2O: 20 } },
    scales: { effort: { min: 0, max: 10 } },
    anchors: [
      ['pressure', locateInspiration(1)],
      ['effort', locateMissedEffort()],
      ['flow', locateMissedEffort()],
    ],
  },
  'asynchrony-flow-starvation': {
    kind: 'waveforms',
    signals: ['pressure'],
    durationS: 2,
    run: { name: 'Strong effort', patientId: 'septic-shock-pneumonia', settings: { inspTimeS: 1.1 } },
    reference: {
      name: 'No effort',
      patientId: 'septic-shock-pneumonia',
      patientOverrides: { spontaneous: false },
      settings: { inspTimeS: 1.1, rateBpm: 26 },
    },
    anchors: [['pressure', locateInspiration(0.35)]],
  },
  'asynchrony-double-trigger': {
    kind: 'waveforms',
    signals: ['pressure', 'effort'],
    durationS: 2.1,
    run: {
      patientId: 'septic-shock-pneumonia',
      settings: { tidalVolumeMl: 300, inspTimeS: 0.3 },
      isFirstBreath: ({ ieRatio }) => ieRatio > 0.5,
    },
    anchors: [
      ['effort', locateExpiration(0.5)],
      ['pressure', locateInspiration(1, 1)],
    ],
  },
};
