import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontScaleLimits, radii, space, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';

import type { TutorialRun } from '../rules';
import { describeTargets, type TargetDisplay } from './target-display';

const MAX_WIDE_CHIP_COUNT = 2;
const FULL_ROW_CHIP_COUNT = 4;

/** In characters. It ignores the live value, so that the chips keep their widths as it changes. */
function estimateDenseWidth({ label, valueText, shortRangeText }: TargetDisplay): number {
  const readingLength = label.length + (valueText === '' ? 0 : 3);
  return Math.max(readingLength, shortRangeText.length + 3) + 2;
}

function SolutionChip(): ReactElement {
  return (
    <View style={[styles.row, styles.chip, styles.solutionChip]}>
      <FittedText variant="label" color={toneColors.accent.text}>
        Solution applied
      </FittedText>
    </View>
  );
}

export function TargetChips({ run }: { run: TutorialRun }): ReactElement {
  // The assessment of a skipped step predates its solution, and would contradict the readouts.
  if (run.phase === 'skipped') return <SolutionChip />;

  const targets = describeTargets(run);
  const isDense = targets.length > MAX_WIDE_CHIP_COUNT;
  const maxFontScale = targets.length >= FULL_ROW_CHIP_COUNT ? fontScaleLimits.dense : fontScaleLimits.compact;

  return (
    <View style={styles.row}>
      {targets.map((target) => {
        const { text: color, fill } = toneColors[target.tone];
        return (
          <View
            key={target.label}
            accessible
            role="group"
            aria-label={target.accessibilityLabel}
            style={[
              styles.chip,
              isDense ? { flex: estimateDenseWidth(target) } : styles.wideChip,
              { backgroundColor: fill },
            ]}
          >
            {!isDense && <Icon name={target.icon} size={18} color={color} />}
            <View style={[styles.lines, isDense && styles.denseLines]}>
              <FittedText variant={isDense ? 'captionStrong' : 'label'} color={color} maxFontScale={maxFontScale}>
                {`${target.label} ${target.valueText}`.trim()}
              </FittedText>
              <View style={styles.range}>
                {isDense && <Icon name={target.icon} size={14} color={color} />}
                <FittedText variant="caption" color={color} maxFontScale={maxFontScale}>
                  {isDense ? target.shortRangeText : target.rangeText}
                </FittedText>
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, height: 40 },
  chip: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  wideChip: { flex: 1, gap: space.sm, paddingHorizontal: space.sm },
  solutionChip: { justifyContent: 'center', backgroundColor: toneColors.accent.fill },
  lines: { flex: 1 },
  denseLines: { alignItems: 'center' },
  range: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
});
