import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ALARM_NAMES } from '@/shared/format';

import type { SessionState } from '../session/session';
import { useSession } from '../session/SessionProvider';

function announceNewAlarms({ snapshot }: SessionState, { snapshot: previousSnapshot }: SessionState): void {
  const newAlarmNames = snapshot.activeAlarms
    .filter(({ type }) => !previousSnapshot.activeAlarms.some((previousAlarm) => previousAlarm.type === type))
    .map(({ type }) => ALARM_NAMES[type]);
  if (newAlarmNames.length === 0) return;

  // At a lower priority, VoiceOver interrupts the alarm to speak the value of the setting being adjusted.
  AccessibilityInfo.announceForAccessibilityWithOptions(`Alarm: ${newAlarmNames.join(', ')}`, { priority: 'high' });
}

/** Announces each alarm once, when it is raised, and not when its value changes. */
export function useAlarmAnnouncements(): void {
  const session = useSession();
  useEffect(() => session.subscribe(announceNewAlarms), [session]);
}
