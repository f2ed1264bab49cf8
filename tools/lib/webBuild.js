import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { resolve } from 'node:path';
import sirv from 'sirv';
import { PROJECT_DIR, exportBundles } from './expo.js';

const API_PATH = '/api';
// An installed app has its code at hand, so a restart must not fetch and compile it again.
const CACHE_SECONDS = 86400;
const WEB_DIR = resolve(PROJECT_DIR, process.env.WEB_DIR ?? 'build/web');

/** The web build that tests, screenshots and benchmarks use. It looks for its server beside itself. */
export const exportWebBuild = () => exportBundles(['web'], WEB_DIR, { EXPO_PUBLIC_API_URL: API_PATH });

/** Serves that build on loopback, and passes its API calls to the server at `apiUrl`, if there is one. */
export const serveWebBuild = async (apiUrl) => {
  const files = sirv(WEB_DIR, { maxAge: CACHE_SECONDS });
  const server = createServer((request, response) => {
    if (!request.url.startsWith(`${API_PATH}/`)) return files(request, response);
    if (!apiUrl) return request.destroy();
    const { method, headers } = request;
    const upstream = forward(apiUrl + request.url.slice(API_PATH.length), { method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    return request.pipe(upstream.on('error', (error) => response.destroy(error)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
};
