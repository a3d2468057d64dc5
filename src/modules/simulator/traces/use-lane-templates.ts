import { useShallow } from 'zustand/react/shallow';

import type { LaneChannel } from '@/shared/charts/channels';
import { usePrefs } from '@/storage';

import { useSessionState } from '../session/SessionProvider';
import { createLaneTemplate, type LaneTemplate } from './lane-templates';
import { fitLaneScale } from './trace-scales';
import { useScales } from './use-scales';

/** The effort overlay and marks belong to the ventilator view. */
export function useLaneTemplates(channels: readonly LaneChannel[]): LaneTemplate[] {
  const { co2Unit } = usePrefs();
  const options = useSessionState(
    useShallow(({ snapshot: { scenario }, view, isEffortOverlayVisible }) => ({
      co2Unit,
      highPressureLimitCmH2O: scenario.alarmLimits.highPressureCmH2O,
      hasEffortOverlay: view === 'ventilator' && isEffortOverlayVisible,
      hasEffortMarks: view === 'ventilator' && scenario.patient.spontaneous && scenario.settings.mode !== 'APRV',
    })),
  );
  const scales = useScales((state) => channels.map((channel) => fitLaneScale(state, channel, options)));

  return channels.map((channel, index) => createLaneTemplate(channel, scales[index]!, options));
}
