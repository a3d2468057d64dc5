import { PATIENTS } from '@/content/patients';
import { getTopic } from '@/content/topics';

import { COMPLICATIONS, EXAMINATION } from '.';

it.each(Object.values(COMPLICATIONS))('links $name to a Learn topic', ({ topicId }) => {
  expect(getTopic(topicId).id).toBe(topicId);
});

it('lists breath sounds only for patients that exist', () => {
  expect(PATIENTS.map(({ id }) => id)).toEqual(expect.arrayContaining(Object.keys(EXAMINATION.ownSoundsByPatientId)));
});

it.each(PATIENTS)('gives $id a wheeze exactly if its airways are obstructed', ({ id, autoPeepProne }) => {
  expect(EXAMINATION.ownSoundsByPatientId[id]?.wheeze !== undefined).toBe(autoPeepProne);
});
