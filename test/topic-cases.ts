import { getReadouts, readLastBreath, readLastSeconds } from './simulation';

const listRecentBreaths = (simulation, kind) =>
  simulation
    .getState()
    .breaths.slice(-6)
    .filter((breath) => breath.kind === kind);
const hasFinding = (finding) => (simulation) => simulation.getState().breaths.at(-1).findings.includes(finding);
const hasOnlyBreaths = (kind) => (simulation) => listRecentBreaths(simulation, kind).length === 6;
const hasMissedEfforts = (simulation) =>
  simulation
    .getState()
    .effortMarks.slice(-4)
    .some(({ outcome }) => outcome === 'missed');
const hasSquareFlow = (simulation) =>
  new Set(readLastBreath(simulation, 'flow').inspiration.map(Math.round)).size === 1;
const areSupportedBreathsLarger = (simulation) =>
  listRecentBreaths(simulation, 'supported')[0].vteMl > listRecentBreaths(simulation, 'assisted')[0].vteMl;
const negatePredicate = (predicate) => (simulation) => !predicate(simulation);

/** A level plateau has reached nearly its end-tidal value a third of the way through expiration. */
function hasLevelCo2Plateau(simulation) {
  const { expiration } = readLastBreath(simulation, 'co2');
  return expiration[Math.round(expiration.length / 3)] > 0.9 * getReadouts(simulation).etco2;
}

/**
 * One case for each of a topic's `trySteps`. The commands (`settings`, `complication`, `treatment`, `hold`) run first,
 * then `waitS` seconds pass. `quoted` holds the readouts that the step's result states, `alarms` the full list of active
 * alarms, and `predicate` anything else that it describes.
 */
