import { COMPLICATIONS, type BreathControl } from '@/content/complications';
import { getModeSettingKeys, TICKS_PER_SECOND, type ComplicationType, type MetricKey } from '@/engine';
import { formatCount, formatMinutesAndSeconds, listSettingChanges } from '@/shared/format';

import type { Incident, IncidentSnapshot } from './incident';

export type Debrief = {
  performanceText: string;
  ventilatorTitle: string;
  ventilatorSigns: string;
  /** The readouts that show the complication, or that rule out its mimics. */
  metrics: readonly MetricKey[];
  /** Why the learner's numbers may not show the typical signs. */
  caveat: string | null;
};

/** A few breaths, and the whole onset of a pneumothorax. */
const SIGNS_DEVELOPED_S = 20;

const MECHANICS_METRICS: MetricKey[] = ['pip', 'pplat', 'vte'];

const DEBRIEF_METRICS: Record<ComplicationType, MetricKey[]> = {
  disconnection: ['pip', 'vte', 'etco2', 'spo2'],
  cuffLeak: ['pip', 'vti', 'vte', 'etco2', 'paco2'],
  tubeObstruction: [...MECHANICS_METRICS, 'peakExpFlow', 'autoPeep'],
  bronchospasm: [...MECHANICS_METRICS, 'autoPeep', 'spo2'],
  endobronchialIntubation: [...MECHANICS_METRICS, 'spo2', 'meanBp'],
  tensionPneumothorax: [...MECHANICS_METRICS, 'spo2', 'meanBp'],
};

const CONTROL_NAMES: Record<BreathControl, string> = {
  volume: 'Volume breaths',
  pressure: 'Pressure breaths',
  adaptive: 'Volume-targeted breaths',
};

/** For SIMV, the control of its mandatory breaths. */
function getBreathControl({ scenario: { settings }, isBackupActive }: IncidentSnapshot): BreathControl {
  if (settings.mode === 'PRVC') return 'adaptive';
  return isBackupActive || getModeSettingKeys(settings).includes('tidalVolumeMl') ? 'volume' : 'pressure';
}

function describeAttempts(wrongTreatmentCount: number): string {
  if (wrongTreatmentCount === 0) return 'at the first attempt';
  return `after ${formatCount(wrongTreatmentCount, 'wrong choice')}`;
}

function findCaveat(onset: IncidentSnapshot, treatment: IncidentSnapshot, durationS: number): string | null {
  if (listSettingChanges(onset.scenario.settings, treatment.scenario.settings).length > 0) {
    return 'You changed the settings before treating, which also moved these numbers.';
  }
  if (treatment.isBackupActive && !onset.isBackupActive) {
    return 'The ventilator switched to backup breaths, which also moved these numbers.';
  }
  return durationS < SIGNS_DEVELOPED_S ? 'You treated it before all the numbers had time to change.' : null;
}

export function buildDebrief({ type, onset, wrongTreatmentCount }: Incident, treatment: IncidentSnapshot): Debrief {
  const durationS = Math.round((treatment.tick - onset.tick) / TICKS_PER_SECOND);
  const control = getBreathControl(treatment);
  return {
    performanceText: `Treated in ${formatMinutesAndSeconds(durationS)}, ${describeAttempts(wrongTreatmentCount)}`,
    ventilatorTitle: `${CONTROL_NAMES[control]} in ${treatment.scenario.settings.mode}${treatment.isBackupActive ? ' backup' : ''}`,
    ventilatorSigns: COMPLICATIONS[type].ventilatorSigns[control],
    metrics: DEBRIEF_METRICS[type],
    caveat: findCaveat(onset, treatment, durationS),
  };
}
