import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, panelColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';

import { CursorNavigator } from '../components/CursorNavigator';
import { describeEventsNear, type TrendEvent } from './trend-events';

type EventSelectorProps = {
  events: readonly TrendEvent[];
  cursorIndex: number;
  lastIndex: number;
  timeText: string;
  onMoveCursor: (index: number) => void;
};

function describeCursorPosition({ events, cursorIndex, lastIndex }: EventSelectorProps): string {
  if (cursorIndex < lastIndex) return describeEventsNear(events, cursorIndex, lastIndex) ?? 'No change was made here';
  const latestEvent = events.at(-1);
  return latestEvent ? `Last: ${latestEvent.text}` : 'Change a setting, then drag to look back';
}

/** Names the time and the event at the cursor, and moves the cursor from mark to mark. */
export function EventSelector(props: EventSelectorProps): ReactElement {
  const { events, cursorIndex, lastIndex, timeText, onMoveCursor } = props;
  const previousEvent = events.findLast(({ index }) => index < cursorIndex);
  const nextEvent = events.find(({ index }) => index > cursorIndex);
  const newestTarget = { label: 'Back to now', index: cursorIndex < lastIndex ? lastIndex : undefined };

  return (
    <CursorNavigator
      previous={{ label: 'Previous change', index: previousEvent?.index }}
      next={nextEvent ? { label: 'Next change', index: nextEvent.index } : newestTarget}
      onMoveCursor={onMoveCursor}
    >
      <View accessible style={styles.label}>
        <FittedText variant="label" color={panelColors.text}>
          {timeText}
        </FittedText>
        <FittedText variant="tabLabel" align="center" numberOfLines={2} color={panelColors.label}>
          {describeCursorPosition(props)}
        </FittedText>
      </View>
    </CursorNavigator>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
