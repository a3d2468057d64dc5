import { clamp } from '@/engine';
import { estimateTextWidth } from '@/shared/charts/label-scale';
import { createRule } from '@/shared/charts/plot';
import { computeDistance } from '@/shared/charts/points';
import { mergeScenes, type Label, type Point, type Rect, type Scene } from '@/shared/charts/scene';
import { panelColors, textStyles } from '@/shared/theme';

import type { AnchorPoint } from './charts';

type Obstacles = { tracePoints: Point[]; rects: Rect[] };

export const CALLOUT_RADIUS = 9.5;

const CLEARANCE = 3;
const ANCHOR_RADIUS = 2;
const CANDIDATE_DISTANCES = [20, 24, 29, 36];
const CANDIDATE_ANGLE_COUNT = 24;
/** How far a callout's centre may lie above its plot, in the free part of the title row. */
const TITLE_ROW_OVERLAP = 8;
/** A leader necessarily touches its own trace this close to the anchor. */
const LEADER_ROOT_LENGTH = 5;
const LEADER_CLEARANCE = 2;
/** In points of leader length: the cost of each blocked point of a leader, and the largest discount for free space. */
const BLOCKED_LEADER_COST = 4;
const MAX_SPACE_DISCOUNT = 8;
/** An upper bound on Inter's mean advance, in ems. */
const CHARACTER_WIDTH_EM = 0.62;
const GRID_COLORS: readonly string[] = [panelColors.grid, panelColors.zeroLine];

/** A numbered disc for each anchor, clear of every trace and label of `scene`. Throws if no position is free. */
export function buildCallouts(scene: Scene, anchorPoints: readonly AnchorPoint[]): Scene {
  const obstacles: Obstacles = {
    tracePoints: scene.shapes.flatMap((shape) =>
      shape.kind === 'line' && !GRID_COLORS.includes(shape.color) ? samplePolyline(shape.points) : [],
    ),
    rects: scene.labels.map(estimateLabelRect),
  };

  return mergeScenes(
    anchorPoints.map((anchorPoint, index) => {
      const center = findBestCenter(anchorPoint, obstacles);
      if (center === undefined) throw new Error(`No free position for callout ${index + 1}`);
      obstacles.tracePoints.push(...samplePolyline([anchorPoint.point, center]));
      obstacles.rects.push(createCenteredRect(center, 2 * CALLOUT_RADIUS, 2 * CALLOUT_RADIUS));
      return drawCallout(anchorPoint.point, center, index + 1);
    }),
  );
}

function findBestCenter({ point, plot }: AnchorPoint, { tracePoints, rects }: Obstacles): Point | undefined {
  const searchRadius = Math.max(...CANDIDATE_DISTANCES) + CALLOUT_RADIUS + MAX_SPACE_DISCOUNT;
  const obstacles = {
    rects,
    tracePoints: tracePoints.filter((tracePoint) => computeDistance(point, tracePoint) <= searchRadius),
  };
  const bounds = {
    x: plot.x + CALLOUT_RADIUS,
    y: plot.y - TITLE_ROW_OVERLAP,
    width: plot.width - 2 * CALLOUT_RADIUS,
    height: plot.height + TITLE_ROW_OVERLAP - CALLOUT_RADIUS,
  };
  return listCandidates(point)
    .filter((center) => computeRectDistance(center, bounds) === 0)
    .flatMap((center) => {
      const freeSpace = computeObstacleDistance(center, obstacles) - CALLOUT_RADIUS;
      if (freeSpace < CLEARANCE) return [];
      const blockedCount = samplePolyline([point, center])
        .slice(LEADER_ROOT_LENGTH)
        .filter((leaderPoint) => computeObstacleDistance(leaderPoint, obstacles) < LEADER_CLEARANCE).length;
      const cost =
        computeDistance(point, center) + BLOCKED_LEADER_COST * blockedCount - Math.min(freeSpace, MAX_SPACE_DISCOUNT);
      return [{ center, cost: Math.round(cost) }];
    })
    .sort((first, second) => first.cost - second.cost)[0]?.center;
}

/** Anticlockwise from the upper right, which therefore has priority at equal cost. */
function listCandidates(origin: Point): Point[] {
  return CANDIDATE_DISTANCES.flatMap((distance) =>
    Array.from({ length: CANDIDATE_ANGLE_COUNT }, (_, index) => {
      const angle = Math.PI / 4 + (2 * Math.PI * index) / CANDIDATE_ANGLE_COUNT;
      return { x: origin.x + distance * Math.cos(angle), y: origin.y - distance * Math.sin(angle) };
    }),
  );
}

function computeObstacleDistance(point: Point, { tracePoints, rects }: Obstacles): number {
  let distance = Infinity;
  for (const tracePoint of tracePoints) distance = Math.min(distance, computeDistance(point, tracePoint));
  for (const rect of rects) distance = Math.min(distance, computeRectDistance(point, rect));
  return distance;
}

function computeRectDistance(point: Point, { x, y, width, height }: Rect): number {
  return computeDistance(point, { x: clamp(point.x, x, x + width), y: clamp(point.y, y, y + height) });
}

/** Points at most one unit apart along the polyline. */
function samplePolyline(points: readonly Point[]): Point[] {
  return points.slice(1).flatMap((end, index) => {
    const start = points[index]!;
    const count = Math.ceil(computeDistance(start, end));
    return Array.from({ length: count }, (_, step) => ({
      x: start.x + ((end.x - start.x) * step) / count,
      y: start.y + ((end.y - start.y) * step) / count,
    }));
  });
}

function estimateLabelRect({ x, y, align, spans }: Label): Rect {
  const width = estimateTextWidth(spans, CHARACTER_WIDTH_EM);
  const height = Math.max(...spans.map(({ variant }) => textStyles[variant].fontSize));
  const centerX = { left: x + width / 2, center: x, right: x - width / 2 }[align];
  return createCenteredRect({ x: centerX, y }, width, height);
}

function createCenteredRect(center: Point, width: number, height: number): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

function drawCallout(anchor: Point, center: Point, number: number): Scene {
  const color = panelColors.text;
  return {
    shapes: [
      createRule(anchor, center, color),
      { kind: 'circle', center: anchor, radius: ANCHOR_RADIUS, color },
      { kind: 'circle', center, radius: CALLOUT_RADIUS, color },
    ],
    labels: [
      {
        ...center,
        align: 'center',
        spans: [{ text: String(number), color: panelColors.background, variant: 'captionStrong' }],
      },
    ],
  };
}
