import { Points } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import {
  BREATH_CHANNELS,
  createBreathLoops,
  createReferenceBreath,
  mapBreathChannels,
} from '@/shared/charts/breath-loops';
import { ChartLabels } from '@/shared/charts/ChartLabels';
import { layOutLoops } from '@/shared/charts/loop-layout';
import { buildLoopShapes } from '@/shared/charts/loop-scene';
import { MeasuredView } from '@/shared/charts/MeasuredView';
import { PictureCanvas } from '@/shared/charts/PictureCanvas';
import { TRACE_WIDTH, type Size } from '@/shared/charts/scene';
import { useShapePicture } from '@/shared/charts/use-shape-picture';
import { panelColors, traceColors } from '@/shared/theme';

import { fitLoopScale } from '../trace-scales';
import { useScales } from '../use-scales';
import { MAX_LAG_TICKS } from './display-clock';
import { buildLoopTails, readLiveBreaths, sliceVisibleTail, type LoopTails } from './live-loops';
import { LiveSummary } from './LiveSummary';
import { useDisplayClock } from './use-display-clock';

const HEAD_DIAMETER = 6;

/** The last whole breath, with the current one drawing over it. Fills its parent. */
export function LiveLoops(): ReactElement {
  return <MeasuredView>{(size) => <SizedLiveLoops size={size} />}</MeasuredView>;
}

function SizedLiveLoops({ size }: { size: Size }): ReactElement {
  const scaleList = useScales((state) =>
    BREATH_CHANNELS.map((channel) => fitLoopScale(state, channel, state.referenceLoop)),
  );
  const scales = mapBreathChannels((channel) => scaleList[BREATH_CHANNELS.indexOf(channel)]!);
  const { fontScale } = useWindowDimensions();
  const layout = layOutLoops(createBreathLoops([], scales), size, fontScale);
  const { picture, setShapes } = useShapePicture();
  const tails = useSharedValue<LoopTails>({ startTick: 0, pointsByLoop: [] });

  const displayTick = useDisplayClock((state, playedTicks) => {
    const referenceBreaths = state.referenceLoop ? [createReferenceBreath(state.referenceLoop)] : [];
    setShapes(buildLoopShapes(createBreathLoops([...readLiveBreaths(state), ...referenceBreaths], scales), layout));
    tails.set({ startTick: playedTicks - MAX_LAG_TICKS, pointsByLoop: buildLoopTails(state, layout.plots) });
  });

  const pressureTail = useDerivedValue(() => sliceVisibleTail(tails.get(), 0, displayTick.get()));
  const flowTail = useDerivedValue(() => sliceVisibleTail(tails.get(), 1, displayTick.get()));
  const heads = useDerivedValue(() => pressureTail.get().slice(-1).concat(flowTail.get().slice(-1)));

  return (
    <>
      <PictureCanvas picture={picture}>
        <Points
          mode="polygon"
          points={pressureTail}
          color={traceColors.pressure}
          strokeWidth={TRACE_WIDTH}
          strokeCap="round"
        />
        <Points mode="polygon" points={flowTail} color={traceColors.flow} strokeWidth={TRACE_WIDTH} strokeCap="round" />
        <Points mode="points" points={heads} color={panelColors.text} strokeWidth={HEAD_DIAMETER} strokeCap="round" />
      </PictureCanvas>
      <ChartLabels labels={layout.labels} maxFontScale={layout.labelScale} />
      <LiveSummary kind="loops" />
    </>
  );
}
