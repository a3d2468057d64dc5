import type { SeriesStyle } from '@/shared/charts/lane';
import { createLegendSpan } from '@/shared/charts/legend';
import { mergeScenes, type Point, type Scene, type Size } from '@/shared/charts/scene';
import { panelColors, traceColors } from '@/shared/theme';

import { buildCallouts } from './callouts';
import { buildChart } from './charts';
import type { DiagramDefinition } from './definition';

export type Drawing = { scene: Scene; size: Size };

/** The width of an article's column on a 390 pt phone. */
const DIAGRAM_WIDTH = 350;
const PADDING = { top: 8, right: 4, bottom: 6 };
const LEGEND_HEIGHT = 22;
const THUMBNAIL_SIZE: Size = { width: 72, height: 56 };
const THUMBNAIL_PLOT = { x: 7, y: 11, width: 58, height: 34 };

export function buildDiagram(definition: DiagramDefinition): { figure: Drawing; thumbnail: Drawing } {
  const { scene, height, anchorPoints, buildThumbnailShapes } = buildChart(definition, DIAGRAM_WIDTH - PADDING.right);
  const spans = listLegendEntries(definition).map((entry) => ({
    ...createLegendSpan(entry),
    variant: 'caption' as const,
  }));
  const figure = mergeScenes([scene, buildCallouts(scene, anchorPoints)]);
  const legendHeight = spans.length > 0 ? LEGEND_HEIGHT : 0;
  if (spans.length > 0)
    figure.labels.push({ x: DIAGRAM_WIDTH / 2, y: height + legendHeight / 2, align: 'center', spans });

  return {
    figure: {
      scene: translateScene(figure, PADDING.top),
      size: { width: DIAGRAM_WIDTH, height: PADDING.top + height + legendHeight + PADDING.bottom },
    },
    thumbnail: { scene: { shapes: buildThumbnailShapes(THUMBNAIL_PLOT), labels: [] }, size: THUMBNAIL_SIZE },
  };
}

function listLegendEntries({ run, reference, alarmLimits }: DiagramDefinition): SeriesStyle[] {
  const entries: SeriesStyle[] = [];
  if (reference) {
    entries.push(
      { name: run.name, color: panelColors.text, variant: 'line' },
      { name: reference.name, color: traceColors.reference, variant: 'dashed' },
    );
  }
  if (alarmLimits) entries.push({ name: 'Alarm limit', color: traceColors.limit, variant: 'dashed' });
  return entries;
}

function translateScene({ shapes, labels }: Scene, offsetY: number): Scene {
  const translatePoint = <Item extends Point>(item: Item): Item => ({ ...item, y: item.y + offsetY });
  return {
    shapes: shapes.map((shape) =>
      shape.kind === 'circle'
        ? { ...shape, center: translatePoint(shape.center) }
        : { ...shape, points: shape.points.map(translatePoint) },
    ),
    labels: labels.map(translatePoint),
  };
}
