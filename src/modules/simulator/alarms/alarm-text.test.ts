import { describeAlarm, formatAlarmSummary } from './alarm-text';

const APNOEA = { type: 'apnoea', priority: 'high', value: null, limit: 20 };
const HIGH_PRESSURE = { type: 'highPressure', priority: 'high', value: 49.7, limit: 40 };
const AUTO_PEEP = { type: 'autoPeep', priority: 'medium', value: 5.2, limit: 5 };
const HIGH_ETCO2 = { type: 'highEtco2', priority: 'medium', value: 60, limit: 50 };

it('summarises a few alarms with their values', () => {
  expect(formatAlarmSummary([APNOEA, HIGH_PRESSURE], 'mmHg')).toBe('Apnoea · High pressure 50');
});

it('drops the values, and no name, from a long summary', () => {
  expect(formatAlarmSummary([APNOEA, HIGH_PRESSURE, AUTO_PEEP, HIGH_ETCO2], 'mmHg')).toBe(
    'Apnoea · High pressure · Auto-PEEP · High EtCO₂',
  );
});

it('marks a value that rounds to its limit as greater', () => {
  expect(describeAlarm(AUTO_PEEP, 'mmHg')).toBe('Auto-PEEP >5 cmH₂O · limit 5 cmH₂O');
});

it('converts the value and the limit of a gas alarm', () => {
  expect(describeAlarm(HIGH_ETCO2, 'kPa')).toBe('EtCO₂ 8.0 kPa · limit 6.7 kPa');
});
