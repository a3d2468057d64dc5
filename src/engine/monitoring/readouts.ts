import type { Vitals } from '../patient/physiology';
import type { CompleteScenario } from '../scenario';
import type { BreathRecord } from './breath-record';
import type { VentilationAverages } from './breath-window';

/** Pressures in cmH2O, volumes in mL, flows and minute volume in L/min, rates per minute. */
export type Readouts = Readonly<
  Omit<Vitals, 'etco2'> & {
    pip: number;
    pplat: number;
    meanPaw: number;
    peep: number;
    totalPeep: number;
    autoPeep: number;
    /** Pplat less total PEEP. */
    drivingPressure: number;
    vti: number;
    vte: number;
    /** Per kg of ideal weight. */
    vtePerKg: number;
    totalRate: number;
    minuteVol: number;
    peakInspFlow: number;
    peakExpFlow: number;
    /** Ti/Te. */
    ieRatio: number;
    /** In percent, unlike the setting. */
    fio2: number;
    /** Null while no exhaled gas reaches the sensor. */
    etco2: number | null;
    /** The patient made an effort during the breath, so Pplat can exceed PIP. */
    isPplatEstimated: boolean;
  }
>;

export type MetricKey = Exclude<keyof Readouts, 'isPplatEstimated'>;

type ReadoutSources = {
  scenario: CompleteScenario;
  /** Null when the airway sensors have no valid breath, which zeroes the ventilator's readouts. */
  breath: BreathRecord | null;
  averages: VentilationAverages;
  baselineCmH2O: number;
  vitals: Vitals;
};

export function createReadouts({ scenario, breath, averages, baselineCmH2O, vitals }: ReadoutSources): Readouts {
  const pplat = breath?.pplatCmH2O ?? 0;
  const totalPeep = breath?.totalPeepCmH2O ?? 0;
  const vte = breath?.vteMl ?? 0;
  const minuteVol = breath ? averages.minuteVolumeLpm : 0;
  return {
    pip: breath?.pipCmH2O ?? 0,
    pplat,
    meanPaw: breath ? averages.meanPawCmH2O : 0,
    peep: baselineCmH2O,
    totalPeep,
    autoPeep: breath?.autoPeepCmH2O ?? 0,
    drivingPressure: Math.max(0, pplat - totalPeep),
    vti: breath?.vtiMl ?? 0,
    vte,
    vtePerKg: vte / scenario.patient.idealWeightKg,
    totalRate: breath ? averages.totalRateBpm : 0,
    minuteVol,
    peakInspFlow: breath?.peakInspFlowLpm ?? 0,
    peakExpFlow: breath?.peakExpFlowLpm ?? 0,
    ieRatio: breath?.ieRatio ?? 0,
    fio2: Math.round(scenario.settings.fio2 * 100),
    isPplatEstimated: breath?.hasInspiratoryEffort ?? false,
    etco2: minuteVol > 0 ? vitals.etco2 : null,
    paco2: vitals.paco2,
    pao2: vitals.pao2,
    spo2: vitals.spo2,
    ph: vitals.ph,
    hco3: vitals.hco3,
    hr: vitals.hr,
    sys: vitals.sys,
    dia: vitals.dia,
    meanBp: vitals.meanBp,
  };
}
