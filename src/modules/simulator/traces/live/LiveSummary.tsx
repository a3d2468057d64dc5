import type { ReactElement } from 'react';

import { ChartSummary } from '@/shared/charts/ChartSummary';
import { usePrefs } from '@/storage';

import { useSessionState } from '../../session/SessionProvider';
import { describeChart, type ChartKind } from '../summaries';

/** A component of its own, so that a new readout does not render the chart. */
export function LiveSummary({ kind }: { kind: ChartKind }): ReactElement {
  const { co2Unit } = usePrefs();
  const summary = useSessionState(({ snapshot }) => describeChart(kind, snapshot.readouts, co2Unit));

  return <ChartSummary summary={summary} />;
}
