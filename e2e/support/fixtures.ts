import { expect, test as baseTest } from '@playwright/test';

import { installClock } from './clock';
import { INJECTED_ERROR_MESSAGE } from './crash';

/** Fails any test in which the app requests something other than its own files, logs an error or throws. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, runTest) => {
    const allowedPrefixes = [`${baseURL}/`, 'blob:', 'data:'];
    const externalUrls: string[] = [];
    const errorMessages: string[] = [];

    context.on('request', (request) => {
      if (!allowedPrefixes.some((prefix) => request.url().startsWith(prefix))) externalUrls.push(request.url());
    });
    context.on('page', (page) => page.on('websocket', (socket) => externalUrls.push(socket.url())));
    context.on('console', (message) => {
      const text = message.text();
      if (message.type() === 'error' && !text.includes(INJECTED_ERROR_MESSAGE)) errorMessages.push(text);
    });
    context.on('weberror', (webError) => errorMessages.push(webError.error().stack || webError.error().message));
    await installClock(context);

    await runTest(context);

    expect.soft(externalUrls, "Requests beyond the app's own files").toEqual([]);
    expect.soft(errorMessages, 'Console errors and uncaught exceptions').toEqual([]);
  },
});
