import { clamp } from '@/engine';
import { formatSetting, formatSettingWithUnit } from '@/shared/format';

import {
  appendCauses,
  listDesaturationCauses,
  listHypercapniaCauses,
  listHypocapniaCauses,
  listHypotensionCauses,
  listWastedVentilationCauses,
} from './causes';
import { getSideStatus, type Contrasts, type Statement } from './contrast';
import { computeMeanBpDrop, isSameAgeGroup, isSamePatient } from './evidence';

/** Scales the importance of a difference in MAP that comes from `baseMap` and not from ventilation. */
const BASELINE_MEAN_BP_WEIGHT = 0.25;
/** Shock raises no alarm, and would otherwise rank below the much larger differences in airway pressure. */
const HYPOTENSION_WEIGHT = 3;
/** Ten percentage points, less a margin for floating-point residue. */
const NOTABLE_FIO2_FRACTION = 0.095;
const NORMAL_PH = 7.4;
/** Beyond these, the model's limits on PaCO2 can hide a difference between the sides. */
const MAX_COMPARABLE_PACO2_MMHG = 100;
const MIN_COMPARABLE_PACO2_MMHG = 20;

export function describeCarbonDioxide({ paco2, ph, minuteVol }: Contrasts): Statement | null {
  const { higher, lower, descendingText, importance } = paco2;
  if (!paco2.isNotable) return null;

  const higherPhStatus = getSideStatus(ph, higher.side);
  const isLowerAlkalotic = getSideStatus(ph, lower.side) === 'high';
  const isLowerMoreAbnormal =
    (isLowerAlkalotic && higherPhStatus === 'inRange') || lower.values.ph - NORMAL_PH > NORMAL_PH - higher.values.ph;
  // Explains the more abnormal side, so that a normal or permitted PaCO2 is never presented as the fault.
  if (isLowerMoreAbnormal) {
    const statement =
      isLowerAlkalotic && higherPhStatus !== 'high'
        ? `${lower.side} is over-ventilated (PaCO₂ ${paco2.ascendingText})`
        : `PaCO₂ is lower in ${lower.side} (${paco2.ascendingText})`;
    return { text: appendCauses(statement, listHypocapniaCauses(lower, higher)), importance };
  }

  const hasMoreVentilation =
    isSameAgeGroup(higher, lower) && minuteVol.isNotable && minuteVol.higher.side === higher.side;
  const concession = hasMoreVentilation ? 'Despite a larger minute volume, ' : '';
  const phNote = higherPhStatus === 'inRange' ? ', at an acceptable pH' : '';
  const statement = `${concession}PaCO₂ is higher in ${higher.side} (${descendingText}${phNote})`;
  return { text: appendCauses(statement, listHypercapniaCauses(higher, lower)), importance };
}

export function describeWastedVentilation({ paco2, minuteVol }: Contrasts): Statement | null {
  const { higher, lower, descendingText, importance } = minuteVol;
  const isComparable =
    paco2.higher.values.paco2 <= MAX_COMPARABLE_PACO2_MMHG && paco2.lower.values.paco2 >= MIN_COMPARABLE_PACO2_MMHG;
  if (!minuteVol.isNotable || paco2.isNotable || !isComparable || !isSamePatient(higher, lower)) return null;

  const statement = `${higher.side} moves more gas (${descendingText}) for much the same PaCO₂`;
  return { text: appendCauses(statement, listWastedVentilationCauses(higher, lower)), importance };
}

/** Applies where PaCO2 does not account for the difference in pH. */
export function describeMetabolicAcidity({ ph, paco2 }: Contrasts): Statement | null {
  const { lower, ascendingText, magnitude } = ph;
  if (!ph.isNotable || (paco2.difference > 0 && paco2.higher.side === lower.side)) return null;
  return {
    text: `The pH is lower in ${lower.side} (${ascendingText}) although its PaCO₂ is no higher: the difference is metabolic.`,
    importance: magnitude,
  };
}

export function describeOxygenation({ spo2 }: Contrasts): Statement | null {
  const { higher, lower, ascendingText, importance } = spo2;
  if (spo2.isNotable) {
    const targetNote = lower.status === 'low' ? '' : ', both high enough';
    const statement = `SpO₂ is lower in ${lower.side} (${ascendingText}${targetNote})`;
    return { text: appendCauses(statement, listDesaturationCauses(lower, higher)), importance };
  }

  const [lowOxygen, highOxygen] =
    higher.scenario.settings.fio2 < lower.scenario.settings.fio2 ? [higher, lower] : [lower, higher];
  const lowFio2 = lowOxygen.scenario.settings.fio2;
  const highFio2 = highOxygen.scenario.settings.fio2;
  if (highFio2 - lowFio2 < NOTABLE_FIO2_FRACTION || lowOxygen.status === 'low') return null;
  const fio2Text = `${formatSetting('fio2', lowFio2)} against ${formatSettingWithUnit('fio2', highFio2)}`;
  return { text: `${lowOxygen.side} reaches much the same SpO₂ on less oxygen (FiO₂ ${fio2Text}).`, importance: 1 };
}

export function describeBloodPressure({ meanBp }: Contrasts): Statement | null {
  const { higher, lower, ascendingText, difference, importance } = meanBp;
  if (!meanBp.isNotable) return null;

  const ventilationFraction = (computeMeanBpDrop(lower) - computeMeanBpDrop(higher)) / difference;
  const weight = lower.status === 'low' ? HYPOTENSION_WEIGHT : 1;
  const statement = `Blood pressure is lower in ${lower.side} (MAP ${ascendingText})`;
  return {
    text: appendCauses(statement, listHypotensionCauses(lower, higher)),
    importance: weight * importance * clamp(ventilationFraction, BASELINE_MEAN_BP_WEIGHT, 1),
  };
}
