import { PRVC_CEILING_MARGIN_CMH2O } from '@/engine';
import { computeExtent } from '@/shared/charts/scale';
import { formatSettingsSummary } from '@/shared/format';
import type { Co2Unit } from '@/storage';

import {
  AVERAGING_DURATION_S,
  COMPARED_METRICS,
  getOutcomeStatus,
  hasBackupBreaths,
  isEstimated,
  type Outcome,
} from '../outcome/outcome';
import { STATUS_MARKS } from '../outcome/value-display';
import { SIDES, type Pair, type Side } from '../sides';
import { isAprv } from './evidence';

/** A qualification of one side's numbers. `tag` fits beside a number, and `text` explains it. */
export type OutcomeNote = { tag: string; text: string };

function describeAveraging({ breaths }: Outcome, side: Side): string {
  const { min, max } = computeExtent(breaths.map(({ vteMl }) => Math.round(vteMl)));
  const volumeRange = min < max ? ` (VTe ${min}–${max} mL)` : '';
  return `${side}’s breaths vary${volumeRange}, so its numbers are averages over ${AVERAGING_DURATION_S / 60} minutes and its loops show one of those breaths.`;
}

function describeBackupBreaths({ breaths, scenario }: Outcome, side: Side): string {
  const backup = formatSettingsSummary({ ...scenario.settings, ...scenario.patient.modeDefaults, mode: 'VCV' });
  return breaths.every(({ kind }) => kind === 'backup')
    ? `Nothing triggers pressure support in ${side}, so its numbers are those of the apnoea backup (${backup}).`
    : `${side} moves between pressure support, apnoea and backup breaths (${backup}).`;
}

export function listOutcomeNotes(outcome: Outcome, side: Side): OutcomeNote[] {
  const limitCmH2O = outcome.scenario.alarmLimits.highPressureCmH2O;
  return [
    hasBackupBreaths(outcome) && { tag: 'backup', text: describeBackupBreaths(outcome, side) },
    outcome.isAveraged && { tag: 'average', text: describeAveraging(outcome, side) },
    outcome.isPressureLimited && {
      tag: 'limited',
      text: `PRVC falls short of its target volume in ${side}: it stops raising the pressure ${PRVC_CEILING_MARGIN_CMH2O} cmH₂O below the alarm limit of ${limitCmH2O}.`,
    },
  ].filter((note) => note !== false);
}

/** Explains each qualification and mark that the table shows. */
export function listFootnotes(outcomes: Pair<Outcome>, co2Unit: Co2Unit): string[] {
  const hasEstimate = SIDES.some((side) => isEstimated(outcomes[side], 'pplat'));
  const hasRangeMark = SIDES.some((side) =>
    COMPARED_METRICS.some((metric) => getOutcomeStatus(outcomes[side], metric, co2Unit) !== 'inRange'),
  );
  return [
    ...SIDES.flatMap((side) => listOutcomeNotes(outcomes[side], side).map(({ text }) => text)),
    SIDES.some((side) => isAprv(outcomes[side])) &&
      'In APRV, VTe is the release volume, and auto-PEEP is intended and raises no alarm.',
    hasRangeMark && `${STATUS_MARKS.high} ${STATUS_MARKS.low} Outside the teaching range for that patient.`,
    hasEstimate &&
      'Where the patient pulls during the breath, Pplat and driving pressure are estimates, and Pplat can exceed PIP.',
    'Gases are shown once they have settled, which takes many minutes in a real patient.',
  ].filter((footnote) => footnote !== false);
}
