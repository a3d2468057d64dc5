import { useShallow } from 'zustand/react/shallow';

import type { LaneChannel } from '@/shared/charts/channels';
import type { Scale } from '@/shared/charts/scale';
import { usePrefs } from '@/storage';

import type { SessionState } from '../session/session';
import { useSessionState } from '../session/SessionProvider';
import { createLaneTemplate, type LaneTemplate } from './lane-templates';
import { fitLaneScale } from './trace-scales';

/** Runs `fitScales` on every advance, and renders only when a bound changes. */
export function useScales(fitScales: (state: SessionState) => Scale[]): Scale[] {
  const bounds = useSessionState(useShallow((state) => fitScales(state).flatMap(({ min, max }) => [min, max])));
  return Array.from({ length: bounds.length / 2 }, (_, index) => ({
    min: bounds[2 * index]!,
    max: bounds[2 * index + 1]!,
  }));
}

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
