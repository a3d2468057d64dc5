import type { ReactElement } from 'react';

import {
  BREATH_CHANNELS,
  createBreathLoops,
  createReferenceBreath,
  fitBreathScales,
  type LoopBreath,
} from '@/shared/charts/breath-loops';
import { getChannelFormat } from '@/shared/charts/channels';
import { LoopChart } from '@/shared/charts/LoopChart';
import { computeExtent } from '@/shared/charts/scale';
import { formatNumber } from '@/shared/format';

import { useSessionState } from '../../session/SessionProvider';
import type { FrozenBreath } from './frozen-breaths';

type FrozenLoopsProps = { breaths: readonly FrozenBreath[]; breath: FrozenBreath | undefined; cursorIndex: number };

/** The loops of `breath`, on axes that fit all of `breaths` so that they can be compared. */
export function FrozenLoops({ breaths, breath, cursorIndex }: FrozenLoopsProps): ReactElement {
  const referenceLoop = useSessionState((state) => state.referenceLoop);
  const referenceBreaths = referenceLoop ? [createReferenceBreath(referenceLoop)] : [];
  const hasLoops = breath !== undefined && breath.status !== 'disconnected';
  const selectedBreaths: LoopBreath[] = hasLoops ? [{ samples: breath.samples, variant: 'filled' }] : [];
  const scales = fitBreathScales([...referenceBreaths, ...breaths]);
  const loops = createBreathLoops([...referenceBreaths, ...selectedBreaths], scales);

  return (
    <LoopChart
      loops={loops}
      summary={describeLoops(breath)}
      markedIndex={hasLoops ? cursorIndex - breath.startIndex + 1 : undefined}
    />
  );
}

function describeLoops(breath: FrozenBreath | undefined): string {
  if (!breath) return 'No loops: there is no breath at the cursor.';
  if (breath.status === 'disconnected') return 'No loops: a disconnection interrupted this breath.';
  const ranges = BREATH_CHANNELS.map((channel) => {
    const { title, unit } = getChannelFormat(channel);
    const { min, max } = computeExtent(breath.samples[channel]);
    return `${title} from ${formatNumber(min, 0)} to ${formatNumber(max, 0)} ${unit}.`;
  });
  return `Loops of the selected breath. ${ranges.join(' ')}`;
}
