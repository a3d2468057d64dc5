import type { AlarmType, MetricKey } from '@/engine';

export const ALARM_NAMES: Record<AlarmType, string> = {
  disconnect: 'Disconnection',
  apnoea: 'Apnoea',
  highPressure: 'High pressure',
  lowSpo2: 'Low SpO₂',
  autoPeep: 'Auto-PEEP',
  lowVt: 'Low VT',
  highVt: 'High VT',
  highEtco2: 'High EtCO₂',
};

/** The readout that each alarm monitors, which gives the unit of its value and limit. */
export const ALARM_METRICS: Record<AlarmType, MetricKey | null> = {
  disconnect: null,
  apnoea: null,
  highPressure: 'pip',
  lowSpo2: 'spo2',
  autoPeep: 'autoPeep',
  lowVt: 'vte',
  highVt: 'vte',
  highEtco2: 'etco2',
};
