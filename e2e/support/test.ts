import { test as base, expect } from '@playwright/test';

export { expect };
export { openApp, showPane, tap } from '../../dev/browser/appPage';

/** Every test also fails on a console error, or on a request that would leave this machine. */
export const test = base.extend<{ faults: string[] }>({
  faults: [
    async ({ context }, run) => {
      const faults: string[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error') faults.push(`console: ${message.text()}`);
      });
      context.on('weberror', (thrown) => faults.push(`uncaught: ${thrown.error().message}`));
      await context.route(
        (url) => url.protocol.startsWith('http') && url.hostname !== 'localhost',
        (route) => {
          faults.push(`request: ${route.request().url()}`);
          return route.abort();
        },
      );
      await run(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
