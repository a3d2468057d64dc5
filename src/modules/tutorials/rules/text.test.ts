import { getTutorial } from '@/content/tutorials';
import { TutorialPlayer } from '@test/tutorial-player';

import { describeMissedValue, describeMisses, formatTargetRange, formatTutorialText } from './text';

it.each([
  ['mmHg', 'From 45 mmHg to 60 mmHg.'],
  ['kPa', 'From 6.0 kPa to 8.0 kPa.'],
])('formatTutorialText writes gas figures in %s', (co2Unit, expected) => {
  expect(formatTutorialText('From {gas:45} to {gas:60}.', co2Unit)).toBe(expected);
});

it.each([
  [{ metric: 'vte', min: 360, max: 430 }, '360–430 mL'],
  [{ metric: 'pplat', max: 30 }, '30 cmH₂O or less'],
  [{ metric: 'spo2', min: 94 }, '94% or more'],
  [{ metric: 'paco2', min: 35, max: 45 }, '4.7–6.0 kPa'],
  [{ metric: 'ieRatio', max: 0.25 }, '1:4.0 or longer'],
  [{ metric: 'ieRatio', min: 0.33, max: 0.67 }, '1:1.5 to 1:3.0'],
])('formatTargetRange writes %j as "%s"', (target, expected) => {
  expect(formatTargetRange(target, 'kPa')).toBe(expected);
});

it.each([
  [{ metric: 'spo2', max: 95 }, 94, 'rising', 'SpO₂ 94% is heading too high. Aim for 95% or less.'],
  [{ metric: 'etco2', max: 42 }, null, 'tooLow', 'EtCO₂ has no reading.'],
  [
    { metric: 'ieRatio', max: 1 },
    2,
    'tooHigh',
    'I:E 2.0:1 leaves too little time to breathe out. Aim for 1:1.0 or longer.',
  ],
])('describeMissedValue explains %j at %p', (target, value, status, expected) => {
  expect(describeMissedValue({ target, value, status, missDirection: 'tooHigh' }, 'mmHg')).toBe(expected);
});

it('describeMisses lists the blocker, then each missed value with its direction', () => {
  const player = new TutorialPlayer(getTutorial('first-settings')).applySettings({ mode: 'SIMV' });

  expect(describeMisses(player.completeCheck().run, 'mmHg')).toEqual([
    'This step needs VCV.',
    'VTe 800 mL is too high. Aim for 420–560 mL.',
  ]);
});
