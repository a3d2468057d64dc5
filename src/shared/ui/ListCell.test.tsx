import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

function renderCell(onLayout) {
  render(<ListCell testID="cell" index={9} onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

it('drops a layout event that arrives after the cell was removed', () => {
  const onLayout = jest.fn();
  const dispatchLateEvent = renderCell(onLayout);

  screen.unmount();
  dispatchLateEvent({});

  expect(onLayout).not.toHaveBeenCalled();
});

it('sends a late layout event to the handler of the recycled cell', () => {
  const [staleOnLayout, currentOnLayout] = [jest.fn(), jest.fn()];
  const dispatchLateEvent = renderCell(staleOnLayout);

  screen.rerender(<ListCell index={0} onLayout={currentOnLayout} />);
  dispatchLateEvent({});

  expect([staleOnLayout.mock.calls.length, currentOnLayout.mock.calls.length]).toEqual([0, 1]);
});
