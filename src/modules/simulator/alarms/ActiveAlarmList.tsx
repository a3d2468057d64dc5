import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALARM_TOPIC_IDS } from '@/content/topics';
import { ALARM_TYPES, type AlarmPriority, type AlarmType } from '@/engine';
import { ALARM_NAMES } from '@/shared/format';
import { alarmColors, colors, radii, space, toneColors } from '@/shared/theme';
import { Icon } from '@/shared/ui/Icon';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';
import { usePrefs } from '@/storage';

import { useOpenTopic } from '../components/use-open-topic';
import { useSessionState } from '../session/SessionProvider';
import { getAlarmIcon } from './alarm-icon';
import { describeAlarm } from './alarm-text';

type AlarmSummaryProps = { priority: AlarmPriority | null; title: string; detail: string; hasLink?: boolean };

function AlarmSummary({ priority, title, detail, hasLink = false }: AlarmSummaryProps): ReactElement {
  const { text, fill } = priority === null ? toneColors.success : alarmColors[priority];

  return (
    <View style={styles.row}>
      <View style={[styles.iconTile, { backgroundColor: fill }]}>
        <Icon name={getAlarmIcon(priority)} color={text} />
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Typography variant="bodyStrong">{title}</Typography>
          {hasLink && (
            <Typography variant="label" color={colors.accent}>
              What to check ›
            </Typography>
          )}
        </View>
        <Typography variant="caption" color={colors.textSecondary}>
          {detail}
        </Typography>
      </View>
    </View>
  );
}

/** An alarm that clears stays listed until the list unmounts, so that the steppers below it do not move under a finger. */
export function ActiveAlarmList(): ReactElement {
  const activeAlarms = useSessionState((state) => state.snapshot.activeAlarms);
  const { co2Unit } = usePrefs();
  const openTopic = useOpenTopic();
  const [listedTypes, setListedTypes] = useState<AlarmType[]>([]);
  const newTypes = activeAlarms.map(({ type }) => type).filter((type) => !listedTypes.includes(type));
  if (newTypes.length > 0) setListedTypes([...listedTypes, ...newTypes]);

  return (
    <RowGroup>
      {listedTypes.length === 0 && (
        <AlarmSummary priority={null} title="No active alarms" detail="An alarm appears here with its value." />
      )}
      {ALARM_TYPES.filter((type) => listedTypes.includes(type)).map((type) => {
        const alarm = activeAlarms.find((activeAlarm) => activeAlarm.type === type);
        const detail = alarm ? describeAlarm(alarm, co2Unit) : 'Cleared';
        const spokenPriority = alarm ? `, ${alarm.priority} priority` : '';
        return (
          <Touchable
            key={type}
            role="link"
            aria-label={`${ALARM_NAMES[type]}${spokenPriority}. ${detail}. What to check`}
            onPress={() => openTopic(ALARM_TOPIC_IDS[type])}
          >
            <AlarmSummary priority={alarm?.priority ?? null} title={ALARM_NAMES[type]} detail={detail} hasLink />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  iconTile: { padding: space.sm, borderRadius: radii.control },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
