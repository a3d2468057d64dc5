import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { Card } from '@/shared/ui/Card';

import { useSession } from '../session/SessionProvider';
import { OutcomePage } from './complications/OutcomePage';
import { HoldPage } from './holds/HoldPage';
import { ToolMenu } from './ToolMenu';
import type { ToolsPage } from './tools-state';

type ToolsCardProps = { page: ToolsPage; isTutorial: boolean; height: number };

/** Fits three rows of tiles, or a hold's four results. */
const MIN_HEIGHT_PT = 163;

/** Fits beneath the toolbar of a 640 pt phone, where taller settings scroll. */
const MAX_HEIGHT_PT = 194;

export function ToolsCard({ page, isTutorial, height }: ToolsCardProps): ReactElement {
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
    <Card testID="tools-card" style={[styles.card, { height }]}>
      {page === 'menu' && <ToolMenu isTutorial={isTutorial} />}
      {page === 'outcome' && <OutcomePage isTutorial={isTutorial} />}
      {(page === 'inspiratory' || page === 'expiratory') && <HoldPage kind={page} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: MIN_HEIGHT_PT, maxHeight: MAX_HEIGHT_PT, padding: 0, overflow: 'hidden' },
});
