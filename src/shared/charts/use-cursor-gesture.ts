import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type CursorGestureOptions = {
  index: number;
  lastIndex: number;
  plotLeft: number;
  sampleSpacing: number;
  onChange: (index: number) => void;
};

/** A drag moves the cursor if it covers this horizontal distance before `SCROLL_DISTANCE` vertically. */
const DRAG_DISTANCE = 5;
const SCROLL_DISTANCE = 10;

/** The margin on each side in which a drag belongs to the system's back swipe. */
const BACK_SWIPE_WIDTH = 24;

/** `displayedIndex` follows the finger on the UI thread, and `index` at other times. */
export function useCursorGesture({ index, lastIndex, plotLeft, sampleSpacing, onChange }: CursorGestureOptions): {
  gesture: ComposedGesture;
  displayedIndex: SharedValue<number>;
} {
  const displayedIndex = useSharedValue(index);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    // During a drag, `index` is an echo of an earlier position.
    if (!isDragging.get()) displayedIndex.set(index);
  }, [displayedIndex, index, isDragging]);

  function moveCursor({ x }: { x: number }): void {
    'worklet';
    const touchedIndex = clamp(Math.round((x - plotLeft) / sampleSpacing), 0, lastIndex);
    if (touchedIndex === displayedIndex.get()) return;
    displayedIndex.set(touchedIndex);
    scheduleOnRN(onChange, touchedIndex);
  }

  const pan = Gesture.Pan()
    .withTestId('cursor-pan')
    .hitSlop({ horizontal: -BACK_SWIPE_WIDTH })
    .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart((event) => {
      isDragging.set(true);
      moveCursor(event);
    })
    .onUpdate(moveCursor)
    .onFinalize(() => isDragging.set(false));
  const tap = Gesture.Tap().withTestId('cursor-tap').maxDistance(SCROLL_DISTANCE).onStart(moveCursor);

  return { gesture: Gesture.Race(pan, tap), displayedIndex };
}
