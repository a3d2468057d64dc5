import { renderHook } from '@testing-library/react-native';

import { useIsFirstFrame } from './use-is-first-frame';

it('is true in the first render only', () => {
  const recordValue = jest.fn();
  const { rerender } = renderHook(() => recordValue(useIsFirstFrame()));

  rerender({});

  expect(recordValue.mock.calls).toEqual([[true], [false], [false]]);
});
