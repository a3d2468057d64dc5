import initializeCanvasKit from 'canvaskit-wasm';

import { encodeIndexedPng } from './indexed-png';

it('encodes pixels that Skia decodes unchanged', async () => {
  const pixels = [
    [11, 27, 30],
    [245, 196, 81],
    [11, 27, 30],
    [95, 216, 164],
    [255, 255, 255],
    [0, 0, 0],
  ];
  const rgba = pixels.flatMap((rgb) => [...rgb, 255]);
  const canvasKit = await initializeCanvasKit();

  const image = canvasKit.MakeImageFromEncoded(encodeIndexedPng(Uint8Array.from(rgba), 3, 2));

  const imageInfo = {
    ...image.getImageInfo(),
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  expect([...image.readPixels(0, 0, imageInfo)]).toEqual(rgba);
});
