import { hasConstantFlow } from '@/engine';

import { computeMean } from '../outcome/averages';
import { isEstimated, type Outcome } from '../outcome/outcome';
import {
  appendCauses,
  listDrivingPressureCauses,
  listPlateauCauses,
  listSmallBreathCauses,
  listTrappingCauses,
} from './causes';
import type { Contrasts, SideOutcome, Statement } from './contrast';
import { areBothPassive, isAprv, isClearlyGreater, isSameAgeGroup, isSamePatient } from './evidence';

const SAME_FLOW_TOLERANCE = 0.05;
/** Up to this fraction of another difference, a difference counts as minor beside it. */
const MINOR_FRACTION = 0.34;
/** Scales the importance of a pressure difference that effort distorts, for which no cause is named. */
const UNEXPLAINED_WEIGHT = 0.5;

/** For a passive patient, in whom SIMV gives only mandatory breaths and PSV only backup breaths. */
function hasVolumeBreaths({ scenario }: Outcome): boolean {
  return hasConstantFlow(scenario.settings) || scenario.settings.mode === 'PSV';
}

function computePeakFlow({ breaths }: Outcome): number {
  return computeMean(breaths, (breath) => breath.peakInspFlowLpm);
}

export function describeAutoPeep({ autoPeep }: Contrasts): Statement | null {
  const { higher, lower, descendingText, importance } = autoPeep;
  if (!autoPeep.isNotable) return null;
  if (!isAprv(higher)) {
    const statement = `Gas trapping is worse in ${higher.side} (auto-PEEP ${descendingText})`;
    return { text: appendCauses(statement, listTrappingCauses(higher, lower)), importance };
  }
  const statement = `APRV traps gas in ${higher.side} by design (auto-PEEP ${descendingText})`;
  return higher.scenario.patient.autoPeepProne
    ? { text: `${statement}, which is a hazard in obstructed lungs.`, importance }
    : { text: `${statement}: each release ends before the lungs can empty.`, importance: 1 };
}

function explainPeakPressure(higher: SideOutcome, lower: SideOutcome): string {
  const resistance = higher.scenario.patient.resistanceCmH2OPerLps;
  const otherResistance = lower.scenario.patient.resistanceCmH2OPerLps;
  const flowRatio = computePeakFlow(higher) / computePeakFlow(lower);
  if (hasVolumeBreaths(higher) && hasVolumeBreaths(lower)) {
    if (Math.abs(flowRatio - 1) <= SAME_FLOW_TOLERANCE && isClearlyGreater(resistance, otherResistance)) {
      return 'at the same flow, the extra load is resistance';
    }
    if (isClearlyGreater(flowRatio, 1) && resistance <= otherResistance) {
      return 'its faster flow spends more pressure in the airways';
    }
  } else if (hasVolumeBreaths(higher) && isSamePatient(higher, lower)) {
    return `its flow is constant to the end of inspiration, while ${lower.side}’s slows as the lungs fill`;
  }
  return 'the wider gap is pressure spent moving gas, not stretching the lungs';
}

/** Applies where the gap between PIP and Pplat accounts for most of the difference in PIP. */
export function describePeakPressure({ pip, pplat }: Contrasts): Statement | null {
  const { higher, lower } = pip;
  if (!pip.isNotable || !areBothPassive(higher, lower) || pplat.difference > MINOR_FRACTION * pip.difference)
    return null;

  const plateauChange =
    pplat.higher.side === higher.side ? `only ${pplat.difference} more` : `${pplat.difference} less`;
  const plateauText = pplat.difference === 0 ? 'no more' : plateauChange;
  return {
    text: `${higher.side} needs ${pip.differenceText} more at the peak but ${plateauText} at the plateau: ${explainPeakPressure(higher, lower)}.`,
    importance: pip.importance,
  };
}

