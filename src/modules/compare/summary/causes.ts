import { clamp } from '@/engine';

import type { Outcome } from '../outcome/outcome';
import {
  computeClosureAutoPeep,
  computeExpirationTicks,
  computeExpiratoryTimeConstantMs,
  computeMeanBpDrop,
  computeTotalPeep,
  getBaselinePressure,
  hasFinding,
  hasMoreAutoPeep,
  hasMorePressure,
  isClearlyGreater,
  isSameAgeGroup,
} from './evidence';

/**
 * Each `list…Causes` function returns every term of the model that moves its metric in the stated direction in `subject`
 * relative to `other`, as noun phrases. Listing all of them keeps a minor cause from being presented as the only one.
 */
export type Causes = (string | false)[];

const CLEAR_MEAN_BP_MMHG = 3;
const CLEAR_FIO2_FRACTION = 0.04;
const CLEAR_SHUNT_FRACTION = 0.05;
/** Auto-PEEP at which hyperinflation has cost an obstructed lung a tenth of its alveolar ventilation. */
const HYPERINFLATION_CMH2O = 6;
/** PaCO2 per unit of FiO2 at which CO2 displaces a third of the inspired oxygen from the alveoli. */
const HYPOXIC_PACO2_PER_FIO2_MMHG = 190;
const HYPERCAPNIA_MMHG = 60;
/** Close to the model's cap, beyond which PaCO2 understates the lack of ventilation. */
const EXTREME_PACO2_MMHG = 115;
/** Lower than any shunt gives: the alveoli themselves lack oxygen, so shunt and PEEP no longer matter. */
const UNVENTILATED_SPO2_PERCENT = 50;

/** Between the infant and an adult, volume and compliance are compared per kg of ideal weight. */
function getSizeRatio(subject: Outcome, other: Outcome): number {
  return isSameAgeGroup(subject, other)
    ? 1
    : subject.scenario.patient.idealWeightKg / other.scenario.patient.idealWeightKg;
}

function describeLargerBreaths(subject: Outcome, other: Outcome): string | false {
  const isLarger = isClearlyGreater(subject.values.vte, other.values.vte * getSizeRatio(subject, other));
  return isLarger && (isSameAgeGroup(subject, other) ? 'larger breaths' : 'larger breaths per kg');
}

function describeLowerCompliance(subject: Outcome, other: Outcome): string | false {
  const isLower = isClearlyGreater(
    other.scenario.patient.complianceMlPerCmH2O * getSizeRatio(subject, other),
    subject.scenario.patient.complianceMlPerCmH2O,
  );
  return isLower && (isSameAgeGroup(subject, other) ? 'lower compliance' : 'lower compliance per kg');
}

function describeOverdistension(subject: Outcome, other: Outcome): string | false {
  return hasFinding(subject, 'overdistension') && !hasFinding(other, 'overdistension') && 'overdistension';
}

export function listTrappingCauses(subject: Outcome, other: Outcome): Causes {
  const { patient } = subject.scenario;
  return [
    isClearlyGreater(
      computeExpiratoryTimeConstantMs(patient),
      computeExpiratoryTimeConstantMs(other.scenario.patient),
    ) && 'slower-emptying lungs',
    isClearlyGreater(computeExpirationTicks(other), computeExpirationTicks(subject)) && 'a shorter expiration',
    describeLargerBreaths(subject, other),
    hasMorePressure(subject, other, computeClosureAutoPeep) && 'airways that close above the set PEEP',
  ];
}

export function listDrivingPressureCauses(subject: Outcome, other: Outcome): Causes {
  return [
    describeLowerCompliance(subject, other),
    describeLargerBreaths(subject, other),
    describeOverdistension(subject, other),
  ];
}

export function listPlateauCauses(subject: Outcome, other: Outcome): Causes {
  const hasMoreTotalPeep = hasMorePressure(subject, other, computeTotalPeep);
  return [
    hasMoreTotalPeep && hasMorePressure(subject, other, getBaselinePressure) && 'higher PEEP',
    hasMoreTotalPeep && hasMoreAutoPeep(subject, other) && 'trapped gas',
    describeLowerCompliance(subject, other),
    describeLargerBreaths(subject, other),
  ];
}

