import { getPatient } from '@/content/patients';
import { createScenario } from '@/engine';

import { forecastReadouts, getForecastSteps } from './forecast';

it.each([0, 40, 100, 500])('returns the same 16 readouts after %i steps were run in advance', (stepCount) => {
  const expected = forecastReadouts(createScenario(getPatient('ards')));
  const scenario = createScenario(getPatient('ards'));

  for (let index = 0; index < stepCount; index += 1) getForecastSteps(scenario).next();

  expect(forecastReadouts(scenario)).toHaveLength(16);
  expect(forecastReadouts(scenario)).toEqual(expected);
});
