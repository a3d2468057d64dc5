import { getPatient } from '@/content/patients';
import { DEFAULT_ALARM_LIMITS } from '@/engine';

import { locateExpiration, locateFirstBelow, locateInspiration, locateTime } from './anchors';
import { BRONCHOSPASM, NORMAL_LUNGS, type DiagramDefinition } from './definition';

const { highPressureCmH2O, highVtMlPerKg, lowSpo2Percent, highEtco2MmHg } = DEFAULT_ALARM_LIMITS;

export const ALARM_DIAGRAMS: Record<string, DiagramDefinition> = {
  'high-pressure-alarm': {
    kind: 'waveforms',
    signals: ['pressure', 'flow'],
    durationS: 4.9,
    run: { ...NORMAL_LUNGS, name: 'Blocked tube', complicationType: 'tubeObstruction' },
    reference: { ...NORMAL_LUNGS, name: 'Clear tube' },
    alarmLimits: { pressure: highPressureCmH2O },
    anchors: [
      ['pressure', locateInspiration(0)],
      ['pressure', locateInspiration(1)],
      ['flow', locateTime(3.6)],
    ],
  },
  'low-vt-alarm': {
    kind: 'waveforms',
    signals: ['pressure', 'volume'],
    thumbnailSignal: 'volume',
    durationS: 9.5,
    run: { ...NORMAL_LUNGS, name: 'Cuff leak', complicationType: 'cuffLeak' },
    reference: { ...NORMAL_LUNGS, name: 'No leak' },
    anchors: [
      ['pressure', locateInspiration(1)],
      ['volume', locateInspiration(1)],
      ['volume', locateExpiration(0.85)],
    ],
  },
  'high-vt-alarm': {
    kind: 'waveforms',
    signals: ['pressure', 'volume'],
    thumbnailSignal: 'volume',
    durationS: 4,
    run: { name: 'Support 16', patientId: 'healthy-spontaneous', settings: { pressureSupportCmH2O: 16 } },
    reference: { name: 'Support 6', patientId: 'healthy-spontaneous' },
    alarmLimits: { volume: highVtMlPerKg * getPatient('healthy-spontaneous').idealWeightKg },
    anchors: [
      ['pressure', locateInspiration(1)],
      ['volume', locateInspiration(1)],
    ],
  },
  'apnoea-alarm': {
    kind: 'waveforms',
    signals: ['pressure', 'co2'],
    durationS: 29.9,
    run: { ...NORMAL_LUNGS, events: [[3, (simulation) => simulation.applySettings({ mode: 'PSV' })]] },
    anchors: [
      ['pressure', locateTime(8)],
      ['co2', locateTime(13)],
      ['pressure', locateInspiration(1, 1)],
    ],
  },
  'low-spo2-alarm': {
    kind: 'trend',
    signals: ['pip', 'spo2'],
    thumbnailSignal: 'spo2',
    durationS: 240,
    run: {
      ...NORMAL_LUNGS,
      events: [
        [28, (simulation) => simulation.startComplication('endobronchialIntubation')],
        [158, (simulation) => simulation.applyTreatment('withdrawTube')],
      ],
    },
    scales: { pip: { min: 0, max: 40 } },
    alarmLimits: { spo2: lowSpo2Percent },
    anchors: [
      ['pip', locateTime(38)],
      ['spo2', locateFirstBelow(lowSpo2Percent)],
      ['spo2', locateTime(158)],
    ],
  },
  'high-etco2-alarm': {
    kind: 'waveforms',
    signals: ['volume', 'co2'],
    thumbnailSignal: 'co2',
    durationS: 14.5,
    run: { name: 'After an opioid', patientId: 'inadequate-spontaneous', settings: { pressureSupportCmH2O: 9 } },
    reference: {
      name: 'Normal',
      patientId: 'inadequate-spontaneous',
      patientOverrides: { spontaneous: false },
      settings: { mode: 'VCV', tidalVolumeMl: 460 },
    },
    scales: { co2: { min: 0, max: 80 } },
    alarmLimits: { co2: highEtco2MmHg },
    anchors: [
      ['volume', locateInspiration(1, 1)],
      ['co2', locateTime(4)],
      ['co2', locateInspiration(0.8, 1)],
    ],
  },
  'auto-peep-alarm': {
    kind: 'waveforms',
    signals: ['pressure', 'flow'],
    durationS: 24.9,
    run: { ...BRONCHOSPASM, events: [[5.1, (simulation) => simulation.applySettings({ rateBpm: 24 })]] },
    anchors: [
      ['flow', locateExpiration(1, 1)],
      ['pressure', locateInspiration(1, 3)],
      ['pressure', locateInspiration(1, 8)],
    ],
    scales: { pressure: { min: 0, max: 80 }, flow: { min: -40, max: 40 } },
  },
  'disconnect-alarm': {
    kind: 'waveforms',
    signals: ['pressure', 'flow', 'co2'],
    durationS: 18,
    run: { ...NORMAL_LUNGS, events: [[9.5, (simulation) => simulation.startComplication('disconnection')]] },
    anchors: [
      ['pressure', locateTime(11)],
      ['flow', locateTime(12.5)],
      ['co2', locateTime(14)],
    ],
  },
  'sudden-deterioration': {
    kind: 'trend',
    signals: ['pip', 'meanBp', 'spo2'],
    durationS: 180,
    run: {
      ...NORMAL_LUNGS,
      events: [
        [25, (simulation) => simulation.startComplication('tensionPneumothorax')],
        [123, (simulation) => simulation.applyTreatment('decompress')],
      ],
    },
    scales: { pip: { min: 0, max: 60 }, meanBp: { min: 40, max: 100 } },
    anchors: [
      ['pip', locateTime(48)],
      ['meanBp', locateTime(55)],
      ['spo2', locateTime(85)],
      ['meanBp', locateTime(123)],
    ],
  },
};
