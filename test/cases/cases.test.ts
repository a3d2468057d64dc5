import { casesSchema, runCase } from '../../scripts/simulate/cases';
import recordedCases from './recorded.json';
import steadyStateCases from './steady-state.json';

function listViolations(readouts, expected) {
  return Object.entries(expected)
    .filter(([metric, [min, max]]) => !(readouts[metric] >= min && readouts[metric] <= max))
    .map(([metric, range]) => ({ metric, value: readouts[metric], range }));
}

describe.each(casesSchema.parse([...steadyStateCases, ...recordedCases]))('$name', (simulationCase) => {
  it('has every readout in range after durationS', () => {
    expect(listViolations(runCase(simulationCase), simulationCase.expected)).toEqual([]);
  });

  it('has every readout in range on load', () => {
    expect(listViolations(runCase({ ...simulationCase, durationS: 0 }), simulationCase.expected)).toEqual([]);
  });
});
