import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, fontScaleLimits, MIN_TOUCH_TARGET, space, textStyles, toneColors } from '@/shared/theme';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';
import { useAnnouncement } from '@/shared/ui/use-announcement';

import { formatTutorialText, isClockRunning } from '../rules';
import { StepStatus } from './StepStatus';
import { TargetChips } from './TargetChips';
import type { TutorialSession } from './tutorial-session';

/** The whole text hides itself when pressed. Its target extends over the chips, to surround "Hide" on the last line. */
const TEXT_TARGET_OVERHANG_PT = (MIN_TOUCH_TARGET - textStyles.label.lineHeight) / 2;

type StepCardProps = { session: TutorialSession; onRequestHint: () => void };

/** Its height depends only on the step and `cardText`, never on a live value, so the controls stay still under a finger. */
export function StepCard({ session, onRequestHint }: StepCardProps): ReactElement {
  const { run, cardText } = useStore(session);
  const isHintShown = cardText === 'hint';
  const prefix = isHintShown ? 'Hint.' : `Step ${run.stepIndex + 1}.`;
  const text = cardText === 'none' ? null : formatTutorialText(run.step[cardText], run.observation.co2Unit);
  useAnnouncement(text && `${prefix} ${text}`);

  return (
    <Card testID="step-card" style={styles.card}>
      {text !== null && (
        <Touchable
          aria-expanded
          accessibilityHint="Hides this text to make room for the traces"
          onPress={() => session.setCardText('none')}
          style={styles.text}
        >
          <Typography variant="instruction" maxFontScale={fontScaleLimits.compact}>
            <Typography
              variant="label"
              color={isHintShown ? toneColors.warning.text : colors.text}
              maxFontScale={fontScaleLimits.compact}
            >
              {prefix}
            </Typography>{' '}
            {text}{' '}
            <Typography variant="label" color={colors.accent} maxFontScale={fontScaleLimits.compact}>
              Hide
            </Typography>
          </Typography>
        </Touchable>
      )}
      <TargetChips run={run} />
      <View style={styles.actions}>
        <StepStatus run={run} />
        {isClockRunning(run) ? (
          <>
            <Button
              label={cardText === 'instruction' ? 'Hint' : 'Task'}
              variant="secondary"
              size="compact"
              onPress={cardText === 'instruction' ? onRequestHint : () => session.setCardText('instruction')}
              style={styles.button}
            />
            <Button
              label="Check"
              size="compact"
              disabled={run.phase === 'checking'}
              onPress={session.checkStep}
              style={styles.button}
            />
          </>
        ) : (
          <Button label="Show feedback" size="compact" onPress={() => session.setFeedbackOpen(true)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: 6 },
  text: {
    zIndex: 1,
    marginBottom: -TEXT_TARGET_OVERHANG_PT,
    paddingBottom: TEXT_TARGET_OVERHANG_PT,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  button: { paddingHorizontal: space.md },
});
