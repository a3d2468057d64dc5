import type { Locator, Page } from '@playwright/test';

import { traceColors } from '@/shared/theme/colors';

import { advanceTime, expect, openApp, test } from './support';
import { getReadout, readReadout, stepSetting } from './support/simulator';

const MONITOR_CHANNELS = ['ecg', 'arterial', 'pleth', 'co2'] as const;

/** Wide enough for anti-aliasing and the canvas's colour space, and narrower than the gap between trace colours. */
const COLOR_TOLERANCE = 50;

/** Counts the pixels of `hexColor` in the right half of `chart`, where it has no titles. */
async function countTracePixels(chart: Locator, hexColor: string) {
  const pngBytes = [...(await chart.screenshot())];
  const rgb = [...Buffer.from(hexColor.slice(1), 'hex')];
  return chart.page().evaluate(
    async (input) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(input.pngBytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d', { willReadFrequently: true })!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(image.width / 2, 0, image.width / 2, image.height);
      let pixelCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        if (input.rgb.every((level, index) => Math.abs(data[offset + index] - level) < input.tolerance))
          pixelCount += 1;
      }
      return pixelCount;
    },
    { pngBytes, rgb, tolerance: COLOR_TOLERANCE },
  );
}

async function openBedsideView(page: Page) {
  await openApp(page);
  await page.getByRole('button', { name: 'Swap view' }).click();
}

test('acceptance check 7: the bedside view shows four traces with their numbers', async ({ page }) => {
  await openBedsideView(page);

  const chart = page.getByRole('img', { name: /^ECG, arterial pressure, pleth and capnogram/ });
  for (const channel of MONITOR_CHANNELS) {
    await expect.poll(() => countTracePixels(chart, traceColors[channel]), `${channel} pixels`).toBeGreaterThan(40);
  }
  await expect(getReadout(page, 'HR')).toContainText('68');
  await expect(getReadout(page, 'BP')).toContainText('112/67');
  await expect(getReadout(page, 'SpO₂')).toContainText('99');
  await expect(getReadout(page, 'EtCO₂')).toContainText('36');
});

test('settings stay editable in the bedside view, and its readouts respond', async ({ page }) => {
  await openBedsideView(page);

  await stepSetting(page, 'Rate', -3);
  await advanceTime(page, 45);

  await expect.poll(() => readReadout(page, 'EtCO₂')).toBeGreaterThan(40);
});

test('the frozen bedside view reads every trace', async ({ page }) => {
  await openBedsideView(page);

  await page.getByRole('button', { name: 'Freeze', exact: true }).click();

  await expect(page.getByRole('slider', { name: 'Cursor' })).toHaveAttribute(
    'aria-valuetext',
    /ECG II .+ mV; Arterial \d+ mmHg; Pleth .+; CO₂ \d+ mmHg; Pressure .+ cmH₂O/,
  );
});
