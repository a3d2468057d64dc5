import { fireEvent, screen } from '@testing-library/react-native';

/** Jest has no layout engine. Gives `size` to each MeasuredView, then to those that its content mounts. */
export function layOutCharts(size = { width: 374, height: 450 }) {
  const measuredViews = new Set();
  const findUnmeasuredView = () => screen.queryAllByTestId('measured-view').find((view) => !measuredViews.has(view));

  for (let view = findUnmeasuredView(); view; view = findUnmeasuredView()) {
    measuredViews.add(view);
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  }
}
