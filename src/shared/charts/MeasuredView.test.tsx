import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { layOutCharts } from '@test/lay-out-charts';

import { MeasuredView } from './MeasuredView';

const renderSize = jest.fn(({ width, height }) => <Text>{`${width}×${height}`}</Text>);

beforeEach(() => {
  // Jest's View is a class without the element's measurements.
  Object.assign(View.prototype, { offsetWidth: 344, offsetHeight: 200 });
  render(<MeasuredView>{renderSize}</MeasuredView>);
  renderSize.mockClear();
});

it('renders its content before any layout event', () => {
  expect(screen.getByText('344×200')).toBeOnTheScreen();
});

it('does not render again for the layout event of the same size', () => {
  layOutCharts({ width: 343.67, height: 200.33 });

  expect(renderSize).not.toHaveBeenCalled();
});

it('keeps its size while its screen is hidden', () => {
  layOutCharts({ width: 0, height: 0 });

  expect(screen.getByText('344×200')).toBeOnTheScreen();
});
