import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Modal, Text } from 'react-native';

import { MOTION_DURATION_MS } from '@/shared/theme';

import { Sheet } from './Sheet';

const INITIAL_WINDOW = Dimensions.get('window');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function TestSheet({ title = 'Presets', isOpen = true, onClose = jest.fn(), children = <Text>{title} body</Text> }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} footer={<Text>Footer</Text>}>
      {children}
    </Sheet>
  );
}

function SiblingSheets({ isSecondOpen }) {
  return (
    <>
      <TestSheet title="First" />
      <TestSheet title="Second" isOpen={isSecondOpen} />
    </>
  );
}

function renderInNavigation(element) {
  render(element, { wrapper: NavigationContainer });
}

function finishMotion() {
  act(() => jest.advanceTimersByTime(MOTION_DURATION_MS));
}

function listPresentedTitles() {
  return screen.UNSAFE_queryAllByType(Modal).map((modal) => modal.props['aria-label']);
}

it.each([
  ['the close button', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
  ['the scrim', () => fireEvent.press(screen.getByTestId('modal-scrim', { includeHiddenElements: true }))],
  ['the Android back button', () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
])('calls onClose for %s', (_name, triggerClose) => {
  const onClose = jest.fn();
  renderInNavigation(<TestSheet onClose={onClose} />);

  triggerClose();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('retains its last content until the exit motion ends', () => {
  renderInNavigation(<TestSheet />);

  screen.rerender(<TestSheet isOpen={false}>{null}</TestSheet>);
  expect(screen.getByText('Presets body', { includeHiddenElements: true })).toBeOnTheScreen();

  finishMotion();
  expect(listPresentedTitles()).toEqual([]);
});

it('stays presented when reopened during the exit motion', () => {
  renderInNavigation(<TestSheet />);

  screen.rerender(<TestSheet isOpen={false} />);
  screen.rerender(<TestSheet />);
  finishMotion();

  expect(screen.getByText('Presets body')).toBeOnTheScreen();
});

it('dismisses one modal before it presents a sibling', () => {
  renderInNavigation(<SiblingSheets isSecondOpen={false} />);

  screen.rerender(<SiblingSheets isSecondOpen />);
  expect(listPresentedTitles()).toEqual(['First']);
  finishMotion();
  expect(listPresentedTitles()).toEqual([]);
  finishMotion();
  expect(listPresentedTitles()).toEqual(['Second']);
});

it('returns after the sibling that replaced it closes', () => {
  renderInNavigation(<SiblingSheets isSecondOpen />);
  finishMotion();
  finishMotion();

  screen.rerender(<SiblingSheets isSecondOpen={false} />);
  finishMotion();
  finishMotion();

  expect(listPresentedTitles()).toEqual(['First']);
});

it('hides while its screen is unfocused and returns with it', () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Owner">{() => <TestSheet />}</Stack.Screen>
        <Stack.Screen name="Other">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  act(() => navigation.navigate('Other'));
  finishMotion();
  expect(listPresentedTitles()).toEqual([]);

  act(() => navigation.goBack());
  expect(screen.getByText('Presets body')).toBeOnTheScreen();
});

it.each([
  { width: 844, height: 390, expectedHeadingCount: 0 },
  { width: 360, height: 640, expectedHeadingCount: 1 },
])(
  'shows the body, the footer and $expectedHeadingCount heading above the keyboard at $width x $height',
  ({ width, height, expectedHeadingCount }) => {
    Dimensions.set({ window: { ...INITIAL_WINDOW, width, height } });
    renderInNavigation(<TestSheet />);

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: height - 210, height: 210 } }));

    expect(screen.queryAllByRole('heading')).toHaveLength(expectedHeadingCount);
    expect(screen.getByText('Presets body')).toBeOnTheScreen();
    expect(screen.getByText('Footer')).toBeOnTheScreen();
  },
);

it('throws when nested in another modal', () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();

  expect(() =>
    renderInNavigation(
      <TestSheet>
        <TestSheet title="Inner" />
      </TestSheet>,
    ),
  ).toThrow('Modal "Inner" is nested');
  errorSpy.mockRestore();
});
