import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { Card } from '@/shared/ui/Card';

import { useSession } from '../session/SessionProvider';
import { OutcomePage } from './complications/OutcomePage';
import { HoldPage } from './holds/HoldPage';
import { ToolMenu } from './ToolMenu';
import type { ToolsPage } from './tools-state';

type ToolsCardProps = { page: ToolsPage; isTutorial: boolean; height: number; onLayout?: () => void };

/** Fits three rows of tiles, or a hold's four results. */
const MIN_HEIGHT_PT = 163;

export function ToolsCard({ page, isTutorial, height, onLayout }: ToolsCardProps): ReactElement {
  const session = useSession();

  useFocusEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      session.setToolsPage(page === 'menu' ? null : 'menu');
      return true;
    });
    return () => subscription.remove();
  });

  return (
    <Card testID="tools-card" onLayout={onLayout} style={[styles.card, { height }]}>
      {page === 'menu' && <ToolMenu isTutorial={isTutorial} />}
      {page === 'outcome' && <OutcomePage isTutorial={isTutorial} />}
      {(page === 'inspiratory' || page === 'expiratory') && <HoldPage kind={page} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The maximum applies on a tablet, whose settings card is far taller.
  card: { minHeight: MIN_HEIGHT_PT, maxHeight: 280, padding: 0, overflow: 'hidden' },
});
