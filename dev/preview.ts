import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { installAccessibilityStandIns } from './preview-accessibility';
import { createPreviewStore, executeSql } from './preview-store';
import { installTextStandIns } from './preview-text';

/** `?appVersion=2.0.0` simulates an update. `createPreviewStore` describes the other query parameters. */
async function startPreview(): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  const store = createPreviewStore(query);
  const appVersion = query.get('appVersion') ?? Constants.expoConfig!.version!;
  window.store = store;
  window.executeSql = executeSql;
  installAccessibilityStandIns();
  installTextStandIns();

  // Skia binds to the global CanvasKit when its module is evaluated, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  const { App } = await import('@/App');

  registerRootComponent(() => createElement(App, { store, appVersion }));
}

void startPreview();
