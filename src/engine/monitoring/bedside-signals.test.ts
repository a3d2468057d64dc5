import { getReadouts, loadPatient, readLastBreath, readLastSeconds } from '@test/simulation';

import { getBeatTemplate } from './beat-template';

function findUpwardCrossings(samples, threshold) {
  return samples.flatMap((value, index) => (value >= threshold && samples[index - 1] < threshold ? [index] : []));
}

function findPeakIndex(samples) {
  return samples.indexOf(Math.max(...samples));
}

/** The samples of `channel` over the last 20 s, split at each R wave. */
function readBeats(simulation, channel) {
  const samples = readLastSeconds(simulation, channel, 20);
  const rWaveIndices = findUpwardCrossings(readLastSeconds(simulation, 'ecg', 20), 0.9);
  return rWaveIndices.slice(1).map((endIndex, index) => samples.slice(rWaveIndices[index], endIndex));
}

function measurePulsePressureVariation(simulation) {
  const pulsePressures = readBeats(simulation, 'arterial').map((beat) => Math.max(...beat) - Math.min(...beat));
  const [min, max] = [Math.min(...pulsePressures), Math.max(...pulsePressures)];
  return (max - min) / ((max + min) / 2);
}

function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

describe('cardiac signals', () => {
  it.each([32, 45, 60, 88, 150])('has an R wave of 1 mV in a beat of %d ticks', (tickCount) => {
    expect(Math.max(...getBeatTemplate(tickCount).ecg)).toBeCloseTo(1);
  });

  it.each([
    ['ecg', 0.9],
    ['arterial', 78],
    ['pleth', 0.55],
  ])('repeats the %s wave at the displayed heart rate', (channel, threshold) => {
    const simulation = loadPatient('septic-shock-pneumonia');
    simulation.advanceSeconds(60);

    const beatCount = findUpwardCrossings(readLastSeconds(simulation, channel, 60), threshold).length;

    expect(beatCount).toBe(Math.round(getReadouts(simulation).hr));
  });

  it('peaks in the artery and then in the finger after each R wave', () => {
    const simulation = loadPatient('healthy-passive');

    const arterialPeakIndex = findPeakIndex(readBeats(simulation, 'arterial')[0]);

    expect(arterialPeakIndex).toBeGreaterThan(15);
    expect(arterialPeakIndex).toBeLessThan(findPeakIndex(readBeats(simulation, 'pleth')[0]));
  });

  it('has one dicrotic notch on the arterial downstroke', () => {
    const { arterial } = getBeatTemplate(88);
    const downstroke = arterial.slice(findPeakIndex(arterial));

    const minima = downstroke.filter((value, index) => value < downstroke[index - 1] && value < downstroke[index + 1]);

    expect(minima).toHaveLength(1);
  });

  it.each([
    ['sys', (beat) => Math.max(...beat)],
    ['dia', (beat) => Math.min(...beat)],
    ['meanBp', computeMean],
  ])('draws an arterial trace within 2 mmHg of the displayed %s', (metric, measureBeat) => {
    const simulation = loadPatient('healthy-passive');

    const measured = computeMean(readBeats(simulation, 'arterial').map(measureBeat));

    expect(Math.abs(measured - getReadouts(simulation)[metric])).toBeLessThan(2);
  });

  it('varies pulse pressure more at a higher airway pressure', () => {
    expect(measurePulsePressureVariation(loadPatient('healthy-passive', { tidalVolumeMl: 900 }))).toBeGreaterThan(
      1.5 * measurePulsePressureVariation(loadPatient('healthy-passive')),
    );
  });

  it('varies pulse pressure by more than 13% only in shock', () => {
    expect(measurePulsePressureVariation(loadPatient('healthy-passive'))).toBeLessThan(0.13);
    expect(measurePulsePressureVariation(loadPatient('septic-shock-pneumonia'))).toBeGreaterThan(0.13);
  });
});

describe('capnogram', () => {
  function measureMidExpiratoryFraction(patientId) {
    const { expiration } = readLastBreath(loadPatient(patientId), 'co2');
    return expiration[Math.floor(expiration.length / 2)] / expiration.at(-1);
  }

  it('repeats at the total rate', () => {
    const simulation = loadPatient('septic-shock-pneumonia');
    simulation.advanceSeconds(60);

    expect(findUpwardCrossings(readLastSeconds(simulation, 'co2', 60), 15)).toHaveLength(26);
  });

  it.each(['healthy-passive', 'acute-asthma', 'copd', 'child-bronchiolitis'])('peaks at the EtCO2 of %s', (id) => {
    const simulation = loadPatient(id);

    const peak = Math.max(...readLastBreath(simulation, 'co2').expiration);

    expect(Math.abs(peak - getReadouts(simulation).etco2)).toBeLessThan(1);
  });

  it('has a level plateau in healthy lungs', () => {
    expect(measureMidExpiratoryFraction('healthy-passive')).toBeGreaterThan(0.94);
  });

  it('slopes upwards in obstruction', () => {
    expect(measureMidExpiratoryFraction('acute-asthma')).toBeLessThan(0.85);
  });

  it('is flat at zero in apnoea', () => {
    const simulation = loadPatient('healthy-passive');

    simulation.applySettings({ mode: 'PSV' });
    simulation.advanceSeconds(14);

    expect(Math.max(...readLastSeconds(simulation, 'co2', 10))).toBeLessThan(0.5);
  });
});
