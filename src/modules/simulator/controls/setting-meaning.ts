import {
  computeSetIeRatio,
  hasConstantFlow,
  validateSettings,
  type CompleteSettings,
  type NumericSettingKey,
  type PatientProfile,
} from '@/engine';
import { formatIeRatio, formatNumber, roundIeRatio } from '@/shared/format';

/** The I:E ratio is a consequence of these two settings. It counts as inverse only if it is displayed so. */
export function hasInverseRatioWarning(key: NumericSettingKey, settings: CompleteSettings): boolean {
  return (key === 'rateBpm' || key === 'inspTimeS') && roundIeRatio(computeSetIeRatio(settings)) > 1;
}

function describeTiming(key: 'rateBpm' | 'inspTimeS', settings: CompleteSettings, patient: PatientProfile): string {
  const { mode, rateBpm, inspTimeS, tidalVolumeMl } = settings;
  const ratio = `I:E ${formatIeRatio(computeSetIeRatio(settings))}`;
  if (hasInverseRatioWarning(key, settings)) return `Inverse ${ratio} can trap gas`;

  // A patient who triggers above the set rate has a shorter expiration than the settings give.
  const qualifiedRatio = patient.spontRateBpm > rateBpm ? `Set ${ratio}` : ratio;
  const periodS = 60 / rateBpm;
  if (key === 'inspTimeS' && hasConstantFlow(settings)) {
    return `${qualifiedRatio} · flow ${formatNumber((tidalVolumeMl / 1000 / inspTimeS) * 60, 0)} L/min`;
  }
  if (key === 'rateBpm' && mode === 'SIMV') return `A mandatory breath every ${formatNumber(periodS, 1)} s`;
  return `${qualifiedRatio} · ${formatNumber(periodS - inspTimeS, 1)} s to exhale`;
}

/** What the value of `key` means for this patient, in one short line. A previewed value may be invalid. */
export function describeSettingMeaning(
  key: NumericSettingKey,
  settings: CompleteSettings,
  patient: PatientProfile,
): string {
  const errorCode = validateSettings(settings, patient)?.code;
  if (errorCode === 'inspTimeExceedsPeriod') return 'No time to breathe out';
  if (errorCode === 'pHighNotAbovePLow') return 'P high is not above P low';

  switch (key) {
    case 'tidalVolumeMl': {
      const volumePerKg = `${formatNumber(settings.tidalVolumeMl / patient.idealWeightKg, 1)} mL/kg ideal weight`;
      return settings.mode === 'PRVC' ? `Target ${volumePerKg}` : volumePerKg;
    }
    case 'inspPressureCmH2O':
    case 'pressureSupportCmH2O':
      return `Above PEEP · peak ${formatNumber(settings.peepCmH2O + settings[key], 0)} cmH₂O`;
    case 'rateBpm':
    case 'inspTimeS':
      return describeTiming(key, settings, patient);
    case 'peepCmH2O':
      return 'Pressure held between breaths';
    case 'fio2':
      return 'Inspired oxygen · air is 21%';
    case 'triggerFlowLpm':
      return 'Lower is easier to trigger';
    case 'pHighCmH2O':
      return `${formatNumber(settings.pHighCmH2O - settings.pLowCmH2O, 0)} cmH₂O above P low`;
    case 'pLowCmH2O':
      return 'Pressure during each release';
    case 'tHighS':
      return `${formatNumber(60 / (settings.tHighS + settings.tLowS), 0)} releases a minute`;
    case 'tLowS':
      return `Length of a release · I:E ${formatIeRatio(settings.tHighS / settings.tLowS)}`;
  }
}
