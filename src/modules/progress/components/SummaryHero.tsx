import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, fontScaleLimits, gradients, radii, space } from '@/shared/theme';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Typography } from '@/shared/ui/Typography';

import type { ProgressSummary } from '../progress-summary';

const RING_SIZE = 80;

export function SummaryHero({ summary }: { summary: ProgressSummary }): ReactElement {
  const { completedTutorialCount, tutorialCount, averageBestScore } = summary;
  const { fontScale } = useWindowDimensions();
  const scoreText =
    averageBestScore === null ? 'Finish a tutorial to earn a score' : `Average best score ${averageBestScore}`;

  return (
    <LinearGradient
      accessible
      role="group"
      aria-label={`${completedTutorialCount} of ${tutorialCount} tutorials completed. ${scoreText}`}
      colors={gradients.accent}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <ProgressRing
        fraction={completedTutorialCount / tutorialCount}
        size={RING_SIZE * Math.min(fontScale, fontScaleLimits.compact)}
        color={colors.textOnAccent}
      >
        <Typography variant="heading" color={colors.textOnAccent} maxFontScale={fontScaleLimits.compact}>
          {completedTutorialCount}/{tutorialCount}
        </Typography>
      </ProgressRing>
      <View style={styles.text}>
        <Typography variant="heading" color={colors.textOnAccent} maxFontScale={fontScaleLimits.compact}>
          {completedTutorialCount} {completedTutorialCount === 1 ? 'tutorial' : 'tutorials'} completed
        </Typography>
        <Typography variant="detail" color={colors.textOnAccent} maxFontScale={fontScaleLimits.compact}>
          {scoreText}
        </Typography>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: 18, borderRadius: radii.hero },
  text: { flex: 1, gap: 2 },
});
