import { execSync } from 'node:child_process';

import sharp from 'sharp';

/** From left to right, as named in e2e/scenes. */
const SCENE_IDS = ['modes-vcv', 'views-bedside', 'tutorial-step', 'learn-article'];
const OUTPUT_PATH = 'docs/images/screens.png';

const DISPLAY_NAME = '390x844';
const PIXEL_RATIO = 2;
const WIDTH_PX = 390 * PIXEL_RATIO;
const HEIGHT_PX = 844 * PIXEL_RATIO;
const GAP_PX = 24 * PIXEL_RATIO;
const CORNER_RADIUS_PX = 40 * PIXEL_RATIO;
const BACKGROUND_COLOR = '#DDE6E2';

const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH_PX}" height="${HEIGHT_PX}"><rect width="100%" height="100%" rx="${CORNER_RADIUS_PX}"/></svg>`,
);

function captureScenes(): void {
  const env = { ...process.env, SCENE: `^(${SCENE_IDS.join('|')})$`, SIZE: DISPLAY_NAME, SCALE: String(PIXEL_RATIO) };
  execSync('npm run capture:screenshots', { env, stdio: 'inherit' });
}

function readRoundedScreenshot(sceneId: string): Promise<Buffer> {
  return sharp(`screenshots/${DISPLAY_NAME}/${sceneId}.png`)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

function computeLeftPx(index: number): number {
  return GAP_PX + index * (WIDTH_PX + GAP_PX);
}

async function writeReadmeImage(): Promise<void> {
  captureScenes();
  const screenshots = await Promise.all(SCENE_IDS.map(readRoundedScreenshot));
  const size = { width: computeLeftPx(screenshots.length), height: HEIGHT_PX + 2 * GAP_PX };

  await sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
    .composite(screenshots.map((input, index) => ({ input, left: computeLeftPx(index), top: GAP_PX })))
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
}

void writeReadmeImage();
