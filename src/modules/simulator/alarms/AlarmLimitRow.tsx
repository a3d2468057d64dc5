import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALARM_LIMIT_RANGES, type AlarmLimitKey, type AlarmLimits } from '@/engine';
import { appendUnit } from '@/shared/format';
import { colors, fontScaleLimits, space, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Stepper, type StepDirection } from '@/shared/ui/Stepper';
import { Typography } from '@/shared/ui/Typography';
import { useAnnouncement } from '@/shared/ui/use-announcement';
import { usePrefs } from '@/storage';

import { useSession, useSessionState } from '../session/SessionProvider';
import { describeLimitEffect, formatAlarmLimit, stepAlarmLimit } from './alarm-limit-display';

/** `stepAlarmLimit` stays within the range, so the order of the two volume limits is the only possible error. */
const ORDER_ERROR_MESSAGE = 'Low must stay below high';

export function AlarmLimitRow({ limitKey }: { limitKey: AlarmLimitKey }): ReactElement {
  const session = useSession();
  const scenario = useSessionState((state) => state.snapshot.scenario);
  const { co2Unit } = usePrefs();
  const [limitsAtRejection, setLimitsAtRejection] = useState<AlarmLimits | null>(null);

  const value = scenario.alarmLimits[limitKey];
  const { min, max } = ALARM_LIMIT_RANGES[limitKey];
  const { name, valueText, unit } = formatAlarmLimit(limitKey, value, co2Unit);
  const errorMessage = limitsAtRejection === scenario.alarmLimits ? ORDER_ERROR_MESSAGE : null;
  const detail = errorMessage ?? describeLimitEffect(limitKey, scenario);
  useAnnouncement(errorMessage);

  function stepLimit(direction: StepDirection): void {
    const error = session.applyAlarmLimits({ [limitKey]: stepAlarmLimit(limitKey, value, direction, co2Unit) });
    if (error !== null) setLimitsAtRejection(scenario.alarmLimits);
  }

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Typography variant="detailStrong" maxFontScale={fontScaleLimits.compact}>
          {name}
        </Typography>
        {detail !== null && (
          <Typography
            role={errorMessage === null ? undefined : 'alert'}
            variant="caption"
            color={errorMessage === null ? colors.textSecondary : toneColors.error.text}
            maxFontScale={fontScaleLimits.compact}
          >
            {detail}
          </Typography>
        )}
      </View>
      <Stepper
        label={`${name} limit`}
        valueText={appendUnit(valueText, unit)}
        onStep={stepLimit}
        canDecrease={value > min}
        canIncrease={value < max}
        style={styles.stepper}
      >
        <View accessible role="group" aria-label={`${name} limit ${appendUnit(valueText, unit)}`}>
          <FittedText variant="settingValue" align="center">
            {valueText}
          </FittedText>
          <FittedText variant="tabLabel" color={colors.textSecondary} align="center">
            {unit}
          </FittedText>
        </View>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 60, paddingVertical: space.xs },
  text: { flex: 1 },
  stepper: { width: 160 },
});
