import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers a chart and stands for it to screen readers. */
export function ChartSummary({ summary }: { summary: string }): ReactElement {
  return <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill} />;
}
