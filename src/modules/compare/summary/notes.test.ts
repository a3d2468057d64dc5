import { measurePatient } from '@test/comparison';

import { listFootnotes, listOutcomeNotes } from './notes';

it.each([
  ['backup', 'obesity', { mode: 'PSV', peepCmH2O: 8, tidalVolumeMl: 900 }, /apnoea backup \(VCV 450 × 16 · PEEP 8\)/],
  [
    'average',
    'inadequate-spontaneous',
    { mode: 'SIMV' },
    /B’s breaths vary \(VTe \d+–\d+ mL\).* averages over 2 minutes/,
  ],
  ['limited', 'severe-bronchospasm', { mode: 'PRVC', rateBpm: 20 }, /5 cmH₂O below the alarm limit of 40/],
])('tags numbers as %s', (tag, patientId, settings, expected) => {
  expect(listOutcomeNotes(measurePatient(patientId, settings), 'B')).toEqual([
    { tag, text: expect.stringMatching(expected) },
  ]);
});

it('explains a mark only where the table shows it', () => {
  const A = measurePatient('healthy-passive');

  expect(listFootnotes({ A, B: A }, 'mmHg').join()).not.toMatch(/estimate|teaching range/);
  expect(listFootnotes({ A, B: measurePatient('inadequate-spontaneous') }, 'mmHg').join()).toMatch(
    /teaching range.*estimate/,
  );
});
