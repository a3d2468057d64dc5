import { ALARM_LIMIT_KEYS, ALARM_LIMIT_RANGES } from '@/engine';

import { stepAlarmLimit } from './alarm-limit-display';

it('steps the EtCO2 limit to a round value in kPa', () => {
  expect(stepAlarmLimit('highEtco2MmHg', 50, 3, 'kPa')).toBe(52.5);
});

describe.each(['mmHg', 'kPa'])('with co2Unit %s', (co2Unit) => {
  it.each(ALARM_LIMIT_KEYS)('stops %s at the ends of its range', (key) => {
    const { min, max } = ALARM_LIMIT_RANGES[key];

    expect([stepAlarmLimit(key, min, -1, co2Unit), stepAlarmLimit(key, max, 1, co2Unit)]).toEqual([min, max]);
  });
});
