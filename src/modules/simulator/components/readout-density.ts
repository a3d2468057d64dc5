import type { PanelTab } from '../session/session';

export type ReadoutDensity = 'regular' | 'dense' | 'hidden';

type PanelContent = PanelTab | 'frozen' | 'wideFrozen';

/** The heights from which each density still leaves the content legible. */
const MIN_HEIGHTS_PT: Record<PanelContent, { regular: number; dense: number }> = {
  waveforms: { regular: 305, dense: 172 },
  loops: { regular: 305, dense: 220 },
  frozen: { regular: 460, dense: 300 },
  // The breath selector and the loops are beside the lanes.
  wideFrozen: { regular: 460, dense: 240 },
  // The five lanes show their own values, so only a tablet has readouts as well.
  trends: { regular: 520, dense: 520 },
};

/** `heightPt` is shared by `content` and the readouts, and `content` has priority. */
export function chooseReadoutDensity(content: PanelContent, heightPt: number): ReadoutDensity {
  const { regular, dense } = MIN_HEIGHTS_PT[content];
  if (heightPt >= regular) return 'regular';
  return heightPt >= dense ? 'dense' : 'hidden';
}
