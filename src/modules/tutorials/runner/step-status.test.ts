import { getTutorial } from '@/content/tutorials';
import { TutorialPlayer } from '@test/tutorial-player';

import { describeHiddenMiss, describeStreak } from './step-status';

function createPlayer(tutorialId) {
  return new TutorialPlayer(getTutorial(tutorialId));
}

describe('describeHiddenMiss', () => {
  it('names a violated safety limit while every target is met', () => {
    const player = createPlayer('first-settings').applySolution().applySettings({ rateBpm: 22 }).advanceSeconds(30);

    expect(describeHiddenMiss(player.run)).toMatch(/^pH .* too high/);
  });

  it('reports, without naming it, a complication that the settings have masked', () => {
    const player = createPlayer('drill-turn').solveUntilStep(1);

    player.applySettings({ tidalVolumeMl: 750, rateBpm: 20, fio2: 1 }).advanceSeconds(60);

    expect(describeHiddenMiss(player.run)).toBe('The cause has not been treated.');
  });

  it('returns null for a violated safety limit while a target is missed too', () => {
    const { run } = createPlayer('protect-ards-lung');

    expect(run.assessment.safetyViolations).not.toEqual([]);
    expect(describeHiddenMiss(run)).toBeNull();
  });

  it('returns null for a wrong mode, which has a chip', () => {
    expect(describeHiddenMiss(createPlayer('pressure-control').run)).toBeNull();
  });
});

describe('describeStreak', () => {
  it('reports the wait for a measurement after a change', () => {
    const player = createPlayer('first-settings').applySolution().advanceSeconds(0.1);

    expect(describeStreak(player.run)).toBe('Waiting for a full breath');
  });

  it('names the value that is heading into its range', () => {
    const player = createPlayer('first-settings').solveUntilStep(1).advanceSeconds(60).applySolution();

    expect(describeStreak(player.advanceSeconds(15).run)).toBe('EtCO₂ still falling');
  });

  it('counts the held breaths', () => {
    const player = createPlayer('first-settings').applySolution().advanceUntilHeld(2);

    expect(describeStreak(player.run)).toBe('2 of 5 breaths on target');
  });
});
