import type { MetricKey } from '@/engine';
import type { LaneChannel } from '@/shared/charts/channels';
import type { Scale } from '@/shared/charts/scale';

import type { IndexLocator } from './anchors';
import type { Signal, SimulationRun } from './recording';

/** In a loop, `signal` only supplies the values that `locate` searches. */
export type CalloutAnchor = [signal: Signal, locate: IndexLocator, run?: 'reference'];

export type DiagramDefinition = {
  run: SimulationRun;
  /** The normal case, drawn dashed. */
  reference?: SimulationRun;
  /** Seconds recorded from the start of the first breath. */
  durationS: number;
  /** In the order of the topic's callouts. */
  anchors: CalloutAnchor[];
  /** Replace the app's own scales where those leave the point of the diagram too small to see. */
  scales?: Partial<Record<Signal, Scale>>;
  alarmLimits?: Partial<Record<Signal, number>>;
} & (
  | { kind: 'waveforms'; signals: (LaneChannel | 'effort')[]; thumbnailSignal?: LaneChannel }
  | { kind: 'trend'; signals: MetricKey[]; thumbnailSignal?: MetricKey }
  | { kind: 'loop'; xChannel: 'pressure' | 'volume' }
);

export const NORMAL_LUNGS: SimulationRun = { name: 'Normal lungs', patientId: 'healthy-passive' };

/** Half the compliance of `NORMAL_LUNGS`, and the same in every other way. */
export const STIFF_LUNGS: SimulationRun = {
  ...NORMAL_LUNGS,
  name: 'Stiff lungs',
  patientOverrides: { complianceMlPerCmH2O: 25 },
};

/** Has the same compliance and default settings as `NORMAL_LUNGS`. */
export const BRONCHOSPASM: SimulationRun = { name: 'Bronchospasm', patientId: 'severe-bronchospasm' };
