import { clamp } from '../numeric';
import type { CompleteScenario } from '../scenario';
import { convertRateToPeriodTicks, convertSecondsToTicks } from '../units';
import {
  planPressureBreath,
  planSupportedBreath,
  planVolumeBreath,
  type BreathKind,
  type BreathPlan,
} from './breath-plan';
import type { ModeSettings, VentMode } from './settings';

/** PRVC keeps its pressure this far below the high-pressure alarm limit. */
export const PRVC_CEILING_MARGIN_CMH2O = 5;

/** A gain of 1 oscillates in obstruction. */
const PRVC_GAIN = 0.5;
const PRVC_MAX_STEP_CMH2O = 3;
const PRVC_MIN_ABOVE_PEEP_CMH2O = 2;
const SIMV_TRIGGER_WINDOW_FRACTION = 0.6;
const PROTECTED_EXPIRATION_TICKS = convertSecondsToTicks(1.5);

/** The breath in progress. Ticks are on the ventilator's clock. `plan` is null before the first breath. */
export type BreathTiming = { plan: BreathPlan | null; startTick: number; cycleTick: number };

export type BreathRequest = {
  tick: number;
  isTriggered: boolean;
  previous: BreathTiming;
  /** Null if a disconnection voided the measurement. */
  previousInspiredMl: number | null;
};

type ModeRules = {
  /** When the timer starts the next breath if the patient does not trigger first. */
  getDueTick(scenario: CompleteScenario, current: BreathTiming): number;
  planBreath(scenario: CompleteScenario, request: BreathRequest): BreathPlan;
};

export const MODE_RULES: Record<VentMode, ModeRules> = {
  VCV: {
    getDueTick: ({ settings }, current) => getAssistControlDueTick(settings, current),
    planBreath: ({ settings }, request) => planVolumeBreath(getMandatoryKind(request), settings),
  },
  PCV: {
    getDueTick: ({ settings }, current) => getAssistControlDueTick(settings, current),
    planBreath: ({ settings }, request) =>
      planPressureBreath(getMandatoryKind(request), settings.inspPressureCmH2O, settings.inspTimeS),
  },
  PRVC: {
    getDueTick: ({ settings }, current) => getAssistControlDueTick(settings, current),
    planBreath: planPrvcBreath,
  },
  SIMV: {
    getDueTick: ({ settings }, current) => protectExpiration(getSimvGridTick(settings, current), settings, current),
    planBreath: planSimvBreath,
  },
  PSV: {
    getDueTick: ({ patient, alarmLimits }, current) =>
      current.plan?.kind === 'backup'
        ? getAssistControlDueTick(patient.modeDefaults, current)
        : current.startTick + convertSecondsToTicks(alarmLimits.apnoeaS),
    planBreath: ({ patient, settings }, { isTriggered }) =>
      isTriggered ? planSupportedBreath(settings, patient) : planVolumeBreath('backup', patient.modeDefaults),
  },
  APRV: {
    getDueTick: ({ settings }, current) => current.cycleTick + convertSecondsToTicks(settings.tLowS),
    planBreath: ({ settings }) => ({
      kind: 'mandatory',
      delivery: { control: 'absolutePressure', pressureCmH2O: settings.pHighCmH2O },
      maxInspTicks: convertSecondsToTicks(settings.tHighS),
    }),
  },
};

function getMandatoryKind({ isTriggered }: BreathRequest): BreathKind {
  return isTriggered ? 'assisted' : 'mandatory';
}

function getAssistControlDueTick(settings: ModeSettings, current: BreathTiming): number {
  return protectExpiration(current.startTick + convertRateToPeriodTicks(settings.rateBpm), settings, current);
}

/** Delays `dueTick` after an inspiration that outlasted the set Ti, so that the timer never stacks a breath on it. */
function protectExpiration(dueTick: number, settings: ModeSettings, current: BreathTiming): number {
  const setExpirationTicks = convertRateToPeriodTicks(settings.rateBpm) - convertSecondsToTicks(settings.inspTimeS);
  return Math.max(dueTick, current.cycleTick + Math.min(setExpirationTicks, PROTECTED_EXPIRATION_TICKS));
}

function planPrvcBreath({ patient, settings, alarmLimits }: CompleteScenario, request: BreathRequest): BreathPlan {
  const previous = request.previous.plan?.prvc;
  let requestedCmH2O = previous?.abovePeepCmH2O ?? patient.modeDefaults.inspPressureCmH2O;
  if (previous && request.previousInspiredMl !== null) {
    const volumeError = settings.tidalVolumeMl / request.previousInspiredMl - 1;
    requestedCmH2O += clamp(PRVC_GAIN * requestedCmH2O * volumeError, -PRVC_MAX_STEP_CMH2O, PRVC_MAX_STEP_CMH2O);
  }

  const ceilingCmH2O = alarmLimits.highPressureCmH2O - PRVC_CEILING_MARGIN_CMH2O - settings.peepCmH2O;
  const abovePeepCmH2O = Math.max(PRVC_MIN_ABOVE_PEEP_CMH2O, Math.min(requestedCmH2O, ceilingCmH2O));
  return {
    ...planPressureBreath(getMandatoryKind(request), abovePeepCmH2O, settings.inspTimeS),
    prvc: { abovePeepCmH2O, isPressureLimited: requestedCmH2O > abovePeepCmH2O },
  };
}

/** A change of mode or rate anchors the grid at the start of the current breath. */
function getSimvGridTick(settings: ModeSettings, current: BreathTiming): number {
  const periodTicks = convertRateToPeriodTicks(settings.rateBpm);
  const grid = current.plan?.simv;
  return grid?.periodTicks === periodTicks ? grid.nextDueTick : current.startTick + periodTicks;
}

function planSimvBreath(scenario: CompleteScenario, request: BreathRequest): BreathPlan {
  const { patient, settings } = scenario;
  const periodTicks = convertRateToPeriodTicks(settings.rateBpm);
  const dueTick = getSimvGridTick(settings, request.previous);
  if (request.isTriggered && dueTick - request.tick > SIMV_TRIGGER_WINDOW_FRACTION * periodTicks) {
    return { ...planSupportedBreath(settings, patient), simv: { nextDueTick: dueTick, periodTicks } };
  }

  const skippedPeriodCount = Math.max(0, Math.floor((request.tick - dueTick) / periodTicks));
  const mandatoryMode = settings.simvMandatoryType === 'volume' ? 'VCV' : 'PCV';
  return {
    ...MODE_RULES[mandatoryMode].planBreath(scenario, request),
    simv: { nextDueTick: dueTick + (skippedPeriodCount + 1) * periodTicks, periodTicks },
  };
}
