import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TUTORIALS, type Tutorial } from '@/content/tutorials';
import { useRootNavigation } from '@/shared/routes';
import { colors, space } from '@/shared/theme';
import { Button, type ButtonAction } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Typography } from '@/shared/ui/Typography';
import { useIsWindowWide } from '@/shared/ui/use-window-size-class';
import { usePrefs } from '@/storage';

import { findLowestScoredTutorial, findNextTutorial, type BestScores } from '../course-order';
import { formatTutorialText } from '../rules';

type UpNextCardProps = {
  bestScores: BestScores;
  latestTutorialId: string | undefined;
  onOpen: (tutorial: Tutorial) => void;
};

type Suggestion = { title: string; message: string; action: ButtonAction };

export function UpNextCard({ bestScores, latestTutorialId, onOpen }: UpNextCardProps): ReactElement {
  const navigation = useRootNavigation();
  const { co2Unit } = usePrefs();
  const isWide = useIsWindowWide();
  const nextTutorial = findNextTutorial(bestScores, latestTutorialId);

  function createSuggestion(): Suggestion {
    if (nextTutorial) {
      return {
        title: nextTutorial.title,
        message: formatTutorialText(nextTutorial.objective, co2Unit),
        action: { label: `Start · about ${nextTutorial.estimatedMinutes} min`, onPress: () => onOpen(nextTutorial) },
      };
    }
    const lowestScored = findLowestScoredTutorial(bestScores);
    if (lowestScored) {
      return {
        title: `All ${TUTORIALS.length} tutorials completed`,
        message: `You have most to gain in “${lowestScored.title}”, where your best is ${bestScores.get(lowestScored.id)}.`,
        action: { label: 'Improve that score', onPress: () => onOpen(lowestScored) },
      };
    }
    return {
      title: 'Full marks in every tutorial',
      message: 'Keep your hand in: pick any patient, and try a mode that you would not usually choose.',
      action: { label: 'Open the simulator', onPress: () => navigation.navigate('Home', { screen: 'Simulator' }) },
    };
  }

  const { title, message, action } = createSuggestion();

  return (
    <Card variant="highlighted" style={isWide ? styles.wideCard : styles.card}>
      <View style={[styles.text, isWide && styles.wideText]}>
        <Typography variant="overline" color={colors.accent}>
          {nextTutorial ? 'Up next' : 'Course complete'}
        </Typography>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Typography variant="detail" color={colors.textSecondary}>
          {message}
        </Typography>
      </View>
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  text: { gap: 2 },
  wideText: { flex: 1 },
});
