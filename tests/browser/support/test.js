import { test as base, expect } from '@playwright/test';
import { serveWebBuild } from '../../../tools/lib/webBuild.js';
import { startServer } from '../../support/server.js';

/**
 * Every test gets an empty diary, the web build at `baseURL` and a real `server` of its own behind it, and fails on
 * an error or warning in the console.
 */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures that are needed from this pattern.
  server: async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    await server.stop();
  },
  baseURL: async ({ server }, provide) => {
    const site = await serveWebBuild(server.url);
    await provide(site.url);
    site.stop();
  },
  page: async ({ page }, provide) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      // The browser itself reports each request that fails, which offline tests ask for.
      const failedRequest = message.location().url.includes('/api/');
      if (['error', 'warning'].includes(message.type()) && !failedRequest) complaints.push(message.text());
    });
    await provide(page);
    expect(complaints).toEqual([]);
  },
});

export { expect };
