import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkPicture } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { paintShapes } from './paint-shapes';
import type { Shape } from './scene';

export type ShapePicture = {
  picture: SharedValue<SkPicture>;
  /** Redraws the canvas that shows `picture`, without a React render. */
  setShapes: (shapes: readonly Shape[]) => void;
};

function recordPicture(shapes: readonly Shape[]): SkPicture {
  const recorder = Skia.PictureRecorder();
  paintShapes({ Skia, PaintStyle, StrokeCap, StrokeJoin }, recorder.beginRecording(), shapes);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

const EMPTY_PICTURE = recordPicture([]);

export function useShapePicture(): ShapePicture {
  const picture = useSharedValue(EMPTY_PICTURE);

  function setShapes(shapes: readonly Shape[]): void {
    // The browser's garbage collector cannot see WASM memory. On a phone, disposal could race a draw on the UI thread.
    if (Platform.OS === 'web' && picture.get() !== EMPTY_PICTURE) picture.get().dispose();
    picture.set(recordPicture(shapes));
  }

  return { picture, setShapes };
}
