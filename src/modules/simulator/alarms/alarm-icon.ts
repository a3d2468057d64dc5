import type { AlarmPriority } from '@/engine';
import type { IconName } from '@/shared/ui/Icon';

/** The shapes differ, so that priority does not depend on colour alone. */
const PRIORITY_ICONS: Record<AlarmPriority, IconName> = { high: 'alert', medium: 'alert-circle-outline' };

export function getAlarmIcon(priority: AlarmPriority | null): IconName {
  return priority === null ? 'bell-check-outline' : PRIORITY_ICONS[priority];
}
