import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontScaleLimits, space, toneColors, type Tone } from '@/shared/theme';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Typography } from '@/shared/ui/Typography';

import { getStepOutcome, type ScoredStep, type StepOutcome } from '../step-results';

const OUTCOMES: Record<StepOutcome, { label: string; icon: IconName; tone: Tone }> = {
  passed: { label: 'Targets met', icon: 'check-circle', tone: 'success' },
  passedWithHint: { label: 'Met after a hint', icon: 'lightbulb-on-outline', tone: 'warning' },
  failed: { label: 'Targets missed', icon: 'close-circle', tone: 'error' },
  unfinished: { label: 'Not finished', icon: 'minus-circle-outline', tone: 'neutral' },
};

type StepResultListProps = {
  steps: readonly ScoredStep[];
  /** Points in step order. A step beyond the end of this array is shown as unfinished. */
  stepScores: readonly number[];
};

export function StepResultList({ steps, stepScores }: StepResultListProps): ReactElement {
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <StepResultRow key={index} step={step} stepNumber={index + 1} points={stepScores[index]} />
      ))}
    </RowGroup>
  );
}

type StepResultRowProps = { step: ScoredStep; stepNumber: number; points: number | undefined };

function StepResultRow({ step, stepNumber, points }: StepResultRowProps): ReactElement {
  const { label, icon, tone } = OUTCOMES[getStepOutcome(step, points)];

  return (
    <View
      accessible
      role="group"
      aria-label={`Step ${stepNumber}, ${step.title}. ${label}, ${points ?? 0} of ${step.maxPoints} points`}
      style={styles.row}
    >
      <Icon name={icon} color={toneColors[tone].text} />
      <View style={styles.text}>
        <Typography variant="detailStrong">{step.title}</Typography>
        <Typography variant="caption" color={colors.textSecondary}>
          Step {stepNumber} · {label}
        </Typography>
      </View>
      <Typography variant="detailStrong" color={toneColors[tone].text} maxFontScale={fontScaleLimits.compact}>
        {points ?? '–'} / {step.maxPoints}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  text: { flex: 1, gap: 2 },
});
