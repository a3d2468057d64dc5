import { ALARM_DIAGRAMS } from './alarm-diagrams';
import type { DiagramDefinition } from './definition';
import { GAS_EXCHANGE_DIAGRAMS } from './gas-exchange-diagrams';
import { MODE_DIAGRAMS } from './mode-diagrams';
import { WAVEFORM_DIAGRAMS } from './waveform-diagrams';

export { buildDiagram, type Drawing } from './build-diagram';
export { computeFingerprint } from './fingerprint';

/** By the diagram ids that the topics use. */
export const DIAGRAM_DEFINITIONS: Record<string, DiagramDefinition> = {
  ...MODE_DIAGRAMS,
  ...WAVEFORM_DIAGRAMS,
  ...GAS_EXCHANGE_DIAGRAMS,
  ...ALARM_DIAGRAMS,
};
