import { test as baseTest, expect } from "@playwright/test";

import { AppDriver } from "./AppDriver";

/** Fails any test in which the page throws, or makes a request outside the preview's origin. */
export const test = baseTest.extend({
  async app({ page, context, baseURL }, runTest) {
    const violations = [];
    page.on("pageerror", (error) => violations.push(`uncaught error: ${error.message}`));
    page.on("websocket", (socket) => violations.push(`WebSocket: ${socket.url()}`));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        violations.push(`request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(new AppDriver(page));

    expect(violations).toEqual([]);
  },
});

export { expect };
