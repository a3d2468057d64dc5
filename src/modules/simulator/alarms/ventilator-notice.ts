import { PRVC_CEILING_MARGIN_CMH2O, type AlarmLimits, type SimState } from '@/engine';

export type VentilatorNotice = { summary: string; explanation: string };

export function computePrvcCeilingCmH2O({ highPressureCmH2O }: AlarmLimits): number {
  return highPressureCmH2O - PRVC_CEILING_MARGIN_CMH2O;
}

/** Why the ventilator is not delivering what was set, if that is so. */
export function getVentilatorNotice({
  isBackupActive,
  isPressureLimited,
  scenario,
}: SimState): VentilatorNotice | null {
  if (isBackupActive) {
    const { tidalVolumeMl, rateBpm } = scenario.patient.modeDefaults;
    return {
      summary: `Backup ventilation: VCV ${tidalVolumeMl} × ${rateBpm}`,
      explanation:
        'The patient is not trying to breathe, or their efforts are not reaching the trigger. Backup runs until they trigger or you change the mode.',
    };
  }
  if (!isPressureLimited) return null;
  return {
    summary: `VT limited by the ${computePrvcCeilingCmH2O(scenario.alarmLimits)} cmH₂O ceiling`,
    explanation: `PRVC stops raising its pressure ${PRVC_CEILING_MARGIN_CMH2O} cmH₂O below the high pressure limit. Find out why more is needed before you raise the limit.`,
  };
}
