import { COMPLICATIONS, EXAMINATION, TREATMENTS, type Findings } from '@/content/complications';
import { BRONCHODILATOR_ACTION_S, convertSecondsToTicks, type SimState, type TreatmentType } from '@/engine';
import { getTeachingRange } from '@/shared/format';

export type Examination = Record<'chest' | 'breathSounds' | 'tube' | 'circuit', string>;

const BRONCHODILATOR_TICKS = convertSecondsToTicks(BRONCHODILATOR_ACTION_S);

function isBronchospasmEasing({ events, tick }: SimState): boolean {
  return events.some(
    (event) =>
      event.type === 'treatment' && event.treatment === 'bronchodilator' && tick - event.tick < BRONCHODILATOR_TICKS,
  );
}

function isChestStill({ scenario: { patient, settings }, untreatedComplication, isBackupActive }: SimState): boolean {
  if (patient.spontaneous) return false;
  return untreatedComplication === 'disconnection' || (settings.mode === 'PSV' && !isBackupActive);
}

function isHyperinflated({ scenario, readouts }: SimState): boolean {
  return readouts.autoPeep > (getTeachingRange('autoPeep', scenario)?.max ?? Infinity);
}

function collectFindings(snapshot: SimState): Findings {
  const { scenario, untreatedComplication } = snapshot;
  const { normalFindings, ownSoundsByPatientId, easingWheeze } = EXAMINATION;
  return {
    ...normalFindings,
    ...ownSoundsByPatientId[scenario.patient.id],
    ...(isBronchospasmEasing(snapshot) && { wheeze: easingWheeze }),
    ...(untreatedComplication && COMPLICATIONS[untreatedComplication].findings),
  };
}

function describeBreathSounds({ airEntry, crackles, wheeze, audibleSide }: Findings): string {
  const sounds = [crackles, wheeze].filter(Boolean).join(' and ') || EXAMINATION.noAddedSounds;
  return `${airEntry} ${sounds.charAt(0).toUpperCase()}${sounds.slice(1)} ${audibleSide}.`;
}

/** What a clinician would find now: a complication's signs on top of the patient's own. */
export function examinePatient(snapshot: SimState): Examination {
  const findings = collectFindings(snapshot);
  const isStill = isChestStill(snapshot);
  const movement = isStill ? EXAMINATION.noChestMovement : findings.chestMovement;
  const inflation = !isStill && isHyperinflated(snapshot) ? ` ${EXAMINATION.hyperinflation}` : '';
  return {
    chest: `${movement}${inflation} ${findings.percussion}`,
    breathSounds: isStill ? EXAMINATION.noBreathSounds : describeBreathSounds(findings),
    tube: `${findings.tubeDepth} ${findings.cuff} ${findings.patency}`,
    circuit: findings.circuit,
  };
}

/** The same for every complication that `treatment` does not treat, so it cannot reveal the cause. */
export function explainWrongTreatment(treatment: TreatmentType, snapshot: SimState): string {
  const { rejection, rejectionWithWheeze = rejection } = TREATMENTS[treatment];
  return collectFindings(snapshot).wheeze === undefined ? rejection : rejectionWithWheeze;
}
