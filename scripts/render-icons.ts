import { writeFileSync } from 'node:fs';
import path from 'node:path';

import initializeCanvasKit, { type Canvas, type CanvasKit } from 'canvaskit-wasm';

type IconSpec = {
  sizePx: number;
  /** Corner radius of the gradient tile, in grid units. Without it the background is transparent. */
  tileRadius?: number;
  /** Size of the mark relative to the full icon. Without it no mark is drawn. */
  markScale?: number;
};

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

/** Shapes are defined on a square grid of this size, with the origin at its centre. */
const GRID_SIZE = 100;
const TILE_GRADIENT = ['#3CB7AF', '#116B68'];
const TILE_RADIUS = 25;
const FOLD_COUNT = 3;
const FOLD_HEIGHT = 18;
const FOLD_OUTLINE = 'M-15.5 0 h31 l9.5 9 l-9.5 9 h-31 l-9.5 -9 z';
const STROKE_WIDTH = 4.8;

/** Android shows the central 72 dp of a 108 dp adaptive icon layer. */
const ADAPTIVE_ICON_SCALE = 72 / 108;

const ICONS: Record<string, IconSpec> = {
  'icon.png': { sizePx: 1024, tileRadius: 0, markScale: 1 },
  'adaptive-icon-background.png': { sizePx: 432, tileRadius: 0 },
  // One colour on transparency, so it is the monochrome layer too.
  'adaptive-icon-foreground.png': { sizePx: 1024, markScale: ADAPTIVE_ICON_SCALE },
  'splash-icon.png': { sizePx: 512, tileRadius: TILE_RADIUS, markScale: 1 },
  'brand-mark.png': { sizePx: 384, tileRadius: TILE_RADIUS, markScale: 1 },
  'favicon.png': { sizePx: 48, tileRadius: TILE_RADIUS, markScale: 1.2 },
};

function drawTile(canvasKit: CanvasKit, canvas: Canvas, radius: number): void {
  const extent = GRID_SIZE / 2;
  const gradientColors = TILE_GRADIENT.map((color) => canvasKit.parseColorString(color));
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setShader(
    canvasKit.Shader.MakeLinearGradient(
      [-extent, -extent],
      [extent, extent],
      gradientColors,
      null,
      canvasKit.TileMode.Clamp,
    ),
  );
  canvas.drawRRect(canvasKit.RRectXY([-extent, -extent, extent, extent], radius, radius), paint);
}

function drawMark(canvasKit: CanvasKit, canvas: Canvas, scale: number): void {
  const foldPath = canvasKit.Path.MakeFromSVGString(FOLD_OUTLINE)!;
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.WHITE);
  paint.setStyle(canvasKit.PaintStyle.Stroke);
  paint.setStrokeWidth(STROKE_WIDTH);
  paint.setStrokeJoin(canvasKit.StrokeJoin.Round);

  canvas.scale(scale, scale);
  canvas.translate(0, (-FOLD_COUNT * FOLD_HEIGHT) / 2);
  for (let foldIndex = 0; foldIndex < FOLD_COUNT; foldIndex++) {
    canvas.drawPath(foldPath, paint);
    canvas.translate(0, FOLD_HEIGHT);
  }
}

function renderIcon(canvasKit: CanvasKit, { sizePx, tileRadius, markScale }: IconSpec): Uint8Array {
  const surface = canvasKit.MakeSurface(sizePx, sizePx)!;
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.TRANSPARENT);
  canvas.translate(sizePx / 2, sizePx / 2);
  canvas.scale(sizePx / GRID_SIZE, sizePx / GRID_SIZE);
  if (tileRadius !== undefined) drawTile(canvasKit, canvas, tileRadius);
  if (markScale !== undefined) drawMark(canvasKit, canvas, markScale);
  return surface.makeImageSnapshot().encodeToBytes()!;
}

async function writeIcons(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  for (const [fileName, spec] of Object.entries(ICONS)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), renderIcon(canvasKit, spec));
  }
}

void writeIcons();
