import type * as SkiaPackage from '@shopify/react-native-skia';

import type { Shape } from './scene';

/** The exports that the package and its headless build share. Importing the package would import React Native. */
export type SkiaLibrary = Pick<typeof SkiaPackage, 'Skia' | 'PaintStyle' | 'StrokeCap' | 'StrokeJoin'>;

const DASH_INTERVALS = [4, 3];

/** Creating a paint takes more native calls than drawing a shape. The theme's few styles bound the size of the cache. */
const paintsByStyle = new Map<string, SkiaPackage.SkPaint>();

/** A canvas copies what it draws, so each path is disposed of as soon as it is used. */
export function paintShapes(library: SkiaLibrary, canvas: SkiaPackage.SkCanvas, shapes: readonly Shape[]): void {
  for (const shape of shapes) {
    const paint = getPaint(library, shape);
    if (shape.kind === 'circle') {
      canvas.drawCircle(shape.center.x, shape.center.y, shape.radius, paint);
    } else {
      const path = library.Skia.Path.Polygon(shape.points, shape.kind === 'area');
      canvas.drawPath(path, paint);
      path.dispose();
    }
  }
}

function getPaint(library: SkiaLibrary, shape: Shape): SkiaPackage.SkPaint {
  const stroke = shape.kind === 'line' ? `${shape.width} ${shape.isDashed}` : 'fill';
  const style = `${shape.color} ${shape.opacity} ${stroke}`;
  if (!paintsByStyle.has(style)) paintsByStyle.set(style, createPaint(library, shape));
  return paintsByStyle.get(style)!;
}

function createPaint({ Skia, PaintStyle, StrokeCap, StrokeJoin }: SkiaLibrary, shape: Shape): SkiaPackage.SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(shape.color));
  if (shape.opacity !== undefined) paint.setAlphaf(shape.opacity);
  if (shape.kind !== 'line') return paint;

  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(shape.width);
  paint.setStrokeJoin(StrokeJoin.Round);
  if (shape.isDashed) {
    const dashEffect = Skia.PathEffect.MakeDash(DASH_INTERVALS, 0);
    paint.setPathEffect(dashEffect);
    dashEffect.dispose();
  } else {
    paint.setStrokeCap(StrokeCap.Round);
  }
  return paint;
}