/** With effort, the gap between PIP and Pplat does not reflect the mechanics, so this names no cause. */
export function describeActivePeakPressure({ pip }: Contrasts): Statement | null {
  const { higher, lower, descendingText, importance } = pip;
  if (!pip.isNotable || areBothPassive(higher, lower)) return null;
  return {
    text: `The peak pressure is higher in ${higher.side} (PIP ${descendingText}).`,
    importance: UNEXPLAINED_WEIGHT * importance,
  };
}

/** Applies where similar peaks hide different plateaus. */
export function describeMaskedPlateau({ pip, pplat }: Contrasts): Statement | null {
  const { higher, lower, descendingText, importance } = pplat;
  if (
    !pplat.isNotable ||
    pip.isNotable ||
    !areBothPassive(higher, lower) ||
    pip.difference > MINOR_FRACTION * pplat.difference
  )
    return null;
  return {
    text: `The peaks are alike, but the plateau is higher in ${higher.side} (Pplat ${descendingText}): more of ${lower.side}’s pressure is spent in the airways.`,
    importance: 2 * importance,
  };
}

/** One statement for Pplat and driving pressure, which mostly move together. */
export function describeDistension(contrasts: Contrasts): Statement | null {
  const { pplat, drivingPressure } = contrasts;
  const isMeasured = areBothPassive(pplat.higher, pplat.lower);
  const isDrivingPressureMain =
    describeMaskedPlateau(contrasts) !== null ||
    (isMeasured && drivingPressure.isNotable && drivingPressure.importance >= pplat.importance);
  const { higher, lower, descendingText, importance, isNotable } = isDrivingPressureMain ? drivingPressure : pplat;
  if (!isNotable) return null;
  if (!isMeasured) {
    const [estimated, alsoEstimated] = [higher, lower].filter((outcome) => isEstimated(outcome, 'pplat'));
    const caveat = alsoEstimated ? 'both figures estimates' : `${estimated!.side}’s figure an estimate`;
    return {
      text: `The plateau looks higher in ${higher.side} (Pplat ${descendingText}), though breathing effort makes ${caveat}.`,
      importance: UNEXPLAINED_WEIGHT * importance,
    };
  }

  const statement = isDrivingPressureMain
    ? `Driving pressure is higher in ${higher.side} (${descendingText})`
    : `The plateau is higher in ${higher.side} (Pplat ${descendingText})`;
  // Where pressure is set, the volume and the mechanics are not the cause of the pressure.
  const isVolumeTargeted =
    hasVolumeBreaths(higher) || (higher.scenario.settings.mode === 'PRVC' && !higher.isPressureLimited);
  const listCauses = isDrivingPressureMain ? listDrivingPressureCauses : listPlateauCauses;
  return { text: appendCauses(statement, isVolumeTargeted ? listCauses(higher, lower) : []), importance };
}

export function describeTidalVolume({ vte, vtePerKg }: Contrasts): Statement | null {
  const { higher, lower, ascendingText, descendingText, importance } = vtePerKg;
  if (!vtePerKg.isNotable) return null;

  const breaths = isSamePatient(higher, lower) ? 'breaths' : 'breaths for the patient’s size';
  if (lower.isPressureLimited && !higher.isPressureLimited) {
    return {
      text: `${lower.side} gets smaller ${breaths} (${ascendingText}), with PRVC held at its pressure ceiling.`,
      importance,
    };
  }
  const hasSamePressure =
    [higher, lower].every(({ scenario }) => scenario.settings.mode === 'PCV') &&
    higher.scenario.settings.inspPressureCmH2O === lower.scenario.settings.inspPressureCmH2O;
  if (
    hasSamePressure &&
    areBothPassive(higher, lower) &&
    isSameAgeGroup(higher, lower) &&
    vte.lower.side === lower.side
  ) {
    const statement = `The same inspiratory pressure gives ${lower.side} smaller breaths (${ascendingText})`;
    return { text: appendCauses(statement, listSmallBreathCauses(lower, higher)), importance };
  }
  return { text: `${higher.side} gets larger ${breaths} (${descendingText}).`, importance };
}