// prettier-ignore
export const TOPIC_CASES = {
  'breath-phases': [
    { quoted: { totalRate: 13 }, predicate: hasSquareFlow },
    { settings: { rateBpm: 6 }, quoted: { totalRate: 13 }, predicate: hasOnlyBreaths('assisted') },
    { settings: { mode: 'PCV' }, quoted: { pip: 11 }, predicate: negatePredicate(hasSquareFlow) },
  ],
  vcv: [
    { quoted: { vte: 500, pip: 19, pplat: 15 }, predicate: hasSquareFlow },
    { settings: { inspTimeS: 0.6 }, quoted: { pip: 23, pplat: 15 } },
    { settings: { inspTimeS: 1.2 }, complication: 'endobronchialIntubation', quoted: { vte: 500, pplat: 25 } },
  ],
  pcv: [
    { quoted: { pip: 16, vte: 495 } },
    { settings: { inspTimeS: 0.5 }, quoted: { vte: 330 } },
    { settings: { inspTimeS: 1.2 }, complication: 'bronchospasm', quoted: { vte: 160, pip: 16 }, alarms: ['lowSpo2', 'lowVt', 'highEtco2'] },
  ],
  prvc: [
    { quoted: { vte: 500, pip: 16 } },
    { complication: 'endobronchialIntubation', waitS: 60, quoted: { pip: 25, vte: 500 } },
    { treatment: 'withdrawTube', waitS: 60, quoted: { pip: 16 }, predicate: (simulation) => Math.max(...readLastSeconds(simulation, 'volume', 60)) > 750 },
  ],
  simv: [
    { waitS: 30, quoted: { totalRate: 13 }, predicate: negatePredicate(areSupportedBreathsLarger) },
    { settings: { pressureSupportCmH2O: 12 }, predicate: areSupportedBreathsLarger },
    { settings: { rateBpm: 13 }, quoted: { totalRate: 13 }, predicate: hasOnlyBreaths('assisted') },
  ],
  psv: [
    { quoted: { vte: 490, totalRate: 13 }, predicate: hasOnlyBreaths('supported') },
    { settings: { pressureSupportCmH2O: 12 }, quoted: { vte: 660, etco2: 21 }, predicate: (simulation) => Math.round(Math.max(...readLastSeconds(simulation, 'effort', 10))) === 4 },
  ],
  aprv: [
    { quoted: { autoPeep: 11, spo2: 94 } },
    { settings: { tLowS: 1.2 }, quoted: { autoPeep: 2, vte: 710, spo2: 84 } },
    { settings: { tLowS: 0.3 }, quoted: { spo2: 96, vte: 350 }, predicate: (simulation) => getReadouts(simulation).paco2 > 55 },
  ],
  'pressure-flow-volume': [
    { quoted: { peakInspFlow: 25, pip: 19, vte: 500 } },
    { settings: { mode: 'PCV' }, quoted: { peakInspFlow: 53 } },
    { settings: { peepCmH2O: 10 }, quoted: { pip: 21 } },
  ],
  'peak-and-plateau': [
    { hold: 'inspiratory', quoted: { pip: 35, pplat: 19 } },
    { settings: { inspTimeS: 0.8 }, quoted: { pip: 43, pplat: 18 }, alarms: ['highPressure'] },
  ],
  'time-constants': [
    { quoted: { autoPeep: 0 } },
    { settings: { rateBpm: 30 }, quoted: { autoPeep: 4 }, predicate: hasFinding('airTrapping') },
    { settings: { rateBpm: 12 }, complication: 'bronchospasm', quoted: { autoPeep: 7 } },
  ],
  'auto-peep': [
    { hold: 'expiratory', quoted: { totalPeep: 15, peep: 3, autoPeep: 12 }, predicate: hasFinding('airTrapping') },
    { settings: { rateBpm: 12 }, quoted: { autoPeep: 3, pplat: 14 } },
    { quoted: { paco2: 57 } },
  ],
  'pressure-volume-loop': [
    { quoted: { vte: 750, pplat: 42 }, predicate: hasFinding('overdistension') },
    { settings: { tidalVolumeMl: 400 }, quoted: { pplat: 25 }, predicate: negatePredicate(hasFinding('overdistension')) },
    { settings: { peepCmH2O: 20 }, quoted: { pplat: 37 }, predicate: hasFinding('overdistension') },
  ],
  'flow-volume-loop': [
    { quoted: { peakExpFlow: 39 } },
    { complication: 'bronchospasm', quoted: { peakExpFlow: 12 } },
    { treatment: 'bronchodilator', quoted: { peakExpFlow: 39 } },
  ],
  asynchrony: [
    { quoted: { totalRate: 9, vte: 750 }, predicate: hasMissedEfforts },
    { settings: { pressureSupportCmH2O: 14 }, quoted: { vte: 420, totalRate: 18 }, predicate: negatePredicate(hasMissedEfforts) },
  ],
  capnogram: [
    { quoted: { etco2: 36 }, predicate: hasLevelCo2Plateau },
    { complication: 'bronchospasm', quoted: { etco2: 39 }, predicate: negatePredicate(hasLevelCo2Plateau) },
    { quoted: { paco2: 49 } },
  ],
  'peep-and-oxygenation': [
    { quoted: { fio2: 50, peep: 5, spo2: 87 } },
    { settings: { fio2: 1 }, quoted: { spo2: 92 } },
    { settings: { fio2: 0.5, peepCmH2O: 14 }, quoted: { spo2: 95, pplat: 29, meanBp: 72 } },
  ],
  'ventilation-and-co2': [
    { quoted: { vte: 500, totalRate: 12, paco2: 40 } },
    { settings: { tidalVolumeMl: 300, rateBpm: 20 }, quoted: { minuteVol: 6, paco2: 57 } },
    { settings: { tidalVolumeMl: 500, rateBpm: 16 }, quoted: { paco2: 31 } },
  ],
  'pressure-and-circulation': [
    { quoted: { peep: 8, spo2: 95, meanBp: 67 } },
    { settings: { peepCmH2O: 18 }, quoted: { spo2: 99, meanBp: 55, hr: 126 } },
    { settings: { peepCmH2O: 10 }, quoted: { meanBp: 67, spo2: 96 } },
  ],
  'high-pressure-alarm': [
    { waitS: 30, quoted: { pip: 44 }, alarms: ['highPressure'] },
    { hold: 'inspiratory', quoted: { pplat: 19 } },
    { treatment: 'suction', quoted: { pip: 19 }, alarms: [] },
  ],
  'low-vt-alarm': [
    { waitS: 30, quoted: { vte: 260, vti: 500, etco2: 20 }, alarms: ['lowVt'] },
    { treatment: 'inflateCuff', waitS: 20, quoted: { vte: 500 }, alarms: [] },
  ],
  'high-vt-alarm': [
    { quoted: { vte: 790, paco2: 21 }, alarms: ['highVt'] },
    { settings: { pressureSupportCmH2O: 6 }, quoted: { vte: 490 }, alarms: [] },
  ],
  'apnoea-alarm': [
    { quoted: { totalRate: 12 }, alarms: ['apnoea'], predicate: hasMissedEfforts },
    { settings: { triggerFlowLpm: 2 }, quoted: { totalRate: 8, etco2: 47 }, alarms: [] },
    { settings: { mode: 'SIMV' }, quoted: { etco2: 35 } },
  ],
  'low-spo2-alarm': [
    { quoted: { spo2: 87 }, alarms: ['lowSpo2'] },
    { settings: { fio2: 1 }, quoted: { spo2: 98 }, alarms: [] },
    { settings: { peepCmH2O: 12, fio2: 0.4 }, quoted: { spo2: 97 } },
  ],
  'high-etco2-alarm': [
    { quoted: { etco2: 61, totalRate: 8, spo2: 98 }, alarms: ['highEtco2'] },
    { settings: { fio2: 0.6 }, quoted: { etco2: 61 } },
    { settings: { mode: 'SIMV' }, quoted: { etco2: 35 }, alarms: [] },
  ],
  'auto-peep-alarm': [
    { quoted: { totalRate: 24, autoPeep: 18, pplat: 33, meanBp: 65 }, alarms: ['highPressure', 'autoPeep'] },
    { settings: { rateBpm: 10 }, quoted: { autoPeep: 2, pplat: 17, meanBp: 78 }, alarms: [], predicate: (simulation) => getReadouts(simulation).etco2 < simulation.getState().trend[0].readouts.etco2 },
  ],
  'disconnect-alarm': [
    { waitS: 10, quoted: { spo2: 97 }, alarms: ['disconnect'] },
    { waitS: 30, alarms: ['disconnect', 'lowSpo2'] },
    { treatment: 'reconnect', quoted: { vte: 500, spo2: 99 }, alarms: [] },
  ],
  'sudden-deterioration': [
    { waitS: 40, quoted: { pplat: 38, meanBp: 47 }, alarms: ['highPressure'] },
    { settings: { fio2: 1 }, quoted: { meanBp: 47 } },
    { treatment: 'decompress', quoted: { pplat: 15, meanBp: 82 }, alarms: [] },
  ],
};
