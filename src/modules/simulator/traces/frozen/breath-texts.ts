import type { BreathFinding, BreathKind } from '@/engine';

import type { FrozenBreath } from './frozen-breaths';

export type FindingText = { name: string; sign: string; cause: string; remedy: string; topicId: string };

export const BREATH_TOPIC_ID = 'breath-phases';

export const BREATH_KIND_TEXTS: Record<BreathKind, { name: string; description: string }> = {
  mandatory: {
    name: 'Mandatory',
    description: 'The ventilator’s timer started this breath, and the ventilator ended it.',
  },
  assisted: {
    name: 'Assisted',
    description:
      'The patient triggered this breath. The ventilator then gave a full set breath, which lasted the set time.',
  },
  supported: {
    name: 'Supported',
    description:
      'The patient triggered this breath. The ventilator added pressure until the flow fell to a quarter of its peak, or its time limit ran out.',
  },
  backup: {
    name: 'Backup',
    description:
      'The patient triggered no breath within the apnoea time, so the ventilator took over with set breaths.',
  },
  unassisted: {
    name: 'Unassisted',
    description: 'The patient began this breath while disconnected, with no help from the ventilator.',
  },
};

/** The texts for a breath without findings. */
export const BREATH_STATUS_TEXTS: Record<FrozenBreath['status'], { summary: string; description: string }> = {
  complete: {
    summary: 'Nothing flagged',
    description:
      'No missed effort, double trigger, flow starvation, air trapping or overdistension was flagged. The flags do not judge the size of the breath, a leak, or the gas that APRV traps.',
  },
  inProgress: {
    summary: 'Not finished when frozen',
    description: 'It had not finished when you froze the display, so it has not been checked for problems.',
  },
  disconnected: {
    summary: 'Interrupted by a disconnection',
    description: 'The circuit was open for part of it, so its loops and measurements mean nothing.',
  },
};

export const FINDING_TEXTS: Record<BreathFinding, FindingText> = {
  missedEffort: {
    name: 'Missed effort',
    sign: 'Flow bends upwards during expiration and pressure dips, but no breath follows.',
    cause:
      'The effort was too small to reach the trigger. Usually it first had to overcome auto-PEEP; weakness or an insensitive trigger does the same.',
    remedy:
      'Trap less gas with smaller breaths or less pressure support, and check that the trigger is sensitive. In COPD, modest PEEP helps if it stays below the total PEEP.',
    topicId: 'asynchrony',
  },
  doubleTrigger: {
    name: 'Double trigger',
    sign: 'Two breaths come with almost no expiration between them, so their volumes stack.',
    cause: 'One effort outlasted the ventilator’s breath and triggered this second one.',
    remedy:
      'Lengthen the inspiratory time, or use a mode in which the patient ends the breath. Treat what drives the effort, such as pain, hypoxia or acidosis.',
    topicId: 'asynchrony',
  },
  flowStarvation: {
    name: 'Flow starvation',
    sign: 'The pressure ramp is scooped out during inspiration.',
    cause: 'The patient wants more flow than the fixed flow of a volume breath, and pulls the pressure down.',
    remedy:
      'Shorten the inspiratory time to raise the flow, or use a pressure mode, in which flow follows demand. Then watch for double triggering and large volumes.',
    topicId: 'asynchrony',
  },
  airTrapping: {
    name: 'Air trapping',
    sign: 'Gas is still flowing out when the next breath, or the next effort, begins.',
    cause:
      'Expiration is too short for these lungs to empty. The gas left behind holds pressure above PEEP: auto-PEEP.',
    remedy:
      'Allow longer to breathe out: lower the rate, give smaller breaths and shorten the inspiratory time. On pressure support, give less. Treat any obstruction.',
    topicId: 'auto-peep',
  },
  overdistension: {
    name: 'Overdistension',
    sign: 'Plateau pressure is high. In a volume breath, the pressure–volume loop flattens into a beak.',
    cause: 'The lung is stretched near its limit at the end of inspiration, so more pressure adds little volume.',
    remedy: 'Lower the tidal volume or the inspiratory pressure. Check that PEEP and auto-PEEP are not too high.',
    topicId: 'pressure-volume-loop',
  },
};
