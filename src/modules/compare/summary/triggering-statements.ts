import { hasBackupBreaths } from '../outcome/outcome';
import type { Contrasts, Statement } from './contrast';
import { hasFinding, isClearlyGreater, isSamePatient } from './evidence';

export function describeBackup({ totalRate: { higher, lower } }: Contrasts): Statement | null {
  if (hasBackupBreaths(higher) === hasBackupBreaths(lower)) return null;

  const { side, scenario, breaths } = hasBackupBreaths(higher) ? higher : lower;
  const reason = scenario.patient.spontaneous ? 'efforts fail to trigger' : 'the patient makes no effort to trigger';
  const frequency = breaths.every(({ kind }) => kind === 'backup') ? '' : 'at times ';
  return {
    text: `${side} ${frequency}falls back on apnoea backup breaths, because ${reason} pressure support.`,
    importance: Infinity,
  };
}

export function describeMissedEfforts({ totalRate }: Contrasts): Statement | null {
  const { higher, lower, ascendingText, magnitude } = totalRate;
  const isMissingEfforts =
    hasFinding(lower, 'missedEffort') && isClearlyGreater(lower.scenario.patient.spontRateBpm, lower.values.totalRate);
  const isOtherPatientPaced = !isClearlyGreater(higher.values.totalRate, higher.scenario.patient.spontRateBpm);
  if (
    !totalRate.isNotable ||
    !isSamePatient(higher, lower) ||
    !isMissingEfforts ||
    !isOtherPatientPaced ||
    hasBackupBreaths(lower)
  )
    return null;
  return {
    text: `The rate reads lower in ${lower.side} (${ascendingText}), but the patient has not slowed: efforts are failing to trigger.`,
    importance: 3 * magnitude,
  };
}
