import { fontScaleLimits } from '@/shared/theme';

import type { PanelTab } from '../session/session';

export type ReadoutDensity = 'regular' | 'dense' | 'vitalsOnly' | 'hidden';

type PanelContent = PanelTab | 'frozen' | 'wideFrozen';

/** At the default font size. */
const READOUT_HEIGHTS_PT = { regular: 112, dense: 74, vitalsOnly: 30 };

/** The height that the content keeps above regular readouts, and above the smaller kinds. */
const MIN_CONTENT_HEIGHTS_PT: Record<PanelContent, { regular: number; dense: number }> = {
  waveforms: { regular: 180, dense: 120 },
  loops: { regular: 180, dense: 146 },
  frozen: { regular: 348, dense: 226 },
  // The breath selector and the loops are beside the lanes.
  wideFrozen: { regular: 348, dense: 166 },
  // The five lanes show their own values, so only a tablet has readouts as well.
  trends: { regular: 408, dense: 446 },
};

/** `heightPt` is shared by `content` and the readouts, and `content` has priority. */
export function chooseReadoutDensity(content: PanelContent, heightPt: number, fontScale: number): ReadoutDensity {
  const { regular, dense } = MIN_CONTENT_HEIGHTS_PT[content];
  const readoutScale = Math.min(fontScale, fontScaleLimits.compact);
  if (heightPt >= regular + READOUT_HEIGHTS_PT.regular * readoutScale) return 'regular';
  if (heightPt >= dense + READOUT_HEIGHTS_PT.dense * readoutScale) return 'dense';
  return heightPt >= dense + READOUT_HEIGHTS_PT.vitalsOnly * readoutScale ? 'vitalsOnly' : 'hidden';
}
