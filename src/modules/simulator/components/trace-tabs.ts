type TraceTab = { value: 'waveforms' | 'loops'; label: string };

const PHONE_TABS: TraceTab[] = [
  { value: 'waveforms', label: 'Waveforms' },
  { value: 'loops', label: 'Loops' },
];
const TABLET_TABS: TraceTab[] = [{ value: 'waveforms', label: 'Waveforms and loops' }];

/** The first tabs of an instrument panel. */
export function getTraceTabs(isTablet: boolean): readonly TraceTab[] {
  return isTablet ? TABLET_TABS : PHONE_TABS;
}
