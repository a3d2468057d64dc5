import { PATIENTS } from '@/content/patients';
import { TOPICS } from '@/content/topics';
import { COMPLICATION_TYPES, getModeSettingKeys, VENT_MODES } from '@/engine';

import { getTutorial, getTutorialMode, TUTORIAL_GROUPS, TUTORIALS } from '.';
import { tutorialSchema } from './schema';

const DRILLS = TUTORIALS.filter(({ group }) => group === 'emergencies');
const CAUSE_PATTERN = /disconnect|leak|cuff|block|plug|spasm|bronchus|endobronchial|pneumothorax|suction|stack/i;

describe('the course', () => {
  it('has 13 lessons and 4 drills with distinct ids', () => {
    expect(new Set(TUTORIALS.map(({ id }) => id)).size).toBe(17);
    expect(DRILLS).toHaveLength(4);
  });

  it('is in group order', () => {
    expect(TUTORIALS).toEqual(TUTORIAL_GROUPS.flatMap((name) => TUTORIALS.filter(({ group }) => group === name)));
  });

  it('uses every patient', () => {
    expect(new Set(TUTORIALS.map(({ patientId }) => patientId))).toEqual(new Set(PATIENTS.map(({ id }) => id)));
  });

  it('teaches every mode', () => {
    expect(new Set(TUTORIALS.map(getTutorialMode))).toEqual(new Set(VENT_MODES));
  });

  it('drills every complication', () => {
    const types = DRILLS.flatMap(({ steps }) => steps.flatMap((step) => step.complicationType ?? []));

    expect(new Set(types)).toEqual(new Set(COMPLICATION_TYPES));
  });
});

describe.each(TUTORIALS)('$id', (tutorial) => {
  it('matches the schema', () => {
    expect(tutorialSchema.parse(tutorial)).toEqual(tutorial);
  });

  it('links to an existing Learn topic', () => {
    expect(TOPICS.map(({ id }) => id)).toContain(tutorial.topicId);
  });

  it('gives every setting of the mode in each solution', () => {
    for (const { solutionSettings } of tutorial.steps) {
      expect(Object.keys(solutionSettings)).toEqual(expect.arrayContaining(getModeSettingKeys(solutionSettings)));
    }
  });

  it('writes gas pressures only as placeholders', () => {
    expect(JSON.stringify(tutorial)).not.toMatch(/\bkPa|(?<!MAP[^.]*)mmHg|\{(?!"|gas:\d+\})/);
  });
});

it.each(DRILLS)('$id does not name a cause before the learner has found it', (drill) => {
  const stepTexts = drill.steps.flatMap(({ title, instruction, feedbackFail }) => [title, instruction, feedbackFail]);

  expect([drill.title, drill.objective, drill.caseSummary, ...stepTexts].join('\n')).not.toMatch(CAUSE_PATTERN);
});

it.each([
  ['a target without bounds', { targets: [{ metric: 'vte' }] }],
  ['min above max', { targets: [{ metric: 'vte', min: 500, max: 400 }] }],
  ['four targets beside requiredMode', { requiredMode: 'VCV', targets: Array(4).fill({ metric: 'vte', min: 1 }) }],
])('tutorialSchema rejects %s', (_, stepChanges) => {
  const [tutorial] = TUTORIALS;
  const steps = tutorial.steps.map((step) => ({ ...step, ...stepChanges }));

  expect(tutorialSchema.safeParse({ ...tutorial, steps }).success).toBe(false);
});

it('getTutorial names an unknown tutorialId in its error', () => {
  expect(() => getTutorial('missing')).toThrow('Unknown tutorialId "missing"');
});
