import { ALARM_DIAGRAMS } from './alarm-diagrams';
import type { DiagramDefinition } from './definition';
import { MODE_DIAGRAMS } from './mode-diagrams';
import { WAVEFORM_DIAGRAMS } from './waveform-diagrams';

export { buildDiagram, type Drawing } from './build-diagram';

/** By the diagram ids that the topics use. */
export const DIAGRAM_DEFINITIONS: Record<string, DiagramDefinition> = {
  ...MODE_DIAGRAMS,
  ...WAVEFORM_DIAGRAMS,
  ...ALARM_DIAGRAMS,
};
