import { createSession } from '@test/create-session';

import { describeResultAge } from './result-age';

it.each([
  [5, 'Just now'],
  [35, '30 s ago'],
  [130, '2 min ago'],
])('gives the age of a result after %d s as "%s"', (ageS, expected) => {
  const { snapshot } = createSession().getState();

  expect(describeResultAge(snapshot.tick - ageS * 100, snapshot)).toBe(expected);
});

it('ignores a change of settings that precedes the result', () => {
  const session = createSession();
  session.applySettings({ peepCmH2O: 8 });
  session.advanceTicks(100);
  const { snapshot } = session.getState();

  expect(describeResultAge(snapshot.tick, snapshot)).toBe('Just now');
});
