import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { alarmColors, MIN_TOUCH_TARGET, panelColors, space } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';
import { useAnnouncement } from '@/shared/ui/use-announcement';
import { usePrefs } from '@/storage';

import { useSession, useSessionState } from '../session/SessionProvider';
import { getAlarmIcon } from './alarm-icon';
import { formatAlarmSummary, preventBreaksWithinAlarms } from './alarm-text';
import { AlarmPulse } from './AlarmPulse';
import { SilenceControl } from './SilenceControl';
import { useAlarmAnnouncements } from './use-alarm-announcements';
import { useVentilatorNotice } from './use-ventilator-notice';

/** The banner holds two lines of `label` text, of this length on the narrowest phone, or three of `tabLabel` text. */
const LABEL_LINE_LENGTH = 30;

const IDLE_COLORS = { text: panelColors.label, fill: panelColors.raised };
const SILENCED_COLORS = { text: panelColors.text, fill: panelColors.selected };

export function AlarmBanner(): ReactElement {
  const session = useSession();
  const { co2Unit } = usePrefs();
  const summary = useSessionState((state) => formatAlarmSummary(state.snapshot.activeAlarms, co2Unit));
  const priority = useSessionState((state) => state.snapshot.activeAlarms[0]?.priority ?? null);
  const isSilenced = useSessionState((state) => state.snapshot.silenceRemainingS > 0);
  const isRunning = useSessionState((state) => state.isRunning);
  const notice = useVentilatorNotice();
  useAlarmAnnouncements();
  useAnnouncement(notice?.summary);

  const activeColors = priority && (isSilenced ? SILENCED_COLORS : alarmColors[priority]);
  const { text: color, fill } = activeColors ?? IDLE_COLORS;
  const labelLineCount = notice ? 1 : 2;

  return (
    <View testID="alarm-banner" style={[styles.banner, { backgroundColor: fill }]}>
      {priority && isRunning && !isSilenced && <AlarmPulse priority={priority} />}
      <Touchable
        aria-label={`${summary}. ${notice ? `${notice.summary}. ` : ''}Alarms and limits`}
        onPress={() => session.setAlarmSheetOpen(true)}
        style={styles.summary}
      >
        <Icon name={getAlarmIcon(priority)} size={18} color={color} />
        <View style={styles.text}>
          <FittedText
            variant={summary.length <= labelLineCount * LABEL_LINE_LENGTH ? 'label' : 'tabLabel'}
            color={color}
            numberOfLines={labelLineCount + 1}
          >
            {preventBreaksWithinAlarms(summary)}
          </FittedText>
          {notice && (
            <FittedText variant="tabLabel" color={priority ? color : alarmColors.medium.fill}>
              {notice.summary}
            </FittedText>
          )}
        </View>
        {priority === null && (
          <View style={styles.limitsLink}>
            <FittedText variant="label" color={color}>
              Limits
            </FittedText>
            <Icon name="chevron-right" size={18} color={color} />
          </View>
        )}
      </Touchable>
      {priority && <SilenceControl color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', height: MIN_TOUCH_TARGET },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.md },
  text: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  limitsLink: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});
