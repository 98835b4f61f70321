import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeEach } from 'vitest';

/**
 * Starts an HTTP server on loopback for the calling test file. `responses` maps a path to its body,
 * or to a function that writes the response. Other paths return 404.
 */
export async function useFileServer() {
  const fileServer = { responses: {}, requestedPaths: [] };
  const server = createServer(({ url }, response) => {
    fileServer.requestedPaths.push(url);
    const content = fileServer.responses[url];
    if (typeof content === 'function') {
      content(response);
    } else {
      response.writeHead(content === undefined ? 404 : 200).end(content);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  beforeEach(() => {
    Object.assign(fileServer, { responses: {}, requestedPaths: [] });
  });
  afterAll(() => {
    server.close().closeAllConnections();
  });
  return Object.assign(fileServer, { origin: `http://127.0.0.1:${server.address().port}` });
}