/** For two passive patients of one age group on the same inspiratory pressure. */
export function listSmallBreathCauses(subject: Outcome, other: Outcome): Causes {
  const { patient, settings } = subject.scenario;
  return [
    describeLowerCompliance(subject, other),
    isClearlyGreater(patient.resistanceCmH2OPerLps, other.scenario.patient.resistanceCmH2OPerLps) &&
      'higher resistance',
    isClearlyGreater(other.scenario.settings.inspTimeS, settings.inspTimeS) && 'a shorter inspiration',
    hasMoreAutoPeep(subject, other) && 'trapped gas',
    describeOverdistension(subject, other),
  ];
}

export function listWastedVentilationCauses(subject: Outcome, other: Outcome): Causes {
  const isHyperinflated = subject.scenario.patient.autoPeepProne && subject.values.autoPeep >= HYPERINFLATION_CMH2O;
  return [
    isClearlyGreater(other.values.vtePerKg, subject.values.vtePerKg) && 'a larger share of dead space in each breath',
    isHyperinflated && hasMoreAutoPeep(subject, other) && 'extra dead space from hyperinflation',
  ];
}

function needsMoreVentilation(subject: Outcome, other: Outcome): boolean {
  return isClearlyGreater(subject.scenario.patient.vco2MlPerMin, other.scenario.patient.vco2MlPerMin);
}

export function listHypercapniaCauses(subject: Outcome, other: Outcome): Causes {
  if (!isSameAgeGroup(subject, other)) return [];
  return [
    isClearlyGreater(other.values.minuteVol, subject.values.minuteVol) && 'a lower minute volume',
    ...listWastedVentilationCauses(subject, other),
    needsMoreVentilation(subject, other) && 'that patient’s greater need for ventilation',
  ];
}

export function listHypocapniaCauses(subject: Outcome, other: Outcome): Causes {
  if (!isSameAgeGroup(subject, other)) return [];
  const hasLargerMinuteVolume = isClearlyGreater(subject.values.minuteVol, other.values.minuteVol);
  return [
    hasLargerMinuteVolume && 'a larger minute volume',
    listWastedVentilationCauses(other, subject).some(Boolean) && 'a smaller share of wasted ventilation',
    needsMoreVentilation(other, subject) && 'that patient’s smaller need for ventilation',
  ];
}

export function listDesaturationCauses(subject: Outcome, other: Outcome): Causes {
  const { patient, settings } = subject.scenario;
  const { paco2, spo2 } = subject.values;
  if (paco2 >= EXTREME_PACO2_MMHG && spo2 < UNVENTILATED_SPO2_PERCENT) return ['hypoventilation'];

  const hypoxicPaco2MmHg = clamp(HYPOXIC_PACO2_PER_FIO2_MMHG * settings.fio2, HYPERCAPNIA_MMHG, EXTREME_PACO2_MMHG);
  return [
    paco2 >= hypoxicPaco2MmHg &&
      (paco2 >= EXTREME_PACO2_MMHG || isClearlyGreater(paco2, other.values.paco2)) &&
      'hypoventilation',
    patient.shuntFraction - other.scenario.patient.shuntFraction >= CLEAR_SHUNT_FRACTION && 'more underlying shunt',
    other.scenario.settings.fio2 - settings.fio2 >= CLEAR_FIO2_FRACTION && 'a lower FiO₂',
    patient.peepRecruitable &&
      other.scenario.patient.peepRecruitable &&
      hasMorePressure(other, subject, computeTotalPeep) &&
      (hasMorePressure(other, subject, getBaselinePressure)
        ? 'less PEEP to hold alveoli open'
        : 'less total PEEP to hold alveoli open'),
  ];
}

export function listHypotensionCauses(subject: Outcome, other: Outcome): Causes {
  return [
    other.scenario.patient.baseMap - subject.scenario.patient.baseMap >= CLEAR_MEAN_BP_MMHG &&
      'that patient’s lower underlying blood pressure',
    computeMeanBpDrop(subject) - computeMeanBpDrop(other) >= CLEAR_MEAN_BP_MMHG &&
      'pressure in the chest that slows venous return',
  ];
}

/** Ends `statement` with the causes that apply. */
export function appendCauses(statement: string, causes: Causes): string {
  const phrases = causes.filter((cause) => cause !== false);
  const lastPhrase = phrases.pop();
  if (lastPhrase === undefined) return `${statement}.`;
  return `${statement} because of ${phrases.length > 0 ? `${phrases.join(', ')} and ` : ''}${lastPhrase}.`;
}
