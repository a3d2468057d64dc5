import { getTutorial } from '@/content/tutorials';
import { TutorialPlayer } from '@test/tutorial-player';

import { describeMissedValue, describeMisses, formatTutorialText } from './text';

it.each([
  ['mmHg', 'From 45 mmHg to 60 mmHg.'],
  ['kPa', 'From 6.0 kPa to 8.0 kPa.'],
])('formatTutorialText writes gas figures in %s', (co2Unit, expected) => {
  expect(formatTutorialText('From {gas:45} to {gas:60}.', co2Unit)).toBe(expected);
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
