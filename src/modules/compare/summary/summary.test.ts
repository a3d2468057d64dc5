import fc from 'fast-check';

import { READY_COMPARISONS } from '@/content/comparisons';
import { roundMetric } from '@/shared/format';
import { generateScenarioPair, measurePair, measurePatient } from '@test/comparison';

import { isEstimated } from '../outcome/outcome';
import { OPPOSITE_SIDES } from '../sides';
import { summarizeComparison } from './summary';

function summarizePair(A, B, co2Unit = 'mmHg') {
  return summarizeComparison({ A, B }, co2Unit).map((sentence) => sentence.replaceAll('\u00A0', ' '));
}

it.each([
  ['volume-or-pressure', /more at the peak but no more at the plateau: its flow is constant/],
  ['asthma-rate', /Gas trapping is worse in B .* shorter expiration.* much the same PaCO₂/],
  ['ards-peep', /plateau is higher in B .* SpO₂ is lower in A .* less PEEP/],
  ['ards-tidal-volume', /12\.0 against 6\.1 mL\/kg.* Driving pressure is higher in B/],
  ['resistance-or-compliance', /peaks are alike.* lower compliance/],
])('answers the question of the ready comparison %s', (comparisonId, expected) => {
  const { A, B } = measurePair(READY_COMPARISONS.find(({ id }) => id === comparisonId)!);

  expect(summarizePair(A, B).join(' ')).toMatch(expected);
});

it.each([
  [
    'resistance at the same flow',
    ['healthy-passive'],
    ['severe-bronchospasm'],
    /B needs 16 cmH₂O more at the peak but only 4 more .* resistance/,
  ],
  ['flow, where only Ti differs', ['obesity'], ['obesity', { inspTimeS: 0.4 }], /B needs .* faster flow/],
  [
    'the side whose Pplat is estimated',
    ['copd'],
    ['restrictive', { peepCmH2O: 20, rateBpm: 17 }],
    /makes A’s figure an estimate/,
  ],
  [
    'auto-PEEP in APRV as intended',
    ['healthy-passive'],
    ['healthy-passive', { mode: 'APRV' }],
    /traps gas in B by design/,
  ],
  ['apnoea backup', ['healthy-passive'], ['healthy-passive', { mode: 'PSV' }], /B falls back on apnoea backup/],
  ['missed efforts', ['copd'], ['copd', { pressureSupportCmH2O: 20 }], /lower in B .* the patient has not slowed/],
  ['the over-ventilated side', ['healthy-passive'], ['healthy-passive', { rateBpm: 18 }], /B is over-ventilated/],
  [
    'the alarms of two equally bad sides',
    ['ards', { tidalVolumeMl: 100 }],
    ['ards', { tidalVolumeMl: 100 }],
    /same numbers\. Both raise alarms/,
  ],
  [
    'the shock of two sides that raise no alarm',
    ['septic-shock-pneumonia', { peepCmH2O: 20 }],
    ['septic-shock-pneumonia', { peepCmH2O: 20 }],
    /same numbers\. Both have a value outside/,
  ],
  [
    'the shock that gas trapping causes',
    ['acute-asthma'],
    ['acute-asthma', { rateBpm: 36 }],
    /Gas trapping is worse in B .* Blood pressure is lower in B/,
  ],
  ['a lower SpO2 that is on target as enough', ['copd'], ['copd', { fio2: 1 }], /lower in A .*both high enough/],
  ['permissive hypercapnia as acceptable', ['acute-asthma'], ['acute-asthma', { rateBpm: 19 }], /acceptable pH/],
  [
    'alkalosis in preference to permissive hypercapnia',
    ['acute-asthma'],
    ['acute-asthma', { tidalVolumeMl: 630 }],
    /B is over-ventilated/,
  ],
])('names %s', (_, first, second, expected) => {
  expect(summarizePair(measurePatient(...first), measurePatient(...second)).join(' ')).toMatch(expected);
});

it('quotes PaCO2 in kPa', () => {
  const sentences = summarizePair(
    measurePatient('healthy-passive'),
    measurePatient('healthy-passive', { rateBpm: 8 }),
    'kPa',
  );

  expect(sentences).toEqual(['PaCO₂ is higher in B (8.1 against 5.4 kPa) because of a lower minute volume.']);
});

