import { locateExpiration, locateInspiration, locateTime } from './anchors';
import { BRONCHOSPASM, NORMAL_LUNGS, type DiagramDefinition } from './definition';

export const GAS_EXCHANGE_DIAGRAMS: Record<string, DiagramDefinition> = {
  capnogram: {
    kind: 'waveforms',
    signals: ['co2'],
    durationS: 10.9,
    run: NORMAL_LUNGS,
    scales: { co2: { min: 0, max: 60 } },
    anchors: [
      ['co2', locateInspiration(0.7)],
      ['co2', locateTime(1.38)],
      ['co2', locateExpiration(0.5)],
      ['co2', locateExpiration(1)],
    ],
  },
  'capnogram-obstruction': {
    kind: 'waveforms',
    signals: ['co2'],
    durationS: 10.9,
    run: BRONCHOSPASM,
    reference: NORMAL_LUNGS,
    scales: { co2: { min: 0, max: 60 } },
    anchors: [['co2', locateExpiration(0.4)]],
  },
  'peep-and-oxygenation': {
    kind: 'trend',
    signals: ['fio2', 'peep', 'spo2'],
    thumbnailSignal: 'spo2',
    durationS: 480,
    run: {
      patientId: 'ards',
      settings: { peepCmH2O: 5, fio2: 0.5 },
      events: [
        [30, (simulation) => simulation.applySettings({ fio2: 1 })],
        [180, (simulation) => simulation.applySettings({ fio2: 0.5 })],
        [300, (simulation) => simulation.applySettings({ peepCmH2O: 14 })],
      ],
    },
    scales: { fio2: { min: 0, max: 100 } },
    anchors: [
      ['spo2', locateTime(170)],
      ['peep', locateTime(305)],
      ['spo2', locateTime(440)],
    ],
  },
  'ventilation-and-co2': {
    kind: 'waveforms',
    signals: ['volume', 'co2'],
    durationS: 9.9,
    run: { ...NORMAL_LUNGS, name: '300 mL × 20', settings: { tidalVolumeMl: 300, rateBpm: 20 } },
    reference: { ...NORMAL_LUNGS, name: '500 mL × 12' },
    scales: { co2: { min: 0, max: 80 } },
    anchors: [
      ['volume', locateInspiration(1), 'reference'],
      ['volume', locateInspiration(1, 1)],
      ['co2', locateExpiration(1, 1)],
    ],
  },
  'pressure-and-circulation': {
    kind: 'trend',
    signals: ['meanPaw', 'spo2', 'meanBp'],
    thumbnailSignal: 'meanBp',
    durationS: 300,
    run: {
      patientId: 'septic-shock-pneumonia',
      events: [
        [60, (simulation) => simulation.applySettings({ peepCmH2O: 18 })],
        [180, (simulation) => simulation.applySettings({ peepCmH2O: 10 })],
      ],
    },
    scales: { meanPaw: { min: 0, max: 30 } },
    anchors: [
      ['meanPaw', locateTime(90)],
      ['spo2', locateTime(130)],
      ['meanBp', locateTime(130)],
    ],
  },
};
