import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { clamp } from '@/engine';
import { fontScaleLimits } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';

import { useSession } from '../session/SessionProvider';
import { OutcomePage } from './complications/OutcomePage';
import { HoldPage } from './holds/HoldPage';
import { ToolMenu } from './ToolMenu';
import type { ToolsPage } from './tools-state';

type ToolsCardProps = { page: ToolsPage; isTutorial: boolean; height: number };

/** Fits a hold's four results. The other pages take the height of their content. */
const MIN_HOLD_HEIGHT_PT = 188;

export function ToolsCard({ page, isTutorial, height }: ToolsCardProps): ReactElement {
  const session = useSession();
  const minHoldHeight = MIN_HOLD_HEIGHT_PT * clamp(useWindowDimensions().fontScale, 1, fontScaleLimits.dense);
  const isHold = page === 'inspiratory' || page === 'expiratory';
  const sizeStyle = isHold ? { height: Math.max(height, minHoldHeight) } : { minHeight: height };

  useFocusEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      session.setToolsPage(page === 'menu' ? null : 'menu');
      return true;
    });
    return () => subscription.remove();
  });

  return (
    <Card testID="tools-card" style={[styles.card, sizeStyle]}>
      {page === 'menu' && <ToolMenu isTutorial={isTutorial} />}
      {page === 'outcome' && <OutcomePage isTutorial={isTutorial} />}
      {isHold && <HoldPage kind={page} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
