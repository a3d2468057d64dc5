import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRICS } from '@/shared/format';
import { fontScaleLimits, MIN_TOUCH_TARGET, panelColors, radii, space } from '@/shared/theme';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';

import { SURVEY_METRICS, type SurveyMetric } from './survey';

type MetricChipsProps = { value: SurveyMetric; onChange: (metric: SurveyMetric) => void };

export function MetricChips({ value, onChange }: MetricChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Measurement" style={styles.group}>
      {SURVEY_METRICS.map((metric) => {
        const isChecked = metric === value;
        return (
          <Touchable
            key={metric}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(metric)}
            style={styles.target}
          >
            <View style={[styles.chip, isChecked && styles.checkedChip]}>
              <Typography
                variant="captionStrong"
                color={isChecked ? panelColors.background : panelColors.text}
                align="center"
                maxFontScale={fontScaleLimits.compact}
              >
                {METRICS[metric].label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { flexGrow: 1, minWidth: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 6,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: panelColors.zeroLine,
    borderRadius: radii.pill,
  },
  checkedChip: { borderColor: panelColors.text, backgroundColor: panelColors.text },
});
