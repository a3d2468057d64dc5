import { readFileSync } from 'node:fs';

import type { SkCanvas, SkFont, SkImage } from '@shopify/react-native-skia';
import * as headless from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { paintShapes, type SkiaLibrary } from '@/shared/charts/paint-shapes';
import type { Label, Scene, Size } from '@/shared/charts/scene';
import { panelColors, textStyles, type TextVariant } from '@/shared/theme';

type SkiaApi = SkiaLibrary['Skia'];

/** The fraction of a label's width that lies left of its `x`. */
const ALIGNMENT_FRACTIONS: Record<Label['align'], number> = { left: 0, center: 0.5, right: 1 };

const fontsByVariant = new Map<TextVariant, SkFont>();

/** Draws `scene` on the panel's background with Skia's headless build, at `pixelRatio` pixels a point. */
export async function renderScene(scene: Scene, size: Size, pixelRatio: number): Promise<SkImage> {
  await LoadSkiaWeb();
  // Each build of the package has its own copy of the type declarations, and their enums are not assignable.
  const library = { ...headless, ...headless.getSkiaExports() } as unknown as SkiaLibrary;
  const { Skia } = library;
  const surface = Skia.Surface.Make(size.width * pixelRatio, size.height * pixelRatio)!;
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(panelColors.background));
  canvas.scale(pixelRatio, pixelRatio);
  paintShapes(library, canvas, scene.shapes);
  for (const label of scene.labels) paintLabel(Skia, canvas, label);
  return surface.makeImageSnapshot();
}

function paintLabel(Skia: SkiaApi, canvas: SkCanvas, { x, y, align, spans }: Label): void {
  const runs = spans.map(({ text, color, variant }) => {
    const font = getFont(Skia, variant);
    const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyphWidth) => sum + glyphWidth, 0);
    const { ascent, descent } = font.getMetrics();
    return { text, color, font, width, baselineOffset: -(ascent + descent) / 2 };
  });
  const baseline = y + Math.max(...runs.map((run) => run.baselineOffset));
  const paint = Skia.Paint();
  let left = x - ALIGNMENT_FRACTIONS[align] * runs.reduce((sum, run) => sum + run.width, 0);
  for (const { text, color, font, width } of runs) {
    paint.setColor(Skia.Color(color));
    canvas.drawText(text, left, baseline, paint, font);
    left += width;
  }
}

function getFont(Skia: SkiaApi, variant: TextVariant): SkFont {
  let font = fontsByVariant.get(variant);
  if (font === undefined) {
    const { fontFamily, fontSize } = textStyles[variant];
    const weightName = fontFamily.replace('Inter_', '');
    const bytes = readFileSync(require.resolve(`@expo-google-fonts/inter/${weightName}/${fontFamily}.ttf`));
    font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes))!, fontSize);
    // Otherwise advances are rounded to whole points before the canvas is scaled.
    font.setLinearMetrics(true);
    font.setSubpixel(true);
    fontsByVariant.set(variant, font);
  }
  return font;
}