describe('for any pair', () => {
  /** Pattern, the metric that it quotes, and the sign of the subject's value less the other's. */
  const QUOTATIONS = [
    [/\(auto-PEEP /, 'autoPeep', 1],
    [/\(PIP /, 'pip', 1],
    [/\(Pplat /, 'pplat', 1],
    [/^Driving pressure is higher/, 'drivingPressure', 1],
    [/gets larger breaths/, 'vtePerKg', 1],
    [/smaller breaths/, 'vtePerKg', -1],
    [/moves more gas/, 'minuteVol', 1],
    [/rate reads lower/, 'totalRate', -1],
    [/PaCO₂ is higher/, 'paco2', 1],
    [/PaCO₂ is lower|over-ventilated/, 'paco2', -1],
    [/pH is lower/, 'ph', -1],
    [/SpO₂ is lower/, 'spo2', -1],
    [/\(MAP /, 'meanBp', -1],
  ] as const;

  const getPatient = (outcome) => outcome.scenario.patient;
  const getSettings = (outcome) => outcome.scenario.settings;
  const getPeakGap = ({ values }) => values.pip - values.pplat;
  const getPeakFlow = ({ breaths }) => breaths[0].peakInspFlowLpm;
  const getEndFlow = ({ loop, breaths }) => loop.flow[breaths[0].cycleTick - breaths[0].startTick];
  const isPassive = (outcome) => !isEstimated(outcome, 'pplat');

  /** Pattern, and what must hold of the sentence's subject and the other side. */
  const CLAIMS = [
    [
      /resistance/,
      (subject, other) => getPatient(subject).resistanceCmH2OPerLps > getPatient(other).resistanceCmH2OPerLps,
    ],
    [/at the same flow/, (subject, other) => Math.abs(getEndFlow(subject) / getEndFlow(other) - 1) < 0.06],
    [/faster flow/, (subject, other) => getEndFlow(subject) > getEndFlow(other)],
    [
      /flow is constant/,
      (subject, other) => getEndFlow(subject) > 0.99 * getPeakFlow(subject) && getEndFlow(other) < getPeakFlow(other),
    ],
    [/peaks are alike/, (subject, other) => getPeakGap(other) > getPeakGap(subject)],
    [/at the peak/, (subject, other) => getPeakGap(subject) > getPeakGap(other)],
    [
      /resistance|compliance|at the plateau|plateau is|^Driving/,
      (subject, other) => isPassive(subject) && isPassive(other),
    ],
    [
      /lower compliance(?! per kg)/,
      (subject, other) => getPatient(subject).complianceMlPerCmH2O < getPatient(other).complianceMlPerCmH2O,
    ],
    [/because .*larger breaths(?! per kg)/, (subject, other) => subject.values.vte > other.values.vte],
    [/Gas trapping is worse/, (subject) => getSettings(subject).mode !== 'APRV'],
    [/by design/, (subject) => getSettings(subject).mode === 'APRV'],
    [/trapped gas|hyperinflation/, (subject, other) => subject.values.autoPeep > other.values.autoPeep],
    [/lower minute volume/, (subject, other) => subject.values.minuteVol < other.values.minuteVol],
    [/larger minute volume/, (subject, other) => subject.values.minuteVol > other.values.minuteVol],
    [/(lower|larger) minute volume/, (subject, other) => getPatient(subject).ageGroup === getPatient(other).ageGroup],
    [/over-ventilated/, (subject) => subject.values.ph > 7.45],
    [/hypoventilation/, (subject) => subject.values.paco2 > 55],
    [
      /metabolic/,
      (subject, other) =>
        (getPatient(subject).bicarbonateMmolPerL ?? 24) < (getPatient(other).bicarbonateMmolPerL ?? 24),
    ],
    [/lower FiO₂|less oxygen/, (subject, other) => getSettings(subject).fio2 < getSettings(other).fio2],
    [/shunt/, (subject, other) => getPatient(subject).shuntFraction > getPatient(other).shuntFraction],
    [/hold alveoli open/, (subject) => getPatient(subject).peepRecruitable],
    [/venous return/, (subject) => subject.values.meanBp < getPatient(subject).baseMap - 2],
    [/apnoea/, (subject) => subject.alarms.some(({ type }) => type === 'apnoea')],
    [/has not slowed/, (subject) => subject.values.totalRate < getPatient(subject).spontRateBpm],
  ] as const;

  const pairs = fc.sample(generateScenarioPair(), { seed: 7, numRuns: 250 }).map(measurePair);
  const statements = pairs.flatMap((pair, index) => {
    const co2Unit = index % 2 === 0 ? 'mmHg' : 'kPa';
    return summarizePair(pair.A, pair.B, co2Unit).map((text) => {
      const side = /\b[AB]\b/.exec(text)?.[0] ?? 'A';
      return { text, co2Unit, subject: pair[side], other: pair[OPPOSITE_SIDES[side]] };
    });
  });

  it('gives one or two whole sentences', () => {
    for (const { A, B } of pairs) expect([1, 2]).toContain(summarizePair(A, B).length);
    for (const { text } of statements) expect(text).toMatch(/^(?!.*(NaN|undefined|false))[A-Z].*\.$/);
  });

  it('quotes the displayed numbers, in the stated direction', () => {
    for (const { text, co2Unit, subject, other } of statements) {
      for (const [, metric, sign] of QUOTATIONS.filter(([pattern]) => pattern.test(text))) {
        const quoted = /([\d.]+) against ([\d.]+)/.exec(text)!.slice(1).map(Number);
        const displayed = [subject, other].map(({ values }) => roundMetric(metric, values[metric], co2Unit));

        expect({ text, quoted, sign }).toEqual({
          text,
          quoted: displayed,
          sign: Math.sign(displayed[0] - displayed[1]),
        });
      }
    }
  });

  it('claims only what holds in the model', () => {
    const falseStatements = statements.filter(({ text, subject, other }) =>
      CLAIMS.some(([pattern, predicate]) => pattern.test(text) && !predicate(subject, other)),
    );

    expect(falseStatements.map(({ text }) => text)).toEqual([]);
  });

  it('gives the same sentences when the sides are swapped', () => {
    for (const { A, B } of pairs) {
      const relabelled = summarizePair(B, A).map((text) =>
        text.replace(/\b[AB]\b/g, (side) => OPPOSITE_SIDES[side]).replace('B and A', 'A and B'),
      );

      expect(relabelled).toEqual(summarizePair(A, B));
    }
  });
});
