import type { ComplicationType, TreatmentType } from '@/engine';

import complicationsJson from './complications.json';
import examinationJson from './examination.json';
import treatmentsJson from './treatments.json';

/** Phrases, which form one sentence with `audibleSide`. */
type AddedSounds = { crackles?: string; wheeze?: string };

export type Findings = typeof examinationJson.normalFindings & AddedSounds;

/** What the ventilator holds constant. `adaptive` is PRVC, which adjusts a pressure towards a volume. */
export type BreathControl = 'volume' | 'pressure' | 'adaptive';

type ComplicationText = {
  name: string;
  summary: string;
  /** These replace the normal findings and the patient's own. */
  findings: Partial<Findings>;
  ventilatorSigns: Record<BreathControl, string>;
  monitorSigns: string;
  bedsideSigns: string;
  practicePoint: string;
  topicId: string;
};

type TreatmentText = {
  name: string;
  completedName: string;
  outcome: string;
  /** Must hold under every other complication and under none, so that it cannot reveal the cause. */
  rejection: string;
  /** Replaces `rejection` while a wheeze is audible without untreated bronchospasm. */
  rejectionWithWheeze?: string;
};

export const COMPLICATIONS: Record<ComplicationType, ComplicationText> = complicationsJson;

export const TREATMENTS: Record<TreatmentType, TreatmentText> = treatmentsJson;

export const EXAMINATION: typeof examinationJson & { ownSoundsByPatientId: Record<string, AddedSounds> } =
  examinationJson;
