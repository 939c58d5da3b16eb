import { test as baseTest, expect } from '@playwright/test';

/** Every test fails on an uncaught error, and on any request that leaves the preview's origin. */
export const test = baseTest.extend({
  page: async ({ page, context, baseURL }, runTest) => {
    const externalUrls: string[] = [];
    const uncaughtErrors: string[] = [];
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );
    page.on('websocket', (socket) => externalUrls.push(socket.url()));
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));

    await runTest(page);

    expect(externalUrls).toEqual([]);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
